import { createTombstone, MERGE_FIELDS } from '@nofri/contracts/documents';
import { LIMITS } from '@nofri/contracts/limits';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import { buildEventDocument, buildStamps } from '../support/documents';
import {
  buildCalendarDocument,
  CALENDAR_PATH,
  describeAccess,
  getDatabase,
  getVerdict,
  MEMBER_ROLES,
  seedDocuments,
  setUpRulesTests,
} from '../support/rules';

const EVENTS_PATH = `${CALENDAR_PATH}/events`;
const MINUTE_MS = 60_000;
const ALL_DAY = { allDay: true, tz: null, start: '2027-03-03', end: '2027-03-03' };

function buildEventOf(role, overrides = {}) {
  return buildEventDocument({
    calendarId: 'family',
    createdByUid: role,
    createdByName: role,
    ...overrides,
  });
}

function buildTombstone(event) {
  return createTombstone(event, event.updatedAt);
}

function writeEvent(database, event, eventId = event.id) {
  return setDoc(doc(database, EVENTS_PATH, eventId), { syncedAt: serverTimestamp(), ...event });
}

function getCreatorVerdict(event, eventId) {
  return getVerdict(writeEvent(getDatabase('creator'), event, eventId));
}

const storedEvent = buildEventOf('creator');
const formerMemberEvent = buildEventOf('formerMember');
const deletedEvent = buildEventOf('creator');

setUpRulesTests({
  [`${EVENTS_PATH}/${storedEvent.id}`]: storedEvent,
  [`${EVENTS_PATH}/${formerMemberEvent.id}`]: formerMemberEvent,
  [`${EVENTS_PATH}/${deletedEvent.id}`]: buildTombstone(deletedEvent),
  'calendars/deleted/events/orphan': storedEvent,
});

describeAccess('read an event', MEMBER_ROLES, (database) =>
  getDoc(doc(database, EVENTS_PATH, storedEvent.id)),
);
describeAccess('pull the changed events', MEMBER_ROLES, (database) =>
  getDocs(query(collection(database, EVENTS_PATH), where('syncedAt', '>=', new Date(0)))),
);
describeAccess('list the events of all calendars', [], (database) =>
  getDocs(collectionGroup(database, 'events')),
);
describeAccess('read an event of a deleted calendar', [], (database) =>
  getDoc(doc(database, 'calendars/deleted/events/orphan')),
);
describeAccess('add an event', MEMBER_ROLES, (database, role) =>
  writeEvent(database, buildEventOf(role)),
);
describeAccess('add an event with the creator’s uid', ['creator'], (database, role) =>
  writeEvent(database, buildEventOf(role, { createdByUid: 'creator' })),
);
describeAccess('add an event with the creator’s name', ['creator'], (database, role) =>
  writeEvent(database, buildEventOf(role, { createdByName: 'creator' })),
);
describeAccess('edit the creator’s event', ['creator'], (database) =>
  writeEvent(database, { ...storedEvent, title: 'Edited' }),
);
describeAccess('overwrite the creator’s event with one’s own', ['creator'], (database, role) =>
  writeEvent(database, buildEventOf(role, { id: storedEvent.id })),
);
describeAccess('edit the former member’s event', [], (database) =>
  writeEvent(database, { ...formerMemberEvent, title: 'Edited' }),
);
describeAccess('replace the creator’s event with a tombstone', ['creator'], (database) =>
  writeEvent(database, buildTombstone(storedEvent)),
);
describeAccess('hard-delete an event', [], (database) =>
  deleteDoc(doc(database, EVENTS_PATH, storedEvent.id)),
);
describeAccess('restore a deleted event', [], (database) => writeEvent(database, deletedEvent));

describe('tombstones', () => {
  test.each([
    ['allow', 'as the first write', buildTombstone(buildEventOf('creator'))],
    ['deny', 'with a title', { ...buildTombstone(storedEvent), title: 'Dentist' }],
    ['deny', 'with all content', { ...storedEvent, deleted: true }],
    ['deny', 'over a tombstone', buildTombstone(deletedEvent)],
  ])('%s one %s', async (expectedVerdict, _name, tombstone) => {
    expect(await getCreatorVerdict(tombstone)).toBe(expectedVerdict);
  });
});

