import type { EventContent, EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '../calendars/calendar-record';
import type { IsoDate } from '../dates/iso-date';
import type { Schedule } from '../events/schedule';

export interface EditTarget {
  /** The record as it was when the editor opened. */
  baseEvent: EventRecord;
  occurrenceDate: IsoDate;
}

/** What the editor opens with. */
export type EventDraft = { initialContent: EventContent } & (
  { mode: 'new' | 'copy'; target?: undefined } | { mode: 'edit'; target: EditTarget }
);

/** The last used calendar, or else the first visible one. `calendars` must not be empty. */
export function getDefaultCalendarId(
  calendars: readonly CalendarRecord[],
  lastCalendarId: string | null,
): string {
  const lastCalendar = calendars.find(({ id }) => id === lastCalendarId);
  return (lastCalendar ?? calendars.find(({ hidden }) => !hidden) ?? calendars[0]).id;
}

export function createEmptyContent(calendarId: string, schedule: Schedule): EventContent {
  return {
    calendarId,
    title: '',
    ...schedule,
    location: null,
    notes: null,
    reminders: [],
    rrule: null,
    assigneeUids: [],
  };
}

/** Replaces blank text with null, and drops assignees who are not members of `calendar`. */
export function normalizeContent(content: EventContent, calendar: CalendarRecord): EventContent {
  const { location, notes, assigneeUids } = content;
  return {
    ...content,
    location: location?.trim() ? location : null,
    notes: notes?.trim() ? notes : null,
    assigneeUids: assigneeUids.filter((uid) => calendar.memberUids.includes(uid)),
  };
}
