import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { addDays, type IsoDate, type Weekday } from './iso-date';
import { buildWallTime, type TimeOfDay, toUtcMilliseconds } from './wall-time';

const DATE_PATTERNS = {
  /** Saturday 30 January 2027 */
  full: 'EEEE d MMMM yyyy',
  /** Saturday 30 January */
  long: 'EEEE d MMMM',
  /** Sat 30 January */
  medium: 'EEE d MMMM',
  /** Sat 30 Jan */
  short: 'EEE d MMM',
  /** 30 January */
  dayMonth: 'd MMMM',
  /** 30 Jan */
  dayShortMonth: 'd MMM',
  /** 30 January 2027 */
  dayMonthYear: 'd MMMM yyyy',
  /** 30 Jan 2027 */
  dayShortMonthYear: 'd MMM yyyy',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  narrowWeekday: 'EEEEE',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const REFERENCE_SUNDAY = '2023-01-01';

export function formatDate(date: IsoDate, style: DateStyle): string {
  return format(new UTCDateMini(Date.parse(date)), DATE_PATTERNS[style]);
}

/** Appends the year when it is not the year of `today`. */
export function formatDateNear(date: IsoDate, style: DateStyle, today: IsoDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDate(date, style) : `${formatDate(date, style)} ${year}`;
}

export function formatWeekday(
  weekday: Weekday,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** Returns "16:00" or "4:00 pm". */
export function formatTime(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  return format(
    new UTCDateMini(toUtcMilliseconds(buildWallTime(REFERENCE_SUNDAY, time))),
    'h:mm aaa',
  );
}