describe('after the creator changes their display name', () => {
  beforeEach(() => {
    const calendar = buildCalendarDocument();
    calendar.members.creator.displayName = 'Mina';
    return seedDocuments({ [CALENDAR_PATH]: calendar });
  });

  test.each([
    [
      'allow',
      'a queued event restamped with it',
      buildEventOf('creator', { createdByName: 'Mina' }),
    ],
    ['deny', 'a queued event with the previous name', buildEventOf('creator')],
    ['allow', 'an edit that keeps the stored name', storedEvent],
    ['allow', 'an edit restamped with it', { ...storedEvent, createdByName: 'Mina' }],
    ['deny', 'an edit with another member’s name', { ...storedEvent, createdByName: 'owner' }],
    ['deny', 'an edit with another member’s uid', { ...storedEvent, createdByUid: 'owner' }],
  ])('%s %s', async (expectedVerdict, _name, event) => {
    expect(await getCreatorVerdict(event)).toBe(expectedVerdict);
  });
});

describe('fields', () => {
  const lengthCases = Object.entries({
    title: LIMITS.eventTitleLength,
    location: LIMITS.eventLocationLength,
    notes: LIMITS.eventNotesLength,
    rrule: LIMITS.rruleLength,
    sourceUid: LIMITS.sourceUidLength,
    tz: LIMITS.timeZoneLength,
  }).flatMap(([field, maxLength]) => [
    ['allow', `${field} of length ${maxLength}`, { [field]: 'م'.repeat(maxLength) }],
    ['deny', `${field} of length ${maxLength + 1}`, { [field]: 'a'.repeat(maxLength + 1) }],
    ['deny', `${field} that is a list`, { [field]: ['a'] }],
  ]);
  const reminderIndexCases = [0, 1, 2, 3, 4].map((index) => [
    'deny',
    `a reminder over the limit at index ${index}`,
    { reminders: [0, 1, 2, 3, 4].with(index, LIMITS.reminderMinutes + 1) },
  ]);

  test.each([
    ...lengthCases,
    ['allow', 'a title of 60 emoji', { title: '🙏'.repeat(60) }],
    ['deny', 'a title of 61 emoji', { title: '🙏'.repeat(61) }],
    ['deny', 'a blank title', { title: '  ' }],
    ['allow', 'an end equal to the start', { end: '2027-03-03T10:00' }],
    ['deny', 'an end before the start', { end: '2027-03-03T09:59' }],
    ['deny', 'month 13', { end: '2027-13-03T10:00' }],
    ['deny', 'hour 24', { end: '2027-03-03T24:00' }],
    ['deny', 'a timed event with a date as start', { start: '2027-03-03' }],
    ['deny', 'a timed event without a zone', { tz: null }],
    ['allow', 'an all-day event', ALL_DAY],
    ['deny', 'an all-day event with a zone', { ...ALL_DAY, tz: 'Africa/Cairo' }],
    ['deny', 'an all-day event with a time', { ...ALL_DAY, end: '2027-03-03T10:00' }],
    ['deny', 'allDay that is not a boolean', { allDay: 0 }],
    ['allow', 'five reminders at both limits', { reminders: [0, 1, 2, 3, LIMITS.reminderMinutes] }],
    ['deny', 'too many reminders', { reminders: [...Array(LIMITS.reminderCount + 1).keys()] }],
    ...reminderIndexCases,
    ['deny', 'a negative reminder', { reminders: [-1] }],
    ['deny', 'a fractional reminder', { reminders: [1.5] }],
    ['deny', 'a duplicate reminder', { reminders: [5, 5] }],
    ['deny', 'too many exdates', { exdates: Array(LIMITS.exdateCount + 1).fill('2027-03-10') }],
    ['deny', 'an exdate that is not a date', { exdates: ['2027-03-10', 'tomorrow'] }],
    ['deny', 'an exdate that holds two dates', { exdates: ['2027-03-10,2027-03-17'] }],
    ['deny', 'a cutoffDate that is not a date', { cutoffDate: 'never' }],
    ['allow', 'members as assignees', { assigneeUids: ['owner', 'member'] }],
    ['deny', 'a former member as assignee', { assigneeUids: ['member', 'formerMember'] }],
    ['deny', 'too many assignees', { assigneeUids: Array(LIMITS.memberCount + 1).fill('member') }],
    ['deny', 'another calendar’s id', { calendarId: 'choir' }],
    ['deny', 'an id that removeEvent would reject', { id: 'two words' }],
    ['deny', 'updatedAt that is not an instant', { updatedAt: 'yesterday' }],
    ['deny', 'syncedAt from the client’s clock', { syncedAt: Timestamp.fromMillis(1000) }],
    ['deny', 'shouldNotify that is not a boolean', { shouldNotify: 'yes' }],
    ['deny', 'an unknown field', { practice: 'Compline' }],
    ['deny', 'an unknown stamp', { fieldUpdatedAt: buildStamps({ start: 1000 }) }],
    ['deny', 'a fractional stamp', { fieldUpdatedAt: buildStamps({ title: 1.5 }) }],
  ])('%s %s', async (expectedVerdict, _name, overrides) => {
    expect(await getCreatorVerdict(buildEventOf('creator', overrides))).toBe(expectedVerdict);
  });

  test.each(Object.keys(storedEvent))('deny an unknown field in place of %s', async (field) => {
    const { [field]: value, ...event } = storedEvent;
    expect(await getCreatorVerdict({ ...event, unknown: value }, storedEvent.id)).toBe('deny');
  });

  test('deny an id that differs from the document’s', async () => {
    expect(await getCreatorVerdict(storedEvent, 'another-id')).toBe('deny');
  });

  test.each([['allow', 'title', 4], ...MERGE_FIELDS.map((field) => ['deny', field, 6])])(
    '%s a stamp on %s that is %i minutes ahead',
    async (expectedVerdict, field, minutes) => {
      const fieldUpdatedAt = buildStamps({ [field]: Date.now() + minutes * MINUTE_MS });
      expect(await getCreatorVerdict({ ...storedEvent, fieldUpdatedAt })).toBe(expectedVerdict);
    },
  );
});

