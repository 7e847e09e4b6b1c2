import type { EventContent, EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '../calendars/calendar-record';
import type { IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { getOccurrenceContent } from '../events/occurrence-content';
import type { Schedule } from '../events/schedule';
import { copyFollowingOccurrences } from '../events/series-edits';

export interface EditTarget {
  /** The record as it was when the editor opened. */
  baseEvent: EventRecord;
  occurrenceDate: IsoDate;
}

/** What the editor opens with. The `source` of a copy is an unsaved record that holds its exdates. */
export type EventDraft = { initialContent: EventContent } & (
  | { mode: 'new'; target?: undefined }
  | { mode: 'copy'; target?: undefined; source: EditTarget }
  | { mode: 'edit'; target: EditTarget }
);

/** A copy of the remaining occurrences, with the editor's current `content`. */
export function createCopyDraft(
  { baseEvent, occurrenceDate }: EditTarget,
  content: EventContent,
): EventDraft {
  const copy = { ...baseEvent, ...copyFollowingOccurrences(baseEvent, occurrenceDate, content) };
  const startDate = getDatePart(copy.start);
  return {
    mode: 'copy',
    initialContent: getOccurrenceContent(copy, startDate),
    source: { baseEvent: copy, occurrenceDate: startDate },
  };
}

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
