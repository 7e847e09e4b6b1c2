import { LIMITS } from '@nofri/contracts/limits';
import ICAL from 'ical.js';

import {
  buildWallTime,
  countMinutesBetween,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '../dates/wall-time';
import { ALL_DAY_REMINDER_TIME, countSpanDays, type Schedule } from '../events/schedule';
import { memoize } from '../memoize';
import { parseDateValue, toZoneWallTime } from './date-values';
import { findProperty, type IcsComponent, type IcsProperty, readOptionalValue } from './properties';
import type { ReadContext } from './read-context';

/** The minutes from 00:00, where iCalendar anchors an all-day alarm, to `ALL_DAY_REMINDER_TIME`. */
export const ALL_DAY_REMINDER_OFFSET = toMinuteOfDay(ALL_DAY_REMINDER_TIME);

/** The alarms of a file share few distinct durations. */
const parseDurationMinutes = memoize((duration: string): number =>
  Math.round(ICAL.Duration.fromString(duration).toSeconds() / 60),
);

function countDurationMinutes(schedule: Schedule): number {
  return schedule.allDay
    ? (countSpanDays(schedule) + 1) * MINUTES_PER_DAY
    : countMinutesBetween(schedule.start, schedule.end);
}

function countMinutesBeforeStart(
  trigger: IcsProperty,
  component: IcsComponent,
  schedule: Schedule,
  context: ReadContext,
): number {
  const value = trigger.value.toUpperCase();
  if (value.includes('P')) {
    const isFromEnd = trigger.parameters.related?.toUpperCase() === 'END';
    return 0 - parseDurationMinutes(value) - (isFromEnd ? countDurationMinutes(schedule) : 0);
  }
  const triggerTime = parseDateValue(trigger, component, context);
  return countMinutesBetween(
    toZoneWallTime(triggerTime, schedule.tz ?? context.timeZone),
    schedule.allDay ? buildWallTime(schedule.start, '00:00') : schedule.start,
  );
}

/** A trigger of whole days, or one later on the first day, fires at `ALL_DAY_REMINDER_TIME`. */
function toAllDayReminder(minutesBeforeMidnight: number): number {
  if (minutesBeforeMidnight % MINUTES_PER_DAY === 0) return minutesBeforeMidnight;
  const minutes = minutesBeforeMidnight + ALL_DAY_REMINDER_OFFSET;
  return minutesBeforeMidnight > -MINUTES_PER_DAY ? Math.max(minutes, 0) : minutes;
}

/** Reports the alarms that are malformed or beyond the limits of a reminder. */
export function readReminders(
  component: IcsComponent,
  schedule: Schedule,
  context: ReadContext,
): number[] {
  if (component.children.length === 0) return [];

  function readMinutes(alarm: IcsComponent): number {
    try {
      const trigger = findProperty(alarm, 'TRIGGER');
      const minutes = trigger
        ? countMinutesBeforeStart(trigger, component, schedule, context)
        : NaN;
      return schedule.allDay ? toAllDayReminder(minutes) : minutes;
    } catch {
      return NaN;
    }
  }

  // Apple writes ACTION:NONE to record that an event has no alarm.
  const alarms = component.children.filter(
    (child) =>
      child.name === 'VALARM' && readOptionalValue(child, 'ACTION').toUpperCase() !== 'NONE',
  );
  const distinctMinutes = [...new Set(alarms.map(readMinutes))];
  const reminders = distinctMinutes
    .filter((minutes) => minutes >= 0 && minutes <= LIMITS.reminderMinutes)
    .sort((left, right) => left - right)
    .slice(0, LIMITS.reminderCount);
  if (reminders.length < distinctMinutes.length)
    context.reportAdjustment(component, 'remindersDropped');
  return reminders;
}
