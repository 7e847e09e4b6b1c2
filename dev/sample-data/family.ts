import type { EventRecord } from '@nofri/contracts/event';

import { CALENDAR_COLORS } from '../../frontend/domain/calendars/colors';
import { buildCalendar, buildEvent } from './builders';

function buildTimedEvent(
  title: string,
  calendarId: string,
  start: string,
  endTime: string,
  overrides: Partial<EventRecord> = {},
): EventRecord {
  return buildEvent({
    title,
    calendarId,
    start,
    end: `${start.slice(0, 11)}${endTime}`,
    ...overrides,
  });
}

/** A family's January 2027. */
export const FAMILY_SEED = {
  calendars: [
    buildCalendar(),
    buildCalendar({
      id: 'family',
      name: 'Family',
      color: CALENDAR_COLORS.red,
      createdAt: '2027-01-02T00:00:00.000Z',
    }),
    buildCalendar({
      id: 'church',
      name: 'Church',
      color: CALENDAR_COLORS.green,
      createdAt: '2027-01-03T00:00:00.000Z',
    }),
  ],
  events: [
    buildTimedEvent('Liturgy', 'church', '2027-01-03T08:00', '11:00', {
      rrule: 'FREQ=WEEKLY;BYDAY=SU',
      location: 'St Mark’s',
    }),
    buildTimedEvent('Swim', 'family', '2027-01-05T16:00', '17:30', {
      rrule: 'FREQ=WEEKLY;BYDAY=TU',
    }),
    buildTimedEvent('Call', 'personal', '2027-01-25T10:00', '11:00'),
    buildTimedEvent('Lunch', 'personal', '2027-01-28T12:00', '13:30'),
    buildTimedEvent('Youth', 'church', '2027-01-29T17:00', '18:30'),
    buildTimedEvent('Dentist', 'personal', '2027-01-30T10:00', '11:00', {
      id: 'dentist',
      location: 'Park Street',
      reminders: [30],
    }),
    buildTimedEvent('Hymns class', 'family', '2027-01-30T16:00', '17:00', {
      id: 'hymns',
      rrule: 'FREQ=WEEKLY;BYDAY=SA',
      location: 'Church hall',
      reminders: [30, 1440],
    }),
    buildTimedEvent('Mina’s check-up', 'family', '2027-03-03T15:30', '16:00', {
      notes: 'Bring the dental card',
    }),
    buildEvent({
      title: 'Teta visiting',
      calendarId: 'family',
      allDay: true,
      tz: null,
      start: '2027-01-25',
      end: '2027-01-27',
    }),
    buildEvent({
      title: 'Student retreat',
      calendarId: 'church',
      allDay: true,
      tz: null,
      start: '2027-02-12',
      end: '2027-02-12',
    }),
  ],
};

export const LONGEST_TITLE =
  'Preparation meeting for the servants of the primary, preparatory and secondary Sunday school classes with all the fathers'.slice(
    0,
    120,
  );

/** The same family with 30 events on 30 January. */
export const BUSY_SEED = {
  ...FAMILY_SEED,
  events: [
    ...FAMILY_SEED.events,
    ...Array.from({ length: 28 }, (_, index) => {
      const calendarId = FAMILY_SEED.calendars[index % 3].id;
      const title = index % 7 === 0 ? LONGEST_TITLE : `Visit ${index}`;
      if (index < 5)
        return buildEvent({
          title,
          calendarId,
          allDay: true,
          tz: null,
          start: '2027-01-30',
          end: '2027-01-30',
        });
      const hour = String(5 + Math.floor(index / 2)).padStart(2, '0');
      return buildTimedEvent(title, calendarId, `2027-01-30T${hour}:00`, `${hour}:45`);
    }),
  ],
};
