import { buildEvent } from '@nofri/dev/sample-data/builders';
import { launchStores, runWorker } from '@nofri/dev/testing/launch-stores';

import { AccountError } from '@/services/account-error';

const NOW = Date.parse('2027-01-30T14:41:00Z');

let app;
beforeEach(async () => {
  app = await launchStores({ isOnline: false });
});

function addEvents(length) {
  const upserts = Array.from({ length }, () => buildEvent({ calendarId: 'family' }));
  return app.getState('events').applyChanges({ upserts, removedIds: [] });
}

describe('while one calendar’s pull fails', () => {
  beforeEach(() =>
    app.replaceRequests((remote) => ({
      async pullEvents(calendarId, cursor, onPage) {
        await remote.pullEvents(calendarId, cursor, onPage);
        if (calendarId === 'school') throw new AccountError('timeout');
      },
    })),
  );

  test('the whole outbox is sent, and then the failure is reported', async () => {
    await addEvents(450);
    await app.setOnline(true);
    expect(app.getState('sync')).toMatchObject({
      pendingCount: 0,
      status: 'failed',
      failureReason: 'timeout',
    });
  });

  test('that calendar is left without a pull', async () => {
    await app.getState('sharing').leaveCalendar('school');
    await app.setOnline(true);
    expect(app.listRequests('pullEvents')).toEqual([['family', 0]]);
    expect(app.listRequests('removeMember')).toEqual([{ calendarId: 'school', uid: 'mariam' }]);
    expect(app.getState('sync').status).toBe('synced');
  });

  test.each([
    [false, { ok: true, value: 'completed' }],
    [true, { ok: false, reason: 'timeout' }],
  ])('deleteAccount with shouldKeepCopy: %s resolves with %j', async (shouldKeepCopy, expected) => {
    await app.setOnline(true);
    expect(await app.getState('account').deleteAccount({ shouldKeepCopy })).toEqual(expected);
  });
});

test.each([
  [5000, 5000],
  [NOW, NOW - 600_000],
])('a pull interrupted after syncedAt %i resumes at %i', async (lastSyncedAt, expected) => {
  const cursors = [];
  await app.replaceRequests(() => ({
    async pullEvents(calendarId, cursor, onPage) {
      if (calendarId === 'family') cursors.push(cursor);
      await onPage([], lastSyncedAt);
      throw new AccountError('timeout');
    },
  }));
  await app.setOnline(true);
  await runWorker(1000);
  expect(cursors).toEqual([0, expected]);
});

test('each timeout halves the batch size, until the outbox is empty', async () => {
  const batchSizes = [];
  await app.replaceRequests((remote) => ({
    async pushEvents(events) {
      batchSizes.push(events.length);
      if (events.length > 30) throw new AccountError('timeout');
      return remote.pushEvents(events);
    },
  }));
  await addEvents(100);
  await app.setOnline(true);
  await runWorker(1000 + 2000);
  await addEvents(30);
  await runWorker();
  expect(batchSizes).toEqual([100, 50, 50, 25, 25, 25, 25, 30]);
});
