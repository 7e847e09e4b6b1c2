import type { IsoDate } from '../dates/iso-date';
import { type Instant, toWallTime } from '../dates/time-zone';
import { getDatePart } from '../dates/wall-time';
import type { WidgetData } from './widget-data';
import type { WidgetDay } from './widget-days';
import type { WidgetEvent } from './widget-events';

export interface UpcomingEvent extends Pick<WidgetEvent, 'title' | 'color' | 'link'> {
  time: string;
}

/** What the widgets show at one instant. */
export interface WidgetEntry {
  day: WidgetDay;
  /** Null when the data cannot tell which events are next, or at what local time. */
  events: UpcomingEvent[] | null;
}

export const VISIBLE_EVENT_COUNT = 3;

function selectEvents(data: WidgetData, now: Instant, today: IsoDate): UpcomingEvent[] | null {
  const events = data.events.filter(({ endsAt }) => endsAt > now).slice(0, VISIBLE_EVENT_COUNT);
  if (data.hasLaterEvents && events.length < VISIBLE_EVENT_COUNT) return null;
  return events.map(({ title, color, link, timeLabels }) => ({
    title,
    color,
    link,
    time: timeLabels.findLast(({ from }) => from <= today)?.text ?? '',
  }));
}

/** Returns null outside the dates of `data`. targets/widgets/Provider.swift selects the same way. */
export function findWidgetEntry(
  data: WidgetData,
  now: Instant,
  timeZone: string,
): WidgetEntry | null {
  const wallTime = toWallTime(now, timeZone);
  const today = getDatePart(wallTime);
  const day = data.days.find(({ date }) => date === today);
  if (!day) return null;
  const hasSameOffset = wallTime === toWallTime(now, data.timeZone);
  return { day, events: hasSameOffset ? selectEvents(data, now, today) : null };
}
