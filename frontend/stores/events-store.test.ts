import { buildEvent } from '@nofri/dev/sample-data/builders';
import { launchStores, runWorker } from '@nofri/dev/testing/launch-stores';
import { moveEvent } from '@nofri/dev/testing/move-event';

import { deleteEvent, saveEvent } from '@/domain/events/event-edits';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';

const CONTEXT = { now: '2027-01-30T14:41:00.000Z', newId: 'new' };
const NOW = Date.parse(CONTEXT.now);

let app, hymns, applyChanges, applyUndoableChanges, findEvent;

beforeEach(async () => {
  app = await launchStores();
  ({ applyChanges, applyUndoableChanges, findEvent } = app.getState('events'));
  hymns = findEvent('hymns');
});

async function listPushedDocuments() {
  await runWorker();
  return app.listRequests('pushEvents').flat();
}

async function pullNotes(notes) {
  const fieldUpdatedAt = { ...hymns.fieldUpdatedAt, notes: NOW };
  app.script.results = { pullEvents: [{ ...hymns, notes, fieldUpdatedAt }] };
  await app.getState('sync').syncNow();
}

test('a local event has no sync metadata and is never sent', async () => {
  await app.saveEvent({ ...hymns, id: 'copy', calendarId: 'personal' }, { shouldNotify: true });
  expect(findEvent('copy')).toEqual(buildEvent({ id: 'copy', title: 'Hymns', rrule: hymns.rrule }));
  expect(await listPushedDocuments()).toEqual([]);
});

test('a new event in a synced calendar gets the signed-in user as its creator', async () => {
  await app.setOnline(false);
  await app.saveEvent({ ...hymns, id: 'copy', createdByUid: 'bishoy', createdByName: 'Bishoy' });
  expect(findEvent('copy')).toMatchObject({ createdByUid: 'mariam', createdByName: 'Mariam' });
  expect(app.getState('sync').pendingEventIds).toEqual(new Set(['copy']));
});

test('an edit and its outbox entry are one storage write', async () => {
  await app.setOnline(false);
  app.services.storage.writtenKeys = [];
  await app.saveEvent({ ...hymns, title: 'Choir' });
  expect(app.services.storage.writtenKeys).toEqual(['nofri/events/hy']);
  expect((await app.restart()).getState('sync').pendingCounts).toEqual({ family: 1 });
});

test('a save without changes queues nothing', async () => {
  await app.saveEvent({ ...hymns, updatedAt: CONTEXT.now });
  expect(await listPushedDocuments()).toEqual([]);
});

test('only fields changed since the editor opened are applied and stamped', async () => {
  await pullNotes('From the tablet');
  await app.setOnline(false);
  await app.saveEvent({ ...hymns, title: 'Choir' }, { baseEvent: hymns });
  expect(findEvent('hymns')).toMatchObject({ title: 'Choir', notes: 'From the tablet' });
  expect(findEvent('hymns').pendingChange.fieldUpdatedAt).toEqual({ title: NOW });
});

test('a move keeps a change that arrived while the editor was open', async () => {
  await pullNotes('From the tablet');
  await applyChanges(moveEvent(hymns, 'school', CONTEXT), { baseEvent: hymns });
  expect(findEvent('new').notes).toBe('From the tablet');
});

test('stale sync metadata in a saved record is ignored', async () => {
  await app.setOnline(false);
  await app.saveEvent({ ...hymns, title: 'Choir' });
  await app.saveEvent({
    ...hymns,
    title: 'Choir',
    notes: 'Hall',
    pendingChange: undefined,
    fieldUpdatedAt: {},
  });
  await app.setOnline(true);
  expect(await listPushedDocuments()).toMatchObject([
    { fieldUpdatedAt: { ...hymns.fieldUpdatedAt, title: NOW, notes: NOW } },
  ]);
});

test('an edit under a slow clock is stamped after the value that it replaces', async () => {
  app.services.clock.setNow('2026-01-30T00:00:00Z');
  await app.saveEvent({ ...hymns, title: 'Choir' });
  expect((await listPushedDocuments())[0].fieldUpdatedAt.title).toBe(
    hymns.fieldUpdatedAt.title + 1,
  );
});

test('a new event still notifies after an edit before its first push', async () => {
  await app.setOnline(false);
  await app.saveEvent(buildEvent({ id: 'new', calendarId: 'family' }), { shouldNotify: true });
  await app.saveEvent({ ...findEvent('new'), title: 'Choir' });
  await app.setOnline(true);
  expect(await listPushedDocuments()).toMatchObject([{ title: 'Choir', shouldNotify: true }]);
});

test('a split into another calendar is one transaction and notifies nobody', async () => {
  const content = { ...getOccurrenceContent(hymns, '2027-03-17'), calendarId: 'school' };
  await applyChanges(saveEvent(hymns, '2027-03-17', content, 'following', CONTEXT), {
    shouldNotify: true,
  });
  await runWorker();
  expect(app.listRequests('pushEvents')).toMatchObject([
    [
      { id: 'hymns', cutoffDate: '2027-03-17' },
      { id: 'new', shouldNotify: false },
    ],
  ]);
});

test('changing a synced record’s calendar in place becomes a move', async () => {
  await app.saveEvent({ ...hymns, calendarId: 'personal' });
  expect(await listPushedDocuments()).toMatchObject([
    { id: 'hymns', calendarId: 'family', deleted: true },
  ]);
  expect(app.getState('events').events).toMatchObject([{ title: 'Hymns', calendarId: 'personal' }]);
});

test('a save into a calendar that was withdrawn while the editor was open goes to Not saved', async () => {
  app.script.results = { isMember: false };
  await app.getState('sync').syncNow();
  await app.saveEvent({ ...hymns, title: 'Choir' }, { baseEvent: hymns });
  expect(app.listTitles()).toEqual([]);
  expect(app.getState('unsaved').changes).toMatchObject([
    { event: { title: 'Choir' }, calendarName: 'Family', reason: 'notMember' },
  ]);
});

describe.each(['all', 'this', 'following'])('deleting %s with Undo', (scope) => {
  let handle;
  beforeEach(async () => {
    handle = await applyUndoableChanges(deleteEvent(hymns, '2027-03-17', scope, CONTEXT));
  });

  test('is pushed only after the Undo period', async () => {
    await app.getState('sync').syncNow();
    expect(await listPushedDocuments()).toEqual([]);
    handle.commit();
    expect(await listPushedDocuments()).toHaveLength(1);
  });

  test('is pushed after a restart', async () => {
    await app.restart();
    expect(await listPushedDocuments()).toHaveLength(1);
  });

  test('sends nothing when it is undone', async () => {
    await handle.undo();
    expect(await listPushedDocuments()).toEqual([]);
    expect(findEvent('hymns')).toEqual(hymns);
  });

  test('keeps a change that was pulled before it is undone', async () => {
    await pullNotes('From the tablet');
    await handle.undo();
    const expected = { notes: 'From the tablet', exdates: [], cutoffDate: null, deleted: false };
    expect(await listPushedDocuments()).toMatchObject([expected]);
    expect(findEvent('hymns')).toMatchObject(expected);
  });

  test('can be undone again after a failed write', async () => {
    app.services.storage.remainingWriteCount = 0;
    await expect(handle.undo()).rejects.toThrow('full');
    app.services.storage.remainingWriteCount = Infinity;
    await runWorker();
    await handle.undo();
    expect(await listPushedDocuments()).toEqual([]);
  });
});
