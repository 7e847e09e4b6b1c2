import { COPTIC_MONTHS } from './coptic-months';
import { splitWords } from './search-words';

export interface DateQuery {
  /** Several while the month's name is incomplete: "29 pa". */
  months: number[];
  day: number | undefined;
  /** Coptic or Gregorian, as typed. */
  year: number | undefined;
}

function findMonths(isMatch: (spelling: string) => boolean): number[] {
  return COPTIC_MONTHS.flatMap(({ name, spellings }, index) =>
    [name, ...spellings].some((spelling) => isMatch(splitWords(spelling).join(' ')))
      ? [index + 1]
      : [],
  );
}

/** Reads "29 Kiahk", "Kiahk 29th, 1743 AM", "٢٩ كيهك" or a month alone. Returns null for anything else. */
export function parseDateQuery(query: string): DateQuery | null {
  const words = splitWords(query.replace(/(\d{4})\s*a\.?m\b/i, '$1'));
  const day = words.find((word) => /^\d{1,2}$/.test(word));
  const year = words.find((word) => /^\d{4}$/.test(word));
  const monthName = words.filter((word) => !/^(\d+|the|of)$/.test(word)).join(' ');
  if (monthName === '') return null;

  const months = findMonths((spelling) =>
    day ? spelling.startsWith(monthName) : spelling === monthName,
  );
  if (months.length === 0) return null;
  return { months, day: day ? Number(day) : undefined, year: year ? Number(year) : undefined };
}
