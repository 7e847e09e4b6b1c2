import type { EventContent } from '@nofri/contracts/event';

import { addDays, countDaysBetween, type IsoDate } from '../dates/iso-date';
import { addMinutes, countMinutesBetween, getDatePart, type WallTime } from '../dates/wall-time';

export type Schedule = Pick<EventContent, 'allDay' | 'start' | 'end' | 'tz'>;

/** The fields that a recurrence rule is interpreted against. */
export type ScheduleStart = Omit<Schedule, 'end'>;

/** 0 when `start` and `end` share a date. */
export function countSpanDays({ start, end }: Schedule): number {
  const startDate = getDatePart(start);
  return end.startsWith(startDate) ? 0 : countDaysBetween(startDate, getDatePart(end));
}

/** Moves `schedule` to `startDate`, keeping its times of day and its span in days. */
export function moveSchedule(schedule: Schedule, startDate: IsoDate): Schedule {
  const { allDay, start, end, tz } = schedule;
  const spanDays = countSpanDays(schedule);
  const endDate = spanDays === 0 ? startDate : addDays(startDate, spanDays);
  return { allDay, start: startDate + start.slice(10), end: endDate + end.slice(10), tz };
}

/** Moves the timed `schedule` to `start`, keeping its wall-clock duration. */
export function moveTimedSchedule(schedule: Schedule, start: WallTime): Schedule {
  const end = addMinutes(start, countMinutesBetween(schedule.start, schedule.end));
  return { ...schedule, start, end };
}

/** An all-day event's reminders count back from this time on its first day. */
export const ALL_DAY_REMINDER_TIME = '09:00';
