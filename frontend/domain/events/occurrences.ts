import type { EventRecord } from '@nofri/contracts/event';

import {
  addDays,
  type DateRange,
  fromJulianDay,
  type IsoDate,
  listDates,
  toJulianDay,
} from '../dates/iso-date';
import { convertWallTime } from '../dates/time-zone';
import { addMinutes, countMinutesBetween, getDatePart, type WallTime } from '../dates/wall-time';
import { memoize } from '../memoize';
import { countSpanDays, moveSchedule } from './schedule';
import { listOccurrenceDates } from './series-dates';

export interface Occurrence<T extends EventRecord = EventRecord> {
  event: T;
  /** A wall time in the display zone, or a date when `event.allDay`. */
  start: WallTime | IsoDate;
  /** Inclusive when `event.allDay`. */
  end: WallTime | IsoDate;
  /** The start date in the event's own zone: the value that `exdates` and `cutoffDate` use. */
  occurrenceDate: IsoDate;
}

interface OccurrenceQuery extends DateRange {
  /** The display zone, which `startDate` and `endDate` also refer to. */
  timeZone: string;
}

interface SeriesCache<T extends EventRecord> {
  timeZone: string;
  firstJulianDay: number;
  spanDays: number;
  /** Keyed by the Julian Day Number of `occurrenceDate` divided by `BLOCK_DAYS`. */
  blocks: Map<number, Occurrence<T>[]>;
}

/** UTC offsets differ by up to 26 hours, so a conversion moves a date by up to two days. */
export const MAX_ZONE_SHIFT_DAYS = 2;

const BLOCK_DAYS = 32;
const MAX_CACHED_BLOCKS = 36;

const seriesCaches = new WeakMap<EventRecord, SeriesCache<EventRecord>>();

const getBlockRange = memoize((blockIndex: number): DateRange => ({
  startDate: fromJulianDay(blockIndex * BLOCK_DAYS),
  endDate: fromJulianDay((blockIndex + 1) * BLOCK_DAYS - 1),
}));

/** Does not check that `event` occurs on `occurrenceDate`. */
export function buildOccurrence<T extends EventRecord>(
  event: T,
  occurrenceDate: IsoDate,
  timeZone: string,
): Occurrence<T> {
  const nominal = moveSchedule(event, occurrenceDate);
  if (event.allDay) return { event, start: nominal.start, end: nominal.end, occurrenceDate };

  const start = convertWallTime(nominal.start, event.tz ?? timeZone, timeZone);
  let end = convertWallTime(nominal.end, event.tz ?? timeZone, timeZone);
  // A DST transition can move `start` up to or past `end`.
  if (end <= start) end = addMinutes(start, countMinutesBetween(nominal.start, nominal.end));
  return { event, start, end, occurrenceDate };
}

function getSeriesCache<T extends EventRecord>(event: T, timeZone: string): SeriesCache<T> {
  let cache = seriesCaches.get(event) as SeriesCache<T> | undefined;
  if (!cache || cache.timeZone !== timeZone || cache.blocks.size > MAX_CACHED_BLOCKS) {
    const firstJulianDay = toJulianDay(getDatePart(event.start));
    cache = { timeZone, firstJulianDay, spanDays: countSpanDays(event), blocks: new Map() };
    seriesCaches.set(event, cache);
  }
  return cache;
}

/** Lists the cached blocks that hold every occurrence overlapping the two Julian Day Numbers. */
function listSeriesBlocks<T extends EventRecord>(
  event: T,
  startJulianDay: number,
  endJulianDay: number,
  timeZone: string,
): Occurrence<T>[][] {
  const { firstJulianDay, spanDays, blocks } = getSeriesCache(event, timeZone);
  const firstIndex = Math.floor(Math.max(firstJulianDay, startJulianDay - spanDays) / BLOCK_DAYS);
  const result: Occurrence<T>[][] = [];
  for (let index = firstIndex; index * BLOCK_DAYS <= endJulianDay; index++) {
    let block = blocks.get(index);
    if (!block) {
      const dates = listOccurrenceDates(event, getBlockRange(index));
      block = dates.map((date) => buildOccurrence(event, date, timeZone));
      blocks.set(index, block);
    }
    result.push(block);
  }
  return result;
}

