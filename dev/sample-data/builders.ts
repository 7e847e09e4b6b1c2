import { randomUUID } from 'node:crypto';

import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';

/** A valid one-hour event on 3 March 2027. */
export function buildEvent(overrides: Partial<EventRecord> = {}): EventRecord {
  return {
    id: randomUUID(),
    calendarId: 'personal',
    title: 'Dentist',
    allDay: false,
    start: '2027-03-03T10:00',
    end: '2027-03-03T11:00',
    tz: 'America/New_York',
    location: null,
    notes: null,
    reminders: [],
    rrule: null,
    exdates: [],
    cutoffDate: null,
    sourceUid: null,
    createdByUid: null,
    createdByName: null,
    assigneeUids: [],
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}

/** The local calendar that `buildEvent` refers to. */
export function buildCalendar(overrides: Partial<CalendarRecord> = {}): CalendarRecord {
  return {
    id: 'personal',
    name: 'Personal',
    color: '#2F6FB3',
    kind: 'local',
    ownerUid: null,
    memberUids: [],
    members: {},
    hidden: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
