import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type IsoDate, MILLISECONDS_PER_DAY } from '../dates/iso-date';
import { convertWallTime, type Instant, toInstant } from '../dates/time-zone';
import {
  addMinutes,
  buildWallTime,
  countMinutesBetween,
  getDatePart,
  type WallTime,
} from '../dates/wall-time';
import { memoize } from '../memoize';
import { moveSchedule } from './schedule';

export interface Occurrence<T extends EventRecord = EventRecord> {
  event: T;
  /** A wall time in the display zone, or a date when `event.allDay`. */
  start: WallTime | IsoDate;
  /** Inclusive when `event.allDay`. */
  end: WallTime | IsoDate;
  /** The start date in the event's own zone: the value that `exdates` and `cutoffDate` use. */
  occurrenceDate: IsoDate;
}

/** For each zone, tells whether its UTC offset is constant around a date. */
const getOffsetCheck = memoize((timeZone: string) =>
  memoize((date: IsoDate) => {
    const getNoon = (dayCount: number): Instant =>
      toInstant(buildWallTime(addDays(date, dayCount), '12:00'), timeZone);
    return getNoon(1) - getNoon(-1) === 2 * MILLISECONDS_PER_DAY;
  }),
);

/** Skips the costly conversion in the common case: the same zone, away from a DST transition. */
function toDisplayTime(wallTime: WallTime, eventZone: string, timeZone: string): WallTime {
  const hasConstantOffset = getOffsetCheck(timeZone);
  if (eventZone === timeZone && hasConstantOffset(getDatePart(wallTime))) return wallTime;
  return convertWallTime(wallTime, eventZone, timeZone);
}

/** Does not check that `event` occurs on `occurrenceDate`. */
export function buildOccurrence<T extends EventRecord>(
  event: T,
  occurrenceDate: IsoDate,
  timeZone: string,
): Occurrence<T> {
  const nominal = moveSchedule(event, occurrenceDate);
  if (event.allDay) return { event, start: nominal.start, end: nominal.end, occurrenceDate };

  const start = toDisplayTime(nominal.start, event.tz ?? timeZone, timeZone);
  let end = toDisplayTime(nominal.end, event.tz ?? timeZone, timeZone);
  // A DST transition can move `start` up to or past `end`.
  if (end <= start) end = addMinutes(start, countMinutesBetween(nominal.start, nominal.end));
  return { event, start, end, occurrenceDate };
}
