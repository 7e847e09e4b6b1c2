import type { IsoDate } from './iso-date';

/** A date and time without a zone, such as `2027-01-30T10:00`. Values sort as strings. */
export type WallTime = string;

/** A 24-hour time of day, such as `07:30`. */
export type TimeOfDay = string;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

export function buildWallTime(date: IsoDate, time: TimeOfDay): WallTime {
  return `${date}T${time}`;
}

export function getDatePart(value: WallTime | IsoDate): IsoDate {
  return value.slice(0, 10);
}

export function getTimePart(wallTime: WallTime): TimeOfDay {
  return wallTime.slice(11, 16);
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `minuteOfDay` is 0 to 1439. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return getTimePart(fromUtcMilliseconds(minuteOfDay * MILLISECONDS_PER_MINUTE));
}

/** Reads `wallTime` as if it were in UTC, which makes wall-clock arithmetic linear. */
export function toUtcMilliseconds(wallTime: WallTime): number {
  return Date.parse(`${wallTime}Z`);
}

export function fromUtcMilliseconds(milliseconds: number): WallTime {
  return new Date(milliseconds).toISOString().slice(0, 16);
}

export function addMinutes(wallTime: WallTime, minuteCount: number): WallTime {
  return fromUtcMilliseconds(toUtcMilliseconds(wallTime) + minuteCount * MILLISECONDS_PER_MINUTE);
}

export function countMinutesBetween(start: WallTime, end: WallTime): number {
  return (toUtcMilliseconds(end) - toUtcMilliseconds(start)) / MILLISECONDS_PER_MINUTE;
}
