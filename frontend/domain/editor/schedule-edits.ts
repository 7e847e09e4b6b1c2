import { addDays, type IsoDate } from '../dates/iso-date';
import {
  addMinutes,
  buildWallTime,
  fromMinuteOfDay,
  getDatePart,
  getTimePart,
  type TimeOfDay,
  type WallTime,
} from '../dates/wall-time';
import { getLastCoveredDate } from '../events/occurrences';
import { moveSchedule, moveTimedSchedule, type Schedule } from '../events/schedule';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 60;
const LAST_HOUR = 23;

function getDefaultStartTime(date: IsoDate, now: WallTime): TimeOfDay {
  if (date !== getDatePart(now)) return DEFAULT_START_TIME;
  const nextHour = Math.min(parseInt(getTimePart(now), 10) + 1, LAST_HOUR);
  return fromMinuteOfDay(nextHour * 60);
}

/** One hour from `time`, which defaults to the next full hour today and to 09:00 on other dates. */
export function createDefaultSchedule(
  { date, time }: { date: IsoDate; time?: TimeOfDay },
  { now, timeZone }: { now: WallTime; timeZone: string },
): Schedule {
  const start = buildWallTime(date, time ?? getDefaultStartTime(date, now));
  return { allDay: false, start, end: addMinutes(start, DEFAULT_DURATION_MINUTES), tz: timeZone };
}

/** Keeps the duration. An `end` before `start` stays as it is, so that `start` can correct it. */
export function moveStart(schedule: Schedule, start: WallTime | IsoDate): Schedule {
  if (schedule.end < schedule.start) return { ...schedule, start };
  return schedule.allDay ? moveSchedule(schedule, start) : moveTimedSchedule(schedule, start);
}

export function toAllDaySchedule(timed: Schedule): Schedule {
  return {
    allDay: true,
    start: getDatePart(timed.start),
    end: getLastCoveredDate(timed),
    tz: null,
  };
}

/** Combines the dates of `allDay` with the times of day and the zone of `template`. */
export function toTimedSchedule(allDay: Schedule, template: Schedule): Schedule {
  const moved = moveSchedule(template, allDay.start);
  const endsAtMidnight = getLastCoveredDate(template) !== getDatePart(template.end);
  const end = buildWallTime(addDays(allDay.end, endsAtMidnight ? 1 : 0), getTimePart(template.end));
  return end < moved.start ? moved : { ...moved, end };
}
