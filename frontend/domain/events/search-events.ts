import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { buildSnippet } from '../search/highlight';
import { foldSearchText, listSearchTerms } from '../search/normalize';
import { buildOccurrence } from './build-occurrence';
import {
  compareOccurrences,
  getLastCoveredDate,
  MAX_ZONE_SHIFT_DAYS,
  type Occurrence,
} from './occurrences';
import { countSpanDays } from './schedule';
import { findNextOccurrenceDate, findPreviousOccurrenceDate } from './series-dates';

const SEARCH_FIELDS = ['title', 'location', 'notes'] as const;

type SearchField = (typeof SEARCH_FIELDS)[number];

interface SearchContext {
  today: IsoDate;
  timeZone: string;
}

/** An entry of the index. A search returns these entries, so that a keystroke allocates none. */
export interface SearchHit<T extends EventRecord = EventRecord> extends SearchContext {
  /** The occurrence that covers `today` or follows it; for an ended event, its last. */
  occurrence: Occurrence<T>;
  isPast: boolean;
  /** The folded title, location and notes. */
  text: string;
}

const cachedEntries = new WeakMap<EventRecord, SearchHit>();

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

function getIndexEntry<T extends EventRecord>(
  event: T,
  context: SearchContext,
): SearchHit<T> | null {
  const { today, timeZone } = context;
  const cached = cachedEntries.get(event) as SearchHit<T> | undefined;
  if (cached?.today === today && cached.timeZone === timeZone) return cached;

  const occurrence = event.deleted ? null : findListedOccurrence(event, context);
  if (!occurrence) return null;
  const text = SEARCH_FIELDS.map((field) => foldSearchText(event[field] ?? '')).join('\n');
  const entry = {
    today,
    timeZone,
    occurrence,
    isPast: getLastCoveredDate(occurrence) < today,
    text,
  };
  cachedEntries.set(event, entry);
  return entry;
}

function compareEntries(left: SearchHit, right: SearchHit): number {
  if (left.isPast !== right.isPast) return left.isPast ? 1 : -1;
  return compareOccurrences(left.occurrence, right.occurrence) * (left.isPast ? -1 : 1);
}

/** Does all the work that is independent of the query. Build it once for each `events` array. */
export function buildSearchIndex<T extends EventRecord>(
  events: readonly T[],
  context: SearchContext,
): SearchHit<T>[] {
  return events
    .map((event) => getIndexEntry(event, context))
    .filter((entry) => entry !== null)
    .sort(compareEntries);
}

/**
 * Finds the events that contain every word of `query`, in any order and in any of their fields.
 * Upcoming hits come first, soonest first; past hits follow, most recent first.
 */
export function searchEvents<T extends EventRecord>(
  index: SearchHit<T>[],
  query: string,
): SearchHit<T>[] {
  // The longest term usually rejects the most entries.
  const terms = listSearchTerms(query).sort((left, right) => right.length - left.length);
  if (terms.length === 0) return [];
  return terms.reduce((hits, term) => hits.filter((hit) => hit.text.includes(term)), index);
}

function listUnmatchedTerms(terms: string[], text: string | null): string[] {
  const foldedText = foldSearchText(text ?? '');
  return terms.filter((term) => !foldedText.includes(term));
}

/** The last of title, location and notes that `hit` needs to match `query`. */
export function getMatchedField({ occurrence: { event } }: SearchHit, query: string): SearchField {
  const terms = listUnmatchedTerms(listSearchTerms(query), event.title);
  if (terms.length === 0) return 'title';
  return listUnmatchedTerms(terms, event.location).length === 0 ? 'location' : 'notes';
}

/** The line that explains a match outside the title; otherwise null. Call it per visible row. */
export function getSearchExcerpt(hit: SearchHit, query: string): string | null {
  const { event } = hit.occurrence;
  const field = getMatchedField(hit, query);
  if (field === 'title') return null;
  const terms = listUnmatchedTerms(listSearchTerms(query), event.title);
  return buildSnippet(event[field] ?? '', terms.join(' '));
}
