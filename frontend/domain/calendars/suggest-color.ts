import type { CalendarRecord } from './calendar-record';
import { CALENDAR_COLORS } from './colors';

/** The first colour that none of `calendars` has; once all are used, the colours repeat in order. */
export function suggestCalendarColor(calendars: readonly CalendarRecord[]): string {
  const colors = Object.values(CALENDAR_COLORS);
  return (
    colors.find((color) => calendars.every((calendar) => calendar.color !== color)) ??
    colors[calendars.length % colors.length]
  );
}
