import ICAL from 'ical.js';

import { addDays, FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { toInstant, toWallTime } from '../dates/time-zone';
import {
  addMinutes,
  buildWallTime,
  getDatePart,
  getTimePart,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toUtcMilliseconds,
  type WallTime,
} from '../dates/wall-time';
import type { Schedule } from '../events/schedule';
import { parseDateValue, toAllDayDate, toAllDayWallTime, toZoneWallTime } from './date-values';
import { IcsEventError } from './problems';
import { findProperty, type IcsComponent, readValue } from './properties';
import type { ReadContext } from './read-context';

/** RFC 5545 adds the days and weeks of a duration to the wall clock, and the rest as elapsed time. */
export function addDuration(start: WallTime, zone: string, durationText: string): WallTime {
  const duration = ICAL.Duration.fromString(durationText.toUpperCase());
  const sign = duration.isNegative ? -1 : 1;
  const wallMinutes = sign * (duration.weeks * 7 + duration.days) * MINUTES_PER_DAY;
  const elapsedMinutes = duration.toSeconds() / 60 - wallMinutes;
  const instant = toInstant(addMinutes(start, wallMinutes), zone);
  return toWallTime(instant + elapsedMinutes * MILLISECONDS_PER_MINUTE, zone);
}

/** Rejects a schedule outside the supported years, and moves an end that precedes the start. */
export function normalizeSchedule(
  schedule: Schedule,
  component: IcsComponent,
  context: ReadContext,
): Schedule {
  const { start, end } = schedule;
  if (
    start < FIRST_SUPPORTED_DATE ||
    getDatePart(end < start ? start : end) > LAST_SUPPORTED_DATE
  ) {
    throw new IcsEventError('outOfRange');
  }
  if (end >= start) return schedule;
  context.reportAdjustment(component, 'endBeforeStart');
  return { ...schedule, end: start };
}

/** Reads the exclusive end. `zone` is null for an all-day event. */
function readEnd(
  component: IcsComponent,
  start: WallTime,
  zone: string | null,
  context: ReadContext,
): WallTime {
  // Thunderbird writes DURATION:PT0S beside the DTEND of a moved occurrence.
  const endProperty = findProperty(component, 'DTEND');
  if (endProperty) {
    const end = parseDateValue(endProperty, component, context);
    return zone ? toZoneWallTime(end, zone) : toAllDayWallTime(end, context);
  }
  const duration = readValue(component, 'DURATION');
  return duration ? addDuration(start, zone ?? 'UTC', duration) : start;
}

export function readSchedule(component: IcsComponent, context: ReadContext): Schedule {
  const startProperty =
    findProperty(component, 'DTSTART') ?? findProperty(component, 'RECURRENCE-ID');
  if (!startProperty) throw new IcsEventError('invalidDate');
  const startValue = parseDateValue(startProperty, component, context);

  if (startValue.isDate || readValue(component, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE') {
    const start = toAllDayDate(startValue, context);
    const exclusiveEnd = readEnd(component, buildWallTime(start, '00:00'), null, context);
    const endDate = getDatePart(exclusiveEnd);
    const isEndDateExcluded = endDate > start && getTimePart(exclusiveEnd) === '00:00';
    const end = isEndDateExcluded ? addDays(endDate, -1) : endDate;
    return normalizeSchedule({ allDay: true, start, end, tz: null }, component, context);
  }
  const start = startValue.wallTime;
  const tz = startValue.zone ?? context.timeZone;
  const end = readEnd(component, start, tz, context);
  return normalizeSchedule({ allDay: false, start, end, tz }, component, context);
}

/** Returns null in the second pass of an hour that DST repeats, which a wall time cannot express. */
function convertFromUtc(utcTime: WallTime, zone: string): WallTime | null {
  const instant = toUtcMilliseconds(utcTime);
  const wallTime = toWallTime(instant, zone);
  return toInstant(wallTime, zone) === instant ? wallTime : null;
}

/** Google writes single events in UTC. In `zone`, the editor shows the times that the views show. */
export function localizeSchedule(schedule: Schedule, zone: string): Schedule {
  if (schedule.tz !== 'UTC') return schedule;
  const start = convertFromUtc(schedule.start, zone);
  const end = convertFromUtc(schedule.end, zone);
  return start && end ? { allDay: false, start, end, tz: zone } : schedule;
}
