import { loadAccountStores } from '@/stores/account/account-stores';
import { startSync } from '@/stores/account/start-sync';
import { loadCoreStores } from '@/stores/core-stores';

import { createFakeAccountServices } from '../fakes/account';
import { createFakeCoreServices } from '../fakes/services';
import { buildMembership } from '../sample-data/account';
import { buildCalendar, buildEvent } from '../sample-data/builders';
import { seedStorage } from '../sample-data/seed-storage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Mariam is signed in. She owns "family", with her weekly event "hymns", and is a member of "school". */
export const ACCOUNT_SEED = {
  account: {},
  calendars: [
    buildCalendar(),
    buildCalendar({ id: 'family', name: 'Family', ...buildMembership('Mariam', 'Bishoy') }),
    buildCalendar({ id: 'school', name: 'School', ...buildMembership('Bishoy', 'Mariam') }),
  ],
  events: [
    buildEvent({
      id: 'hymns',
      calendarId: 'family',
      title: 'Hymns',
      rrule: 'FREQ=WEEKLY;BYDAY=WE',
    }),
  ],
};

/** Runs the sync worker until it waits for nothing but time. */
export function runWorker(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

async function startStores(services) {
  const core = await loadCoreStores(services);
  const stores = { ...core, ...(await loadAccountStores(services, core)) };
  const stopSync = startSync(services, stores);
  await runWorker();
  return {
    services,
    stores,
    script: services.account.script,
    getState: (storeName) => stores[storeName].getState(),
    listTitles: () =>
      stores.events
        .getState()
        .events.map(({ title }) => title)
        .sort(),
    /** The input of each request with that name, oldest first. */
    listRequests: (requestName) =>
      services.account.requests
        .filter(({ name }) => name === requestName)
        .map(({ input }) => input),
    async saveEvent(event, options = undefined) {
      await stores.events.getState().applyChanges({ upserts: [event], removedIds: [] }, options);
      await runWorker();
    },
    async setOnline(isOnline) {
      services.account.setOnline(isOnline);
      await runWorker();
    },
    /** Replaces requests of the stub's remote account, and reconnects. */
    async replaceRequests(getReplacements) {
      const backend = await services.account.loadBackend();
      const remote = backend.openAccount('mariam');
      backend.openAccount = () => ({ ...remote, ...getReplacements(remote) });
      await stores.sync.getState().syncNow();
    },
    restart() {
      stopSync();
      return startStores(services);
    },
  };
}

/** Starts the core and account stores, without any screen, on the scripted stub. */
export async function launchStores(script = {}, seed = ACCOUNT_SEED) {
  const services = { ...createFakeCoreServices(), account: createFakeAccountServices(script) };
  await seedStorage(services.storage, seed);
  return startStores(services);
}
