import { buildEvent } from '@nofri/dev/sample-data/builders';
import { ACCOUNT_SEED, launchStores, runWorker } from '@nofri/dev/testing/launch-stores';

const [HYMNS] = ACCOUNT_SEED.events;

async function readStorage({ services: { storage } }) {
  return (await Promise.all((await storage.getAllKeys()).map(storage.getItem))).join();
}

describe('sign-in', () => {
  test('is unavailable without Firebase configuration', async () => {
    const { isAvailable, requestEmailCode } = (
      await launchStores({ isAvailable: false }, {})
    ).getState('account');
    expect([isAvailable, await requestEmailCode('mariam@example.test')]).toEqual([
      false,
      { ok: false, reason: 'unavailable' },
    ]);
  });

  test.each([
    [{ results: { apple: null } }, { ok: true, value: 'cancelled' }],
    [{ failures: { apple: 'unexpected' } }, { ok: false, reason: 'providerFailed' }],
    [{ failures: { signIn: 'timeout' } }, { ok: false, reason: 'timeout' }],
  ])('with %j resolves with %j and stays local', async (script, expected) => {
    const app = await launchStores(script, {});
    expect(await app.getState('account').signInWithProvider('apple')).toEqual(expected);
    expect(app.getState('session').account).toBeNull();
  });

  test('can be retried with an email code that the server has already consumed', async () => {
    const app = await launchStores({ failures: { readProfile: 'unreachable' } }, {});
    await app.getState('account').signInWithEmailCode('mariam@example.test', 'K7QM4XTD');
    app.script.failures = { verifyEmailCode: 'invalidCode' };
    expect(
      (await app.getState('account').signInWithEmailCode('mariam@example.test', 'K7QM4XTD')).ok,
    ).toBe(true);
  });

  test('is known after an offline restart without loading the backend', async () => {
    const app = await launchStores({}, {});
    await app.getState('account').signInWithProvider('google');
    await app.getState('account').updateDisplayName(' Mariam ');
    await app.setOnline(false);
    const loadBackend = jest.spyOn(app.services.account, 'loadBackend');
    expect((await app.restart()).getState('session').account.displayName).toBe('Mariam');
    expect(loadBackend).not.toHaveBeenCalled();
  });

  test('uploads nothing by itself, and nothing before a display name is chosen', async () => {
    const app = await launchStores(
      {},
      { calendars: [ACCOUNT_SEED.calendars[0]], events: [buildEvent()] },
    );
    await app.getState('account').signInWithProvider('google');
    expect((await app.getState('sharing').uploadCalendars(['personal'])).reason).toBe(
      'displayNameRequired',
    );
    await runWorker();
    expect([...app.listRequests('registerCalendar'), ...app.listRequests('pushEvents')]).toEqual(
      [],
    );
  });
});

describe('sign-out', () => {
  test('leaves nothing of a fully synced account in storage', async () => {
    const app = await launchStores();
    await app.getState('account').signOut();
    expect(await readStorage(app)).not.toMatch(/hymns|family|mariam/i);
    expect(app.listRequests('unregisterPushToken')).toEqual([{ token: 'device-token' }]);
  });

  test('makes a later Undo fail without storing the account’s event', async () => {
    const app = await launchStores();
    const { undo } = await app
      .getState('events')
      .applyUndoableChanges({ upserts: [], removedIds: ['hymns'] });
    await app.getState('account').signOut();
    await expect(undo()).rejects.toThrow('calendar family');
    expect(app.getState('replica').events.listRecords()).toEqual([]);
  });

  test('offline invalidates the push token at the next connection', async () => {
    let app = await launchStores();
    await app.setOnline(false);
    expect((await app.getState('account').signOut()).ok).toBe(true);
    app = await app.restart();
    app.services.account.requests.length = 0;
    await app.setOnline(true);
    await app.restart();
    expect(app.listRequests('unregisterDevice')).toHaveLength(1);
  });
});

describe.each(['signOut', 'signInWithProvider'])('an interruption of %s', (actionName) => {
  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'after %i writes loses no edit and shows none while signed out',
    async (writeCount) => {
      let app = await launchStores({ failures: { pushEvents: 'unreachable' } });
      await app.saveEvent({ ...HYMNS, title: 'Edited' });
      await app.saveEvent(buildEvent({ id: 'new', calendarId: 'family', title: 'Added' }));
      if (actionName !== 'signOut') await app.getState('account').signOut();
      app.services.storage.remainingWriteCount = writeCount;
      await app.getState('account')[actionName]('google');
      expect(app.listTitles()).toEqual(app.getState('session').account ? ['Added', 'Edited'] : []);

      app.services.storage.remainingWriteCount = Infinity;
      app.services.account.requests.length = 0;
      app.script.failures = {};
      app = await app.restart();
      await app.getState('account').signInWithProvider('google');
      await runWorker();
      expect(
        app
          .listRequests('pushEvents')
          .flat()
          .map(({ title }) => title)
          .sort(),
      ).toEqual(['Added', 'Edited']);
    },
  );
});

