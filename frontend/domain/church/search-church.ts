import {
  FIRST_SUPPORTED_DATE,
  FIRST_SUPPORTED_YEAR,
  fromJulianDay,
  type DateRange,
  type IsoDate,
  LAST_SUPPORTED_DATE,
  toJulianDay,
} from '../dates/iso-date';
import {
  fromCopticDate,
  getCopticJulianDay,
  getCopticMonthLength,
  toCopticDate,
} from './coptic-date';
import { type DateQuery, parseDateQuery } from './date-query';
import type { ChurchSearchEntry } from './search-index';
import { listSpellings, selectRequiredTerms, splitWords } from './search-words';

/** An entry with the first and last day on which it is next kept. */
export interface ChurchSearchHit extends DateRange {
  entry: ChurchSearchEntry;
}

/** The first occurrence of each entry that has a supported day in `period`. */
function findHits(entries: ChurchSearchEntry[], period: DateRange): ChurchSearchHit[] {
  const firstDay = Math.max(toJulianDay(period.startDate), toJulianDay(FIRST_SUPPORTED_DATE));
  const lastDay = Math.min(toJulianDay(period.endDate), toJulianDay(LAST_SUPPORTED_DATE));
  const firstYear = toCopticDate(period.startDate).year;
  return entries.flatMap((entry) => {
    for (let year = firstYear; getCopticJulianDay(year, 1, 1) <= lastDay; year += 1) {
      const [start, end = start] = entry.listDays(year);
      if (start !== undefined && end >= firstDay && start <= lastDay) {
        return [{ entry, startDate: fromJulianDay(start), endDate: fromJulianDay(end) }];
      }
    }
    return [];
  });
}

/** The supported Coptic years end at 1816, so a year from 1900 on is Gregorian. */
function getYearPeriod(year: number): DateRange {
  if (year >= FIRST_SUPPORTED_YEAR) return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  return {
    startDate: fromCopticDate({ year, month: 1, day: 1 }),
    endDate: fromCopticDate({ year, month: 13, day: getCopticMonthLength(year, 13) }),
  };
}

function searchByDate(
  index: ChurchSearchEntry[],
  { months, day, year }: DateQuery,
  future: DateRange,
): ChurchSearchHit[] {
  const entries = index.filter(
    ({ synaxariumDay }) =>
      synaxariumDay &&
      months.includes(synaxariumDay.month) &&
      (day === undefined || day === synaxariumDay.day),
  );
  return findHits(entries, year === undefined ? future : getYearPeriod(year));
}

/** True when `term` starts a word, or is a word's possessive without the apostrophe: "Jonahs". */
function matchesTerm({ searchText }: ChurchSearchEntry, term: string): boolean {
  return (
    searchText.includes(` ${term}`) ||
    (term.endsWith('s') && searchText.includes(` ${term.slice(0, -1)} `))
  );
}

/** Keeps only the first occurrence of each monthly commemoration. */
function omitMonthlyRepeats(hits: ChurchSearchHit[]): ChurchSearchHit[] {
  const monthlyHits = hits.filter(({ entry }) => entry.kind === 'monthly');
  return hits.filter(
    (hit) =>
      hit.entry.kind !== 'monthly' ||
      hit === monthlyHits.find(({ entry }) => entry.name === hit.entry.name),
  );
}

/** Orders the hits by the number of terms that are whole words, then by rank, name length and date. */
function searchByName(
  index: ChurchSearchEntry[],
  terms: string[],
  future: DateRange,
): ChurchSearchHit[] {
  const requiredTerms = selectRequiredTerms(terms);
  const entries = index.filter((entry) => requiredTerms.every((term) => matchesTerm(entry, term)));
  const sortedHits = findHits(entries, future)
    .map((hit) => ({
      hit,
      wordCount: terms.filter((term) => hit.entry.searchText.includes(` ${term} `)).length,
      julianDay: toJulianDay(hit.startDate),
    }))
    .sort(
      (a, b) =>
        b.wordCount - a.wordCount ||
        a.hit.entry.rank - b.hit.entry.rank ||
        a.hit.entry.name.length - b.hit.entry.name.length ||
        a.julianDay - b.julianDay,
    )
    .map(({ hit }) => hit);
  return omitMonthlyRepeats(sortedHits);
}

/** Finds feasts, fasts and saints by name or by Coptic date, with their next date from `today`. */
export function searchChurch(
  index: ChurchSearchEntry[],
  query: string,
  today: IsoDate,
): ChurchSearchHit[] {
  const terms = [...new Set(splitWords(query))];
  if (terms.length === 0) return [];
  const future = { startDate: today, endDate: LAST_SUPPORTED_DATE };
  const dateQuery = parseDateQuery(query);
  const dateHits = dateQuery ? searchByDate(index, dateQuery, future) : [];
  if (dateQuery?.day !== undefined) return dateHits.sort((a, b) => a.entry.rank - b.entry.rank);

  // A month alone can also be a name, as Abib is.
  const otherEntries = index.filter((entry) => dateHits.every((hit) => hit.entry !== entry));
  return [...searchByName(otherEntries, terms, future), ...dateHits];
}

/** The date under which the Synaxarium lists `hit`; null for a movable feast or a season. */
export function getSynaxariumDate({ entry, startDate }: ChurchSearchHit): IsoDate | null {
  return (
    entry.synaxariumDay && fromCopticDate({ ...toCopticDate(startDate), ...entry.synaxariumDay })
  );
}

/** Restates `query` in the spelling of `name`, for highlighting: "Anthony" becomes "antony". */
export function respellQuery(query: string, name: string): string {
  const terms = selectRequiredTerms(splitWords(query));
  return splitWords(name)
    .filter((word) =>
      listSpellings(word).some((spelling) => terms.some((term) => spelling.startsWith(term))),
    )
    .join(' ');
}
