import { LIMITS } from '@nofri/contracts/limits';

import { CALENDAR_COLORS } from '../../frontend/domain/calendars/colors';
import { buildMembership } from './account';
import { buildCalendar, buildEvent } from './builders';
import { LONGEST_TITLE } from './family';
import type { Seed } from './seed-storage';

function listServants(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Servant ${index + 1}`);
}

/** Mariam is signed in. She owns "Family" and is a member of "Sunday school". */
export const SHARED_SEED = {
  account: {},
  lastSyncAt: '2027-01-30T12:41:00.000Z',
  calendars: [
    buildCalendar({ ...buildMembership('Mariam'), kind: 'synced' }),
    buildCalendar({
      id: 'work',
      name: 'Work',
      color: CALENDAR_COLORS.ochre,
      createdAt: '2027-01-02T00:00:00.000Z',
    }),
    buildCalendar({
      ...buildMembership('Mariam', 'Bishoy', 'Mina'),
      id: 'family',
      name: 'Family',
      color: CALENDAR_COLORS.red,
      createdAt: '2027-01-03T00:00:00.000Z',
    }),
    buildCalendar({
      ...buildMembership('Kirollos', 'Mariam', ...listServants(12)),
      id: 'school',
      name: 'Sunday school',
      color: CALENDAR_COLORS.green,
      createdAt: '2027-01-04T00:00:00.000Z',
    }),
  ],
  events: [
    buildEvent({
      id: 'dentist',
      start: '2027-01-30T10:00',
      end: '2027-01-30T11:00',
      location: 'Park Street',
      reminders: [30],
    }),
    buildEvent({
      id: 'lunch',
      calendarId: 'family',
      title: 'Lunch with Teta',
      start: '2027-01-30T13:00',
      end: '2027-01-30T14:00',
      assigneeUids: ['mariam', 'bishoy', 'mina'],
    }),
    buildEvent({
      id: 'hymns',
      calendarId: 'family',
      title: 'Hymns class',
      start: '2027-01-16T16:00',
      end: '2027-01-16T17:00',
      rrule: 'FREQ=WEEKLY;BYDAY=SA',
      location: 'Church hall',
      notes: 'Bring the psalmody book.',
      reminders: [30],
      createdByUid: 'bishoy',
      createdByName: 'Bishoy',
      assigneeUids: ['mina'],
    }),
    buildEvent({
      id: 'meeting',
      calendarId: 'school',
      title: 'Servants’ meeting',
      start: '2027-01-30T19:00',
      end: '2027-01-30T20:00',
      createdByUid: 'kirollos',
      createdByName: 'Kirollos',
    }),
  ],
} satisfies Seed;

export const UNSAVED_SEED = {
  ...SHARED_SEED,
  unsavedChanges: [
    {
      event: buildEvent({ title: 'Choir rehearsal', location: 'Church hall' }),
      calendarName: 'Choir',
      reason: 'notMember',
    },
    { event: buildEvent({ title: 'Swim' }), calendarName: 'Family', reason: 'eventDeleted' },
  ],
} satisfies Seed;

export const LONGEST_NAME = 'Philopateer Abdelmessih Mikhail Girgis I';
const fullMembership = buildMembership(
  'Mariam',
  LONGEST_NAME,
  ...listServants(LIMITS.memberCount - 2),
);

/** One calendar with 50 members, and names at their length limits. */
export const FULL_CALENDAR_SEED = {
  account: { email: 'mariam.abdelmessih.mikhail@a-long-parish-domain.example.test' },
  calendars: [
    buildCalendar({
      ...fullMembership,
      id: 'full',
      name: 'Servants of St Mary and St Mercurius, NJ',
    }),
  ],
  events: [
    buildEvent({
      id: 'longest',
      calendarId: 'full',
      title: LONGEST_TITLE,
      start: '2027-01-30T18:00',
      end: '2027-01-31T01:00',
      location: LONGEST_TITLE,
      notes: `${LONGEST_TITLE}\n\n`.repeat(5),
      reminders: [0, 30, 60, 1440, 10_080],
      createdByUid: LONGEST_NAME.toLowerCase(),
      createdByName: LONGEST_NAME,
      assigneeUids: fullMembership.memberUids,
    }),
  ],
} satisfies Seed;
