import { buildEvent } from '@nofri/dev/sample-data/builders';

import { buildBatches, clampFutureStamps, computeClockOffset, listReadyGroups } from './outbox';
import { buildStamps } from './stored-event';

const SERVER_TIME = 1_000_000;

function buildEdit(fieldUpdatedAt, serverStamp = 100) {
  return buildEvent({
    fieldUpdatedAt: buildStamps(() => serverStamp),
    pendingChange: { fieldUpdatedAt },
  });
}

function buildSingleGroups(count, calendarId) {
  return Array.from({ length: count }, () => [buildEvent({ calendarId })]);
}

function listBatchSizes(groups) {
  return buildBatches(groups).map((batch) => batch.flat().length);
}

test('only a future stamp is clamped to server time', () => {
  const events = [
    buildEdit({ title: SERVER_TIME + 60_000, notes: 500 }),
    buildEdit({ title: SERVER_TIME }),
  ];
  expect(clampFutureStamps(events, SERVER_TIME).map(({ pendingChange }) => pendingChange)).toEqual([
    { fieldUpdatedAt: { title: SERVER_TIME, notes: 500 } },
  ]);
});

test('a clamped stamp stays above that of the value which it replaces', () => {
  const [event] = clampFutureStamps(
    [buildEdit({ title: SERVER_TIME * 2 }, SERVER_TIME + 700)],
    SERVER_TIME,
  );
  expect(event.pendingChange.fieldUpdatedAt.title).toBe(SERVER_TIME + 701);
});

test.each([
  [1500, 0],
  [60_000, -60_000],
  [-60_000, 60_000],
])('a device clock %i ms ahead has the offset %i', (error, expected) => {
  expect(computeClockOffset(SERVER_TIME, SERVER_TIME + error)).toBe(expected);
});

test('a batch holds up to 100 events of one calendar', () => {
  expect(
    listBatchSizes([...buildSingleGroups(201, 'home'), ...buildSingleGroups(2, 'work')]),
  ).toEqual([100, 100, 1, 2]);
});

test('a group is never divided between batches', () => {
  const groups = [2, 120].map((count) => buildSingleGroups(count, 'home').flat());
  expect(listBatchSizes([...buildSingleGroups(99, 'home'), ...groups])).toEqual([99, 2, 120]);
});

test('a group waits while one of its records does', () => {
  const pendingChange = { fieldUpdatedAt: {}, groupId: 'split' };
  const [held, partner, other] = [
    buildEvent({ pendingChange }),
    buildEvent({ pendingChange }),
    buildEvent(),
  ];
  expect(listReadyGroups([held, partner, other], (event) => event !== held)).toEqual([[other]]);
});
