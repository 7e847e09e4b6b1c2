import { createFakeFileServices } from '@nofri/dev/fakes/files';
import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { buildEvent } from '@nofri/dev/sample-data/builders';

import { loadCoreStores } from '../core-stores';
import { restoreCalendarData } from './backup';
import { startSnapshotWriter } from './snapshot-writer';
import { loadTransferStores } from './transfer-stores';

const SNAPSHOT_PATH = 'snapshot/calendar.json';

let services;
let stores;
let stopWriter;

async function launchApp() {
  stopWriter?.();
  const core = await loadCoreStores(services);
  stores = { ...core, ...(await loadTransferStores(services, core)) };
  stopWriter = startSnapshotWriter(services, stores);
  await jest.advanceTimersByTimeAsync(0);
}

/** The operating system restores the documents, and not the key-value storage. */
async function reinstallApp() {
  services = { ...createFakeCoreServices(), files: services.files };
  await launchApp();
}

async function leaveApp() {
  services.system.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
}

function addEvent(id) {
  const event = buildEvent({ id, calendarId: stores.calendars.getState().calendars[0].id });
  return stores.events.getState().applyChanges({ upserts: [event], removedIds: [] });
}

async function listSnapshotIds() {
  const text = new TextDecoder().decode(await services.files.documents.get(SNAPSHOT_PATH));
  return JSON.parse(text)
    .events.map(({ id }) => id)
    .sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = { ...createFakeCoreServices(), files: createFakeFileServices() };
  await launchApp();
  await addEvent('aa');
});

test('several changes give one write after a pause', async () => {
  await jest.advanceTimersByTimeAsync(9000);
  await addEvent('bb');
  await jest.advanceTimersByTimeAsync(9000);
  expect(services.files.documents.putCount).toBe(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(services.files.documents.putCount).toBe(1);
  expect(await listSnapshotIds()).toEqual(['aa', 'bb']);
});

test('leaving the app writes at once, and not again without a change', async () => {
  await leaveApp();
  expect(await listSnapshotIds()).toEqual(['aa']);
  await leaveApp();
  await jest.runAllTimersAsync();
  expect(services.files.documents.putCount).toBe(1);
});

test('a slow write does not replace a later one', async () => {
  await leaveApp();
  services.files.documents.delayMilliseconds = 5000;
  await addEvent('bb');
  await leaveApp();
  services.files.documents.delayMilliseconds = 0;
  await addEvent('cc');
  await leaveApp();
  await jest.runAllTimersAsync();
  expect(await listSnapshotIds()).toEqual(['aa', 'bb', 'cc']);
});

test('a failed write is reported and retried', async () => {
  services.files.documents.shouldFail = true;
  await leaveApp();
  expect(stores.snapshot.getState().hasFailed).toBe(true);
  services.files.documents.shouldFail = false;
  await leaveApp();
  expect(stores.snapshot.getState().hasFailed).toBe(false);
  expect(await listSnapshotIds()).toEqual(['aa']);
});

test('a restart does not offer the app its own snapshot', async () => {
  await leaveApp();
  await launchApp();
  expect(stores.snapshot.getState().offerReason).toBeNull();
});

describe('a fresh install', () => {
  beforeEach(leaveApp);

  test('keeps the snapshot on offer through edits and restarts', async () => {
    await reinstallApp();
    await addEvent('bb');
    await leaveApp();
    await launchApp();
    await leaveApp();
    expect(stores.snapshot.getState().offerReason).toBe('freshInstall');
    expect(await listSnapshotIds()).toEqual(['aa']);
  });

  test('keeps a snapshot that it could not read at launch', async () => {
    services.files.documents.shouldFail = true;
    await reinstallApp();
    services.files.documents.shouldFail = false;
    await leaveApp();
    expect(stores.snapshot.getState().offerReason).toBe('freshInstall');
    expect(await listSnapshotIds()).toEqual(['aa']);
  });

  test('writes again after a restore', async () => {
    await reinstallApp();
    await addEvent('bb');
    const backup = await stores.snapshot.getState().readSnapshot(jest.fn());
    await Promise.all([restoreCalendarData(stores, backup, jest.fn()), jest.runAllTimersAsync()]);
    await stores.snapshot.getState().acceptSnapshot();
    expect(await listSnapshotIds()).toEqual(['aa', 'bb']);
  });

  test('writes again, and offers nothing, after the user declines', async () => {
    await reinstallApp();
    await addEvent('bb');
    await stores.snapshot.getState().declineSnapshot();
    await launchApp();
    expect(stores.snapshot.getState().offerReason).toBeNull();
    expect(await listSnapshotIds()).toEqual(['bb']);
  });
});

describe('a partly unreadable store', () => {
  beforeEach(async () => {
    await leaveApp();
    await services.storage.setItem('nofri/events/aa', '{');
    await launchApp();
    await addEvent('bb');
    await leaveApp();
  });

  test('offers the snapshot instead of overwriting it', async () => {
    expect(stores.snapshot.getState().offerReason).toBe('unreadableData');
    expect(await listSnapshotIds()).toEqual(['aa']);
  });

  test('does not offer it again for the same damage', async () => {
    await stores.snapshot.getState().declineSnapshot();
    await launchApp();
    expect(stores.snapshot.getState().offerReason).toBeNull();
  });
});
