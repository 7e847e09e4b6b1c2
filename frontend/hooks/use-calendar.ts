import { useAppStore } from '@/context/runtime';
import { usePalette } from '@/context/theme';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { getCalendarColor } from '@/domain/calendars/visible-events';
import { adaptCalendarColor } from '@/styles/palettes';

export function useCalendar(calendarId: string): CalendarRecord | undefined {
  return useAppStore('calendars', ({ calendars }) => calendars.find(({ id }) => id === calendarId));
}

/** The calendar's colour as the current palette shows it. */
export function useCalendarColor(calendarId: string): string {
  const color = useAppStore('calendars', ({ calendars }) =>
    getCalendarColor(calendars, calendarId),
  );
  return adaptCalendarColor(color, usePalette());
}
