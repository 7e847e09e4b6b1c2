import { eventDocumentSchema } from '@nofri/contracts/documents';
import { buildEvent } from '@nofri/dev/sample-data/builders';

import { buildEventDocument, mergeServerEvent, toStoredEvent } from './merge';
import { canEditEvent } from './permissions';
import { planServerWrite } from './server-edits';
import { buildStamps, isPending } from './stored-event';

const MEMBERSHIP = { uid: 'mariam', displayName: 'Mariam', memberUids: ['mariam', 'bishoy'] };

function buildDocument(fields = {}, stamps = {}) {
  return buildEvent({
    id: 'dentist',
    createdByUid: 'mariam',
    createdByName: 'Mariam',
    shouldNotify: false,
    fieldUpdatedAt: { ...buildStamps(() => 100), ...stamps },
    ...fields,
  });
}

function buildEdit(fields, fieldUpdatedAt = {}) {
  return { ...toStoredEvent(buildDocument()), ...fields, pendingChange: { fieldUpdatedAt } };
}

describe('mergeServerEvent', () => {
  test.each([
    [199, 'Local', true],
    [200, 'Server', false],
    [201, 'Server', false],
  ])('a local stamp of 200 against %i keeps the title %s', (stamp, title, remainsPending) => {
    const merged = mergeServerEvent(
      buildEdit({ title: 'Local' }, { title: 200 }),
      buildDocument({ title: 'Server' }, { title: stamp }),
    );
    expect([merged.title, isPending(merged)]).toEqual([title, remainsPending]);
  });

  test('the schedule merges as one field', () => {
    const afternoon = { start: '2027-03-03T15:00', end: '2027-03-03T16:00', tz: 'Africa/Cairo' };
    const merged = mergeServerEvent(
      buildEdit({ end: '2027-03-03T12:00' }, { schedule: 300 }),
      buildDocument(afternoon, { schedule: 200 }),
    );
    expect(merged).toMatchObject({
      start: '2027-03-03T10:00',
      end: '2027-03-03T12:00',
      tz: 'America/New_York',
    });
  });

  test('a later change of time and rule does not restore occurrences after the cutoff', () => {
    const merged = mergeServerEvent(
      buildEdit({ cutoffDate: '2027-03-17' }, { cutoffDate: 200 }),
      buildDocument(
        { end: '2027-03-03T12:00', rrule: 'FREQ=DAILY' },
        { schedule: 300, rrule: 300 },
      ),
    );
    expect(merged).toMatchObject({ cutoffDate: '2027-03-17', end: '2027-03-03T12:00' });
  });

  test('exdates merge by union and stay pending until the server has them all', () => {
    const merged = mergeServerEvent(
      buildEdit({ exdates: ['2027-03-17'] }),
      buildDocument({ exdates: ['2027-03-10'] }),
    );
    expect([merged.exdates, isPending(merged)]).toEqual([['2027-03-10', '2027-03-17'], true]);
  });

  test('an older document does not undo an acknowledged edit', () => {
    const event = toStoredEvent(buildDocument({ title: 'Newer' }, { title: 200 }));
    expect(mergeServerEvent(event, buildDocument())).toEqual(event);
  });

  test('a pending deletion outlives a later edit on the server', () => {
    const merged = mergeServerEvent(
      buildEdit({ deleted: true }),
      buildDocument({}, { title: 900 }),
    );
    expect([merged.deleted, isPending(merged)]).toEqual([true, true]);
  });
});

describe('buildEventDocument', () => {
  test('an uploaded event has exactly the contract’s keys, its creator and no notification', () => {
    const document = buildEventDocument(buildEvent({ extraKey: 1 }), null, MEMBERSHIP);
    expect(eventDocumentSchema.parse(document)).toEqual(document);
    expect(document).toMatchObject({
      createdByUid: 'mariam',
      createdByName: 'Mariam',
      shouldNotify: false,
    });
  });

  test('it merges with a document that changed after the last pull', () => {
    const serverDocument = buildDocument({ notes: 'Server' }, { notes: 300 });
    const document = buildEventDocument(
      buildEdit({ title: 'Local' }, { title: 200 }),
      serverDocument,
      MEMBERSHIP,
    );
    expect(document).toEqual(
      buildDocument({ title: 'Local', notes: 'Server' }, { title: 200, notes: 300 }),
    );
  });

  test('assignees are limited to current members', () => {
    const event = buildEvent({ assigneeUids: ['mina', 'bishoy'] });
    expect(buildEventDocument(event, null, MEMBERSHIP).assigneeUids).toEqual(['bishoy']);
  });

  test('a repeated push needs no write', () => {
    const event = buildEdit({ title: 'Local' }, { title: 200 });
    const document = buildEventDocument(event, buildDocument(), MEMBERSHIP);
    expect(buildEventDocument(event, document, MEMBERSHIP)).toBe(document);
  });

  test('a tombstone holds no content and is final', () => {
    const tombstone = buildEventDocument(buildEdit({ deleted: true }), buildDocument(), MEMBERSHIP);
    expect(Object.keys(tombstone).sort()).toEqual([
      'calendarId',
      'createdByUid',
      'deleted',
      'id',
      'updatedAt',
    ]);
    expect(buildEventDocument(buildEdit({}, { title: 900 }), tombstone, MEMBERSHIP)).toBe(
      tombstone,
    );
  });
});

describe('planServerWrite', () => {
  test.each([
    ['Dentist', 0, 0],
    ['Edited after the upload', 200, 0],
    ['Another copy', 0, 1],
  ])('an upload that meets the title "%s" with stamp %i keeps %i copies', (title, stamp, count) => {
    const document = buildDocument({ title, fieldUpdatedAt: buildStamps(() => stamp) });
    const { supersededEvents } = planServerWrite([document], () => buildEvent({ id: 'dentist' }));
    expect(supersededEvents).toHaveLength(count);
  });

  test('a document that is already stored causes no write', () => {
    const stored = toStoredEvent(buildDocument());
    expect(planServerWrite([buildDocument()], () => stored).upserts).toEqual([]);
  });

  test.each([false, true])(
    'a document with deleted: %s cannot reach an event of another calendar',
    (deleted) => {
      const stored = buildEvent({ id: 'dentist', calendarId: 'private' });
      expect(planServerWrite([buildDocument({ deleted })], () => stored)).toMatchObject({
        upserts: [],
        removedIds: [],
      });
    },
  );
});

test.each([
  [null, undefined, true],
  [null, 'mariam', true],
  ['mariam', 'mariam', true],
  ['bishoy', 'mariam', false],
])('canEditEvent with creator %s and uid %s is %s', (createdByUid, uid, expected) => {
  expect(canEditEvent(buildEvent({ createdByUid }), uid)).toBe(expected);
});
