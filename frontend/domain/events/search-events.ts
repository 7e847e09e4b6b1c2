import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { buildSnippet } from '../search/highlight';
import { listSearchTerms, normalizeSearchText } from '../search/normalize';
import { memoizeByIdentity } from './memoize-by-identity';
import {
  buildOccurrence,
  compareOccurrences,
  getLastCoveredDate,
  MAX_ZONE_SHIFT_DAYS,
  type Occurrence,
} from './occurrences';
import { countSpanDays } from './schedule';
import { findNextOccurrenceDate, findPreviousOccurrenceDate } from './series-dates';

type SearchField = 'title' | 'location' | 'notes';

export interface SearchHit<T extends EventRecord = EventRecord> {
  /** The occurrence that covers today or follows it; for an ended event, its last. */
  occurrence: Occurrence<T>;
  isPast: boolean;
  /** The last of title, location and notes that the match needs. */
  matchedField: SearchField;
}

interface SearchText {
  /** The normalized title, location and notes, separated by line feeds. */
  text: string;
  locationOffset: number;
  notesOffset: number;
}

interface IndexEntry<T extends EventRecord> extends SearchText {
  occurrence: Occurrence<T>;
  isPast: boolean;
}

interface SearchContext {
  today: IsoDate;
  timeZone: string;
}

const getSearchText = memoizeByIdentity((event: EventRecord): SearchText => {
  const title = normalizeSearchText(event.title);
  const location = normalizeSearchText(event.location ?? '');
  return {
    text: [title, location, normalizeSearchText(event.notes ?? '')].join('\n'),
    locationOffset: title.length + 1,
    notesOffset: title.length + location.length + 2,
  };
});

function findListedOccurrence<T extends EventRecord>(
  event: T,
  { today, timeZone }: SearchContext,
): Occurrence<T> | null {
  if (!event.rrule) return buildOccurrence(event, getDatePart(event.start), timeZone);

  let date = findNextOccurrenceDate(
    event,
    addDays(today, -countSpanDays(event) - MAX_ZONE_SHIFT_DAYS),
  );
  while (date) {
    const occurrence = buildOccurrence(event, date, timeZone);
    if (getLastCoveredDate(occurrence) >= today) return occurrence;
    date = findNextOccurrenceDate(event, addDays(date, 1));
  }
  const lastDate = findPreviousOccurrenceDate(event, addDays(today, MAX_ZONE_SHIFT_DAYS));
  return lastDate ? buildOccurrence(event, lastDate, timeZone) : null;
}

function compareEntries(left: IndexEntry<EventRecord>, right: IndexEntry<EventRecord>): number {
  if (left.isPast !== right.isPast) return left.isPast ? 1 : -1;
  return compareOccurrences(left.occurrence, right.occurrence) * (left.isPast ? -1 : 1);
}

/** Does all the work that is independent of the query. Build it once for each `events` array. */
export function buildSearchIndex<T extends EventRecord>(
  events: readonly T[],
  context: SearchContext,
): IndexEntry<T>[] {
  const index: IndexEntry<T>[] = [];
  for (const event of events) {
    const occurrence = event.deleted ? null : findListedOccurrence(event, context);
    if (!occurrence) continue;
    const { text, locationOffset, notesOffset } = getSearchText(event);
    const isPast = getLastCoveredDate(occurrence) < context.today;
    index.push({ text, locationOffset, notesOffset, occurrence, isPast });
  }
  return index.sort(compareEntries);
}

/**
 * Finds the events that contain every word of `query`, in any order and in any of their fields.
 * Upcoming hits come first, soonest first; past hits follow, most recent first.
 */
export function searchEvents<T extends EventRecord>(
  index: readonly IndexEntry<T>[],
  query: string,
): SearchHit<T>[] {
  // The longest term usually rejects the most entries.
  const terms = listSearchTerms(query).sort((left, right) => right.length - left.length);
  const hits: SearchHit<T>[] = [];
  if (terms.length === 0) return hits;

  index.forEach((entry) => {
    let offset = entry.text.indexOf(terms[0]);
    for (let termIndex = 1; offset >= 0 && termIndex < terms.length; termIndex++) {
      const termOffset = entry.text.indexOf(terms[termIndex]);
      if (termOffset < 0 || termOffset > offset) offset = termOffset;
    }
    if (offset < 0) return;
    let matchedField: SearchField = offset < entry.notesOffset ? 'location' : 'notes';
    if (offset < entry.locationOffset) matchedField = 'title';
    hits.push({ occurrence: entry.occurrence, isPast: entry.isPast, matchedField });
  });
  return hits;
}

/** The line that explains a match outside the title; otherwise null. Call it per visible row. */
export function getSearchExcerpt(
  { occurrence, matchedField }: SearchHit,
  query: string,
): string | null {
  if (matchedField === 'title') return null;
  const title = normalizeSearchText(occurrence.event.title);
  const remainingTerms = listSearchTerms(query).filter((term) => !title.includes(term));
  return buildSnippet(occurrence.event[matchedField] ?? '', remainingTerms.join(' '));
}
