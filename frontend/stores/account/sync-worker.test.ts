import { buildEvent } from '@nofri/dev/sample-data/builders';
import { ACCOUNT_SEED, launchStores, runWorker } from '@nofri/dev/testing/launch-stores';

import { enforceTimeout } from '@/services/request-timeout';

const [HYMNS] = ACCOUNT_SEED.events;
const NOW = Date.parse('2027-01-30T14:41:00Z');

function delayPushes(app) {
  return app.replaceRequests((remote) => ({
    pushEvents: (events) =>
      new Promise((resolve) => setTimeout(resolve, 1000, remote.pushEvents(events))),
  }));
}

test('a user who never signs in causes no request and does not load the backend', async () => {
  let app = await launchStores({}, {});
  const loadBackend = jest.spyOn(app.services.account, 'loadBackend');
  app = await app.restart();
  await app.saveEvent(buildEvent());
  for (const isActive of [false, true]) {
    app.stores.device.setState({ isForeground: isActive });
    await app.setOnline(isActive);
  }
  await runWorker(3_600_000);
  expect(loadBackend).not.toHaveBeenCalled();
  expect(app.services.account.requests).toEqual([]);
});

test('the status is synced after an online launch', async () => {
  const app = await launchStores();
  expect(app.getState('sync').status).toBe('synced');
});

test('an offline restart keeps the time of the last sync', async () => {
  const app = await launchStores();
  await app.setOnline(false);
  expect((await app.restart()).getState('sync')).toMatchObject({
    status: 'offline',
    lastSyncAt: NOW,
  });
});

test('an unreachable server keeps the edit pending and is retried with backoff', async () => {
  const app = await launchStores({ failures: { pushEvents: 'unreachable' } });
  await app.saveEvent({ ...HYMNS, title: 'Choir' });
  await runWorker(1000 + 2000 + 4000);
  expect(app.listRequests('pushEvents')).toHaveLength(4);
  expect(app.getState('sync')).toMatchObject({
    status: 'failed',
    failureReason: 'unreachable',
    pendingCount: 1,
  });

  app.script.failures = {};
  await runWorker(8000);
  expect(app.getState('sync')).toMatchObject({ status: 'synced', pendingCount: 0 });
});

test('a request fails with reason timeout after 30 seconds', async () => {
  const onError = jest.fn();
  enforceTimeout(new Promise(() => undefined)).catch(({ reason }) => onError(reason));
  await runWorker(29_999);
  expect(onError).not.toHaveBeenCalled();
  await runWorker(1);
  expect(onError).toHaveBeenCalledWith('timeout');
});

test('an edit made during a push is sent by the next one', async () => {
  const app = await launchStores();
  await delayPushes(app);
  await app.saveEvent({ ...HYMNS, title: 'First' });
  await app.saveEvent({ ...HYMNS, title: 'Second' });
  await runWorker(1000);
  expect([app.listTitles(), app.getState('sync').pendingCount]).toEqual([['Second'], 1]);
  expect(app.listRequests('pushEvents')).toMatchObject([
    [{ title: 'First' }],
    [{ title: 'Second' }],
  ]);
});

test('a response that arrives after sign-out is discarded', async () => {
  const app = await launchStores();
  await delayPushes(app);
  await app.saveEvent({ ...HYMNS, title: 'Choir' });
  await app.getState('account').signOut();
  await runWorker(1000);
  expect([app.listTitles(), app.getState('sync').status]).toEqual([[], 'signedOut']);
});

test('a snapshot older than an acknowledged deletion does not bring the event back', async () => {
  const app = await launchStores();
  const observers = {};
  await app.replaceRequests(() => ({
    subscribeToEvents(calendarId, _cursor, observer) {
      observers[calendarId] = observer;
      return () => undefined;
    },
  }));
  const document = app.getState('events').findEvent('hymns');
  await app.getState('events').applyChanges({ upserts: [], removedIds: ['hymns'] });
  await runWorker();
  observers.family.onValue({ documents: [document], isCurrent: true });
  await runWorker();
  expect(app.listTitles()).toEqual([]);
});

test('the listeners run only in the foreground', async () => {
  const app = await launchStores();
  let listenerCount = 0;
  function subscribe() {
    listenerCount += 1;
    return () => (listenerCount -= 1);
  }
  await app.replaceRequests(() => ({
    subscribeToEvents: subscribe,
    subscribeToCalendars: subscribe,
  }));
  const counts = [listenerCount];
  for (const isForeground of [false, true]) {
    app.stores.device.setState({ isForeground });
    await app.saveEvent(buildEvent({ calendarId: 'family' }));
    counts.push(listenerCount);
  }
  expect(counts).toEqual([3, 0, 3]);
});

test('the next pull starts ten minutes before the previous one’s server time', async () => {
  const app = await launchStores();
  app.services.clock.setNow('2028-01-30T00:00:00Z');
  await (await app.restart()).restart();
  const cursors = app
    .listRequests('pullEvents')
    .filter(([id]) => id === 'family')
    .map(([, cursor]) => cursor);
  expect(cursors).toEqual([0, NOW - 600_000, NOW - 600_000]);
});

test('the cursor does not advance past events that could not be stored', async () => {
  const app = await launchStores({ isOnline: false });
  app.script.results = {
    pullEvents: [{ ...app.getState('events').findEvent('hymns'), id: 'new' }],
  };
  const { storage } = app.services;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.includes('/events/') ? Promise.reject(new Error('full')) : setItem(key, value);
  await app.setOnline(true);
  await runWorker(1000);
  expect(app.getState('sync').failureReason).toBe('storageFailed');
  expect(app.listRequests('pullEvents').filter(([id]) => id === 'family')).toEqual([
    ['family', 0],
    ['family', 0],
  ]);
});

test('an unreadable storage value causes a full pull', async () => {
  const app = await launchStores();
  await app.services.storage.setItem('nofri/events/hy', '{');
  app.services.account.requests.length = 0;
  await app.restart();
  expect(app.listRequests('pullEvents')).toContainEqual(['family', 0]);
});

describe('a refused edit', () => {
  let app;
  beforeEach(async () => {
    app = await launchStores({ failures: { pushEvents: 'permissionDenied' } });
    app.script.results = { readEvent: app.getState('events').findEvent('hymns') };
    await app.saveEvent({ ...HYMNS, title: 'Choir', assigneeUids: ['bishoy'] });
  });

  test('is replaced by the server’s copy, and its reason is shown', () => {
    expect([app.listTitles(), app.getState('sync').pendingCount]).toEqual([['Hymns'], 0]);
    expect(app.getState('overlay').toast.message).toContain(
      '“Choir” wasn’t saved. The server didn’t accept',
    );
  });

  test('is copied to the user’s own calendar once, also after a restart and a double tap', async () => {
    app = await app.restart();
    const { changes, copyChange } = app.getState('unsaved');
    const [result] = await Promise.all([copyChange(changes[0]), copyChange(changes[0])]);
    expect(result.value).toMatchObject({ calendarId: 'personal', assigneeUids: [] });
    expect([app.listTitles(), app.getState('unsaved').changes]).toEqual([['Choir', 'Hymns'], []]);
  });

  test('can be dismissed', async () => {
    const { changes, dismissChanges } = app.getState('unsaved');
    await dismissChanges([changes[0].id]);
    expect((await app.restart()).getState('unsaved').changes).toEqual([]);
  });

  test('is hidden after sign-out', async () => {
    await app.getState('account').signOut();
    expect(app.getState('unsaved').changes).toEqual([]);
  });
});
