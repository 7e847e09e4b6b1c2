import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type DateRange, type IsoDate, listDates } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { buildOccurrence, type Occurrence } from './build-occurrence';
import { listCachedOccurrences } from './series-cache';

export type { Occurrence };

interface OccurrenceQuery extends DateRange {
  /** The display zone, which `startDate` and `endDate` also refer to. */
  timeZone: string;
}

/** UTC offsets differ by up to 26 hours, so a conversion moves a date by up to two days. */
export const MAX_ZONE_SHIFT_DAYS = 2;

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
  const paddedRange = {
    startDate: addDays(startDate, -MAX_ZONE_SHIFT_DAYS),
    endDate: addDays(endDate, MAX_ZONE_SHIFT_DAYS),
  };
  const paddedExclusiveEndDate = addDays(paddedRange.endDate, 1);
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
      listCachedOccurrences(event, paddedRange, timeZone).forEach(addIfOverlapping);
    } else if (event.end >= paddedRange.startDate) {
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