/** Orders by start, then title, then id. A date sorts before every wall time on that date. */
export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  if (left.start !== right.start) return left.start < right.start ? -1 : 1;
  if (left.event.title !== right.event.title) return left.event.title < right.event.title ? -1 : 1;
  if (left.event.id !== right.event.id) return left.event.id < right.event.id ? -1 : 1;
  return 0;
}

/** A timed occurrence that ends at exactly 00:00 does not cover the date of its `end`. */
export function getLastCoveredDate({ start, end }: Pick<Occurrence, 'start' | 'end'>): IsoDate {
  const endDate = getDatePart(end);
  return end.endsWith('T00:00') && end > start ? addDays(endDate, -1) : endDate;
}

/**
 * Lists the occurrences that cover a date of the inclusive range, sorted by start. Results are
 * cached per event object, so neither events nor occurrences may be mutated.
 */
export function expandOccurrences<T extends EventRecord>(
  events: readonly T[],
  { startDate, endDate, timeZone }: OccurrenceQuery,
): Occurrence<T>[] {
  const startJulianDay = toJulianDay(startDate) - MAX_ZONE_SHIFT_DAYS;
  const endJulianDay = toJulianDay(endDate) + MAX_ZONE_SHIFT_DAYS;
  const paddedStartDate = fromJulianDay(startJulianDay);
  const paddedExclusiveEndDate = fromJulianDay(endJulianDay + 1);
  const exclusiveEndDate = addDays(endDate, 1);
  const occurrences: Occurrence<T>[] = [];

  function addIfOverlapping(occurrence: Occurrence<T>): void {
    if (occurrence.start >= exclusiveEndDate || occurrence.end < startDate) return;
    if (occurrence.start >= startDate || getLastCoveredDate(occurrence) >= startDate) {
      occurrences.push(occurrence);
    }
  }

  for (const event of events) {
    if (event.deleted || event.start >= paddedExclusiveEndDate) continue;
    if (event.rrule) {
      for (const block of listSeriesBlocks(event, startJulianDay, endJulianDay, timeZone)) {
        block.forEach(addIfOverlapping);
      }
    } else if (event.end >= paddedStartDate) {
      addIfOverlapping(buildOccurrence(event, getDatePart(event.start), timeZone));
    }
  }
  return occurrences.sort(compareOccurrences);
}

/** Lists the dates within `range` that `occurrence` covers. */
export function listCoveredDates(occurrence: Occurrence, range: DateRange): IsoDate[] {
  const firstDate = getDatePart(occurrence.start);
  const lastDate = getLastCoveredDate(occurrence);
  const startDate = firstDate > range.startDate ? firstDate : range.startDate;
  const endDate = lastDate < range.endDate ? lastDate : range.endDate;
  return startDate === endDate ? [startDate] : listDates({ startDate, endDate });
}

/**
 * Lists each occurrence under every date of `range` that it covers: all-day occurrences first, then
 * in input order. Keys ascend; a date without occurrences has no entry.
 */
export function groupOccurrencesByDate<T extends EventRecord>(
  occurrences: readonly Occurrence<T>[],
  range: DateRange,
): Map<IsoDate, Occurrence<T>[]> {
  const groups = new Map<IsoDate, Occurrence<T>[]>();
  const allDay = occurrences.filter(({ event }) => event.allDay);
  const timed = occurrences.filter(({ event }) => !event.allDay);
  for (const occurrence of [...allDay, ...timed]) {
    for (const date of listCoveredDates(occurrence, range)) {
      const group = groups.get(date);
      if (group) group.push(occurrence);
      else groups.set(date, [occurrence]);
    }
  }
  return new Map([...groups].sort(([left], [right]) => (left < right ? -1 : 1)));
}