test('allow an edit with every list at its limit, within the expression limit', async () => {
  const otherUids = Array.from({ length: LIMITS.memberCount - 1 }, (_, index) => `member-${index}`);
  const calendar = buildCalendarDocument(['creator', ...otherUids]);
  calendar.members.creator.displayName = 'Mina';
  await seedDocuments({ [CALENDAR_PATH]: calendar });

  const verdict = await getCreatorVerdict({
    ...storedEvent,
    location: 'St Mark’s',
    notes: 'Bring the hymn book',
    reminders: [0, 5, 10, 15, 30],
    rrule: 'FREQ=DAILY',
    exdates: Array(LIMITS.exdateCount).fill('2027-03-10'),
    cutoffDate: '2028-01-01',
    sourceUid: 'event@example.test',
    assigneeUids: calendar.memberUids,
  });

  expect(verdict).toBe('allow');
});

test('allow a transaction of 100 events, within the limit on document lookups', async () => {
  const database = getDatabase('creator');
  const events = Array.from({ length: 100 }, () => buildEventOf('creator'));

  const commit = runTransaction(database, async (transaction) => {
    await transaction.get(doc(database, CALENDAR_PATH));
    await Promise.all(events.map(({ id }) => transaction.get(doc(database, EVENTS_PATH, id))));
    for (const event of events) {
      transaction.set(doc(database, EVENTS_PATH, event.id), {
        ...event,
        syncedAt: serverTimestamp(),
      });
    }
  });

  expect(await getVerdict(commit)).toBe('allow');
});
