import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type DateRange, type IsoDate } from '../dates/iso-date';
import { buildOccurrence, type Occurrence } from './build-occurrence';
import { countSpanDays } from './schedule';
import { listOccurrenceDates } from './series-dates';

/** Every occurrence of one series whose `occurrenceDate` is within the range. */
interface CachedRange<T extends EventRecord> extends DateRange {
  timeZone: string;
  occurrences: Occurrence<T>[];
}

/** Bounds both the memory of a series and the time to filter its occurrences. */
const MAX_CACHED_OCCURRENCES = 400;

const cachedRanges = new WeakMap<EventRecord, CachedRange<EventRecord>>();

/**
 * Returns a superset of the occurrences that overlap `range` in the event's own zone.
 * Paging extends the cached range by the missing dates only; a disjoint `range` replaces it.
 */
export function listCachedOccurrences<T extends EventRecord>(
  event: T,
  range: DateRange,
  timeZone: string,
): readonly Occurrence<T>[] {
  function expandDates(startDate: IsoDate, endDate: IsoDate): Occurrence<T>[] {
    const dates = listOccurrenceDates(event, { startDate, endDate });
    return dates.map((date) => buildOccurrence(event, date, timeZone));
  }

  const spanDays = countSpanDays(event);
  const startDate = spanDays > 0 ? addDays(range.startDate, -spanDays) : range.startDate;
  const { endDate } = range;
  let cached = cachedRanges.get(event) as CachedRange<T> | undefined;
  if (
    cached?.timeZone !== timeZone ||
    cached.startDate > endDate ||
    cached.endDate < startDate ||
    cached.occurrences.length > MAX_CACHED_OCCURRENCES
  ) {
    cached = { startDate, endDate, timeZone, occurrences: expandDates(startDate, endDate) };
    cachedRanges.set(event, cached);
  }
  if (startDate < cached.startDate) {
    const earlier = expandDates(startDate, addDays(cached.startDate, -1));
    Object.assign(cached, { startDate, occurrences: earlier.concat(cached.occurrences) });
  }
  if (endDate > cached.endDate) {
    const later = expandDates(addDays(cached.endDate, 1), endDate);
    Object.assign(cached, { endDate, occurrences: cached.occurrences.concat(later) });
  }
  return cached.occurrences;
}
