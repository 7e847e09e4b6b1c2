interface OccurrenceReference {
  seriesUid: string;
  /** A date, or a wall time in the zone of the series. */
  originalStart: string;
}

/** The `sourceUid` of a moved or added occurrence of the series `seriesUid`. */
export function getOccurrenceUid(seriesUid: string, originalStart: string): string {
  return `${seriesUid}#${originalStart}`;
}

/** The inverse of `getOccurrenceUid`. Returns null for any other `sourceUid`. */
export function parseOccurrenceUid(sourceUid: string | null): OccurrenceReference | null {
  const match =
    sourceUid?.includes('#') && /^(.+)#(\d{4}-\d\d-\d\d(?:T\d\d:\d\d)?)$/.exec(sourceUid);
  return match ? { seriesUid: match[1], originalStart: match[2] } : null;
}
