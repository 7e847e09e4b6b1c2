import { LIMITS } from '@nofri/contracts/limits';

import { t } from '../../locales/i18n';
import { formatTime } from '../dates/format';
import { countDaysBetween } from '../dates/iso-date';
import {
  addMinutes,
  buildWallTime,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
} from '../dates/wall-time';
import { ALL_DAY_REMINDER_TIME } from '../events/schedule';
import { parseCount } from './parse-count';

export const REMINDER_UNITS = ['minutes', 'hours', 'days', 'weeks'] as const;

export type ReminderUnit = (typeof REMINDER_UNITS)[number];

export interface ReminderFormat {
  allDay: boolean;
  uses24HourClock: boolean;
}

const UNIT_MINUTES = { minutes: 1, hours: 60, days: MINUTES_PER_DAY, weeks: 7 * MINUTES_PER_DAY };
const TIMED_PRESETS = [0, 5, 10, 15, 30, 60, 120, 1440, 10_080];
const ALL_DAY_PRESETS = [0, 900, 1440, 2880, 10_080];
const REFERENCE_DATE = '2000-01-01';

/** The offsets in minutes that the editor offers, without those already in `reminders`. */
export function listReminderPresets(allDay: boolean, reminders: number[]): number[] {
  return (allDay ? ALL_DAY_PRESETS : TIMED_PRESETS).filter((preset) => !reminders.includes(preset));
}

/** Uses the largest unit that divides `minutes`. */
function describeDuration(minutes: number): string {
  const unit = REMINDER_UNITS.findLast((name) => minutes % UNIT_MINUTES[name] === 0) ?? 'minutes';
  return t(`events.reminders.duration.${unit}`, { count: minutes / UNIT_MINUTES[unit] });
}

function describeAllDayReminder(minutes: number, uses24HourClock: boolean): string {
  const wallTime = addMinutes(buildWallTime(REFERENCE_DATE, ALL_DAY_REMINDER_TIME), -minutes);
  const time = formatTime(getTimePart(wallTime), uses24HourClock);
  const dayCount = countDaysBetween(getDatePart(wallTime), REFERENCE_DATE);
  if (dayCount === 0) return t('events.reminders.onTheDay', { time });
  const duration = describeDuration(dayCount * MINUTES_PER_DAY);
  return t('events.reminders.beforeAt', { duration, time });
}

/** Returns "30 min before" or, for an all-day event, "1 day before at 9:00 am". */
export function describeReminder(minutes: number, format: ReminderFormat): string {
  if (format.allDay) return describeAllDayReminder(minutes, format.uses24HourClock);
  if (minutes === 0) return t('events.reminders.atStart');
  return t('events.reminders.before', { duration: describeDuration(minutes) });
}

/** Like `describeReminder`, but returns "30 min" for a timed event. */
export function abbreviateReminder(minutes: number, format: ReminderFormat): string {
  return format.allDay || minutes === 0
    ? describeReminder(minutes, format)
    : describeDuration(minutes);
}

/** `minutes` is valid only when there is no `error`. */
export function parseCustomReminder(
  countText: string,
  unit: ReminderUnit,
  reminders: number[],
): { minutes: number; error?: string } {
  const minutes = parseCount(countText) * UNIT_MINUTES[unit];
  if (Number.isNaN(minutes) || minutes > LIMITS.reminderMinutes) {
    const max = LIMITS.reminderMinutes / UNIT_MINUTES[unit];
    return { minutes, error: t('events.reminders.outOfRange', { max }) };
  }
  if (reminders.includes(minutes)) return { minutes, error: t('events.reminders.duplicate') };
  return { minutes };
}
