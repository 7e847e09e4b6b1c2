import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from './calendar-record';
import { CALENDAR_COLORS } from './colors';

/** An event whose calendar could not be read stays visible. */
export function selectVisibleEvents(
  events: readonly EventRecord[],
  calendars: readonly CalendarRecord[],
): readonly EventRecord[] {
  const hiddenIds = new Set(calendars.filter(({ hidden }) => hidden).map(({ id }) => id));
  return hiddenIds.size === 0
    ? events
    : events.filter(({ calendarId }) => !hiddenIds.has(calendarId));
}

export function getCalendarColor(calendars: readonly CalendarRecord[], calendarId: string): string {
  return calendars.find(({ id }) => id === calendarId)?.color ?? CALENDAR_COLORS.grey;
}
