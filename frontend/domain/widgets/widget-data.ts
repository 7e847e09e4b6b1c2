import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '../calendars/calendar-record';
import { getCalendarColor, selectVisibleEvents } from '../calendars/visible-events';
import { type Instant, toInstant, toWallTime } from '../dates/time-zone';
import { getDatePart } from '../dates/wall-time';
import type { Occurrence } from '../events/occurrences';
import { buildLink } from '../links';
import { listWidgetDays, type WidgetDay } from './widget-days';
import {
  getExclusiveEnd,
  listTimeLabels,
  listUpcomingOccurrences,
  type WidgetEvent,
} from './widget-events';

/** Published as JSON. targets/widgets/WidgetData.swift decodes the same fields. */
export interface WidgetData {
  /** The zone of the times in `events`. */
  timeZone: string;
  days: WidgetDay[];
  events: WidgetEvent[];
  /** True when occurrences after `events` were omitted. */
  hasLaterEvents: boolean;
}

interface WidgetDataSource {
  events: readonly EventRecord[];
  calendars: readonly CalendarRecord[];
  now: Instant;
  timeZone: string;
  uses24HourClock: boolean;
}

const MAX_EVENT_COUNT = 100;

/** Builds everything that the widgets display until the app next runs. */
export function buildWidgetData(source: WidgetDataSource): WidgetData {
  const { events, calendars, timeZone, uses24HourClock } = source;
  const now = toWallTime(source.now, timeZone);
  const today = getDatePart(now);

  function buildWidgetEvent(occurrence: Occurrence): WidgetEvent {
    const { event, occurrenceDate } = occurrence;
    return {
      title: event.title,
      color: getCalendarColor(calendars, event.calendarId),
      link: buildLink({ screen: 'event', eventId: event.id, occurrenceDate }),
      endsAt: toInstant(getExclusiveEnd(occurrence), timeZone),
      timeLabels: listTimeLabels(occurrence, today, uses24HourClock),
    };
  }

  const occurrences = listUpcomingOccurrences(selectVisibleEvents(events, calendars), {
    now,
    timeZone,
    limit: MAX_EVENT_COUNT + 1,
  });
  return {
    timeZone,
    days: listWidgetDays(today),
    events: occurrences.slice(0, MAX_EVENT_COUNT).map(buildWidgetEvent),
    hasLaterEvents: occurrences.length > MAX_EVENT_COUNT,
  };
}