describe('account deletion', () => {
  const APPLE_SEED = { ...ACCOUNT_SEED, account: { isLinkedToApple: true } };
  const UNSAVED_SEED = {
    ...ACCOUNT_SEED,
    unsavedChanges: [
      { event: buildEvent({ title: 'Unsaved' }), calendarName: 'Choir', reason: 'notMember' },
    ],
  };

  test('sends a fresh Apple authorization code', async () => {
    const app = await launchStores({}, APPLE_SEED);
    await app.getState('account').deleteAccount({ shouldKeepCopy: false });
    expect(app.listRequests('deleteAccount')).toEqual([{ appleAuthorizationCode: 'test-code' }]);
  });

  test('changes nothing when Apple’s sheet is cancelled', async () => {
    const app = await launchStores({ results: { apple: null } }, APPLE_SEED);
    expect((await app.getState('account').deleteAccount({ shouldKeepCopy: true })).value).toBe(
      'cancelled',
    );
    expect([app.listTitles(), app.listRequests('deleteAccount')]).toEqual([['Hymns'], []]);
  });

  test('without a copy leaves nothing of the account in storage', async () => {
    const app = await launchStores({}, UNSAVED_SEED);
    await app.getState('account').deleteAccount({ shouldKeepCopy: false });
    expect(await readStorage(app)).not.toMatch(/hymns|family|mariam|unsaved/i);
  });

  test('copies each event and each Not saved entry once, also when it is repeated after a failure', async () => {
    let app = await launchStores(
      { failures: { deleteAccount: 'appleRevocationFailed' } },
      UNSAVED_SEED,
    );
    expect((await app.getState('account').deleteAccount({ shouldKeepCopy: true })).ok).toBe(false);
    app = await app.restart();
    await app.saveEvent(buildEvent({ calendarId: 'family', title: 'Later' }));
    app.script.failures = {};
    await app.getState('account').deleteAccount({ shouldKeepCopy: true });
    expect([app.listTitles(), app.getState('session').account]).toEqual([
      ['Hymns', 'Later', 'Unsaved'],
      null,
    ]);
  });

  test('can be repeated while the server refuses a registration with accountDeleted', async () => {
    const app = await launchStores({ failures: { registerCalendar: 'accountDeleted' } });
    await app.getState('sharing').uploadCalendars(['personal']);
    const result = await app.getState('account').deleteAccount({ shouldKeepCopy: true });
    expect([result.value, app.listRequests('deleteAccount').length]).toEqual(['completed', 1]);
  });

  test('is not reported as completed when the sign-in is revoked after a refusal', async () => {
    const app = await launchStores({ failures: { deleteAccount: 'appleRevocationFailed' } });
    await app.getState('account').deleteAccount({ shouldKeepCopy: false });
    app.script.failures = { readServerTime: 'unauthenticated' };
    const result = await app.getState('account').deleteAccount({ shouldKeepCopy: false });
    expect([result.reason, app.listTitles()]).toEqual(['unauthenticated', ['Hymns']]);
  });

  test('completes on a retry after a lost response and a restart', async () => {
    let app = await launchStores({ failures: { deleteAccount: 'timeout' } });
    await app.getState('account').deleteAccount({ shouldKeepCopy: true });
    app.script.failures = { readServerTime: 'unauthenticated' };
    app = await app.restart();
    expect((await app.getState('account').deleteAccount({ shouldKeepCopy: true })).value).toBe(
      'completed',
    );
    expect([app.listTitles(), app.getState('session').account]).toEqual([['Hymns'], null]);
  });
});

describe('push', () => {
  const MESSAGE = { type: 'eventAdded', calendarId: 'family', eventId: 'new' };

  test('registers the token once, after the permission is granted', async () => {
    const app = await launchStores({ results: { registerDevice: 'denied' } });
    expect(app.getState('push').status).toBe('denied');
    app.script.results = {};
    await app.getState('push').refreshRegistration();
    await app.getState('push').refreshRegistration();
    expect(app.listRequests('registerPushToken')).toEqual([
      { token: 'device-token', platform: 'ios' },
    ]);
  });

  test('a tapped message whose event was deleted resolves with eventNotFound', async () => {
    const app = await launchStores();
    app.services.account.receivePush({ data: MESSAGE, wasTapped: true });
    const { tappedMessage, openMessage } = app.getState('push');
    expect(await openMessage(tappedMessage)).toEqual({ ok: false, reason: 'eventNotFound' });
    expect(app.getState('push').tappedMessage).toBeNull();
  });
});
