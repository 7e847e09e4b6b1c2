import type { EventRecord } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import { getDatePart, getTimePart } from '../dates/wall-time';
import { parseOccurrenceUid } from '../events/occurrence-uid';
import { groupItems } from '../group-items';
import { listChangedFields, mergeExdates } from '../sync/event-fields';
import { indexByUid, matchEvents } from './match-events';

export interface ImportOptions {
  calendarId: string;
  /** True to add an event although another calendar already holds it. */
  allowsCopies: boolean;
  /** False for another member's event. */
  isEditable: (event: EventRecord) => boolean;
}

export interface ImportPlan {
  additions: EventRecord[];
  updates: EventRecord[];
  /** Stored series that the file omits, without the occurrences that it moves. */
  seriesUpdates: EventRecord[];
  /** The number of the file's events that only other calendars hold. */
  otherCalendarCount: number;
}

/** An event without LAST-MODIFIED keeps the Unix epoch as `updatedAt` until the app edits it. */
function isFileVersionLater(stored: EventRecord, imported: EventRecord): boolean {
  const storedInstant = Date.parse(stored.updatedAt);
  if (storedInstant === 0 && stored.id !== imported.sourceUid) return true;
  return Date.parse(imported.updatedAt) > storedInstant;
}

/** An occurrence that either version deleted or moved stays out of the series. */
function mergeExclusions(target: EventRecord, source: EventRecord): EventRecord {
  const exdates = mergeExdates(target.exdates, source.exdates);
  const cutoffDates = [target.cutoffDate, source.cutoffDate].filter((date) => date !== null);
  return {
    ...target,
    exdates: exdates.length <= LIMITS.exdateCount ? exdates : target.exdates,
    cutoffDate: cutoffDates.sort().at(0) ?? null,
  };
}

function mergeEvent(stored: EventRecord, imported: EventRecord): EventRecord {
  if (isFileVersionLater(stored, imported)) {
    const { id, calendarId, sourceUid, createdByUid, createdByName, assigneeUids } = stored;
    const appFields = { id, calendarId, sourceUid, createdByUid, createdByName, assigneeUids };
    const { exdates, cutoffDate } = mergeExclusions(stored, imported);
    return { ...imported, ...appFields, exdates, cutoffDate };
  }
  // Moving one occurrence does not always change the LAST-MODIFIED of its series.
  const hasSameDates =
    stored.rrule &&
    stored.rrule === imported.rrule &&
    getDatePart(stored.start) === getDatePart(imported.start);
  return hasSameDates ? mergeExclusions(stored, imported) : stored;
}

function hasChanges(stored: EventRecord, merged: EventRecord): boolean {
  if (merged === stored) return false;
  return (
    merged.exdates.length > stored.exdates.length || listChangedFields(stored, merged).length > 0
  );
}

/** An updated invitation holds a moved occurrence without its series. */
function excludeMovedOccurrences(
  fileEvents: readonly EventRecord[],
  storedSeries: readonly EventRecord[],
): EventRecord[] {
  if (storedSeries.length === 0) return [];
  const referencesByUid = groupItems(
    fileEvents.flatMap(({ sourceUid }) => parseOccurrenceUid(sourceUid) ?? []),
    ({ seriesUid }) => seriesUid,
  );
  return storedSeries.flatMap((series) => {
    const exdates = (referencesByUid.get(series.sourceUid ?? series.id) ?? [])
      .filter(({ originalStart }) => getTimePart(originalStart) === getTimePart(series.start))
      .map(({ originalStart }) => getDatePart(originalStart));
    const merged = mergeExclusions(series, { ...series, exdates });
    return hasChanges(series, merged) ? merged : [];
  });
}

/** Decides what importing `fileEvents` writes. It never deletes an event. */
export function planImport(
  fileEvents: readonly EventRecord[],
  storedEvents: readonly EventRecord[],
  { calendarId, allowsCopies, isEditable }: ImportOptions,
): ImportPlan {
  const targetEvents = storedEvents.filter((event) => event.calendarId === calendarId);
  const otherEvents = storedEvents.filter((event) => event.calendarId !== calendarId);
  const targetMatches = matchEvents(fileEvents, targetEvents);
  const otherMatches = matchEvents(fileEvents, otherEvents);
  const matchedEvents = new Set(targetMatches);
  const seriesUpdates = excludeMovedOccurrences(
    fileEvents,
    targetEvents.filter((event) => event.rrule && !matchedEvents.has(event) && isEditable(event)),
  );
  const plan: ImportPlan = { additions: [], updates: [], seriesUpdates, otherCalendarCount: 0 };

  fileEvents.forEach((imported, index) => {
    const stored = targetMatches[index];
    if (stored) {
      const merged = isEditable(stored) ? mergeEvent(stored, imported) : stored;
      if (hasChanges(stored, merged)) plan.updates.push(merged);
    } else {
      const isInOtherCalendar = otherMatches[index] !== undefined;
      if (isInOtherCalendar) plan.otherCalendarCount += 1;
      if (!isInOtherCalendar || allowsCopies) plan.additions.push({ ...imported, calendarId });
    }
  });
  return plan;
}

/** The calendar that already holds most of `fileEvents` or their series, if any holds one. */
export function findPreviousCalendarId(
  fileEvents: readonly EventRecord[],
  storedEvents: readonly EventRecord[],
): string | undefined {
  const index = indexByUid(storedEvents);
  const matches = fileEvents.flatMap(
    ({ sourceUid }) =>
      index.get(sourceUid) ?? index.get(parseOccurrenceUid(sourceUid)?.seriesUid ?? null) ?? [],
  );
  const groups = [...groupItems(matches, ({ calendarId }) => calendarId).values()];
  return groups.sort((left, right) => right.length - left.length).at(0)?.[0].calendarId;
}
