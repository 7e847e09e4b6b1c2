import type { IsoDate } from '../dates/iso-date';
import {
  fromMinuteOfDay,
  getTimePart,
  type TimeOfDay,
  toMinuteOfDay,
  type WallTime,
} from '../dates/wall-time';
import type { TimedBlock } from '../events/week-layout';

const DEFAULT_START_HOUR = 8;
/** The hours that the time axis shows at once on a small phone. */
const VISIBLE_HOUR_COUNT = 7;

export const HOURS: TimeOfDay[] = Array.from({ length: 24 }, (_, hour) =>
  fromMinuteOfDay(hour * 60),
);

export function getMinuteOfDay(wallTime: WallTime): number {
  return toMinuteOfDay(getTimePart(wallTime));
}

/** The hour at the top of the axis when a week opens: its earliest event's, unless that hides the current time. */
export function getInitialHour(
  days: { date: IsoDate; blocks: TimedBlock[] }[],
  now: WallTime,
): number {
  const startMinutes = days.flatMap(({ blocks }) =>
    blocks.filter((block) => !block.continuesBefore).map((block) => block.startMinute),
  );
  const firstHour =
    startMinutes.length > 0 ? Math.floor(Math.min(...startMinutes) / 60) : DEFAULT_START_HOUR;
  if (!days.some(({ date }) => now.startsWith(date))) return firstHour;

  const currentHour = Math.floor(getMinuteOfDay(now) / 60);
  const showsCurrentTime = firstHour <= currentHour && currentHour < firstHour + VISIBLE_HOUR_COUNT;
  return showsCurrentTime ? firstHour : Math.max(0, currentHour - 2);
}
