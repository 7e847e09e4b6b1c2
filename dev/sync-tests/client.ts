import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import type { AccountServices } from '@/services/account';
import { AccountError } from '@/services/account-error';
import type { RemoteAccount } from '@/services/backend';
import { type AccountStores, loadAccountStores } from '@/stores/account/account-stores';
import type { Result } from '@/stores/account/result';
import { startSync } from '@/stores/account/start-sync';
import { type CoreStores, loadCoreStores } from '@/stores/core-stores';

import { createEmulatorBackend, EMULATOR_OPTIONS } from '../emulator-backend';
import { LOOPBACK_HOST } from '../emulators';
import { createEmitter } from '../fakes/emitter';
import { createReplayedPush } from '../fakes/replayed-push';
import { createFakeCoreServices } from '../fakes/services';
import { createFakeStorage } from '../fakes/storage';
import { createTestCredential } from '../fakes/test-logins';

interface Network {
  isOnline: boolean;
  /** The next push commits, and then the client goes offline instead of receiving the response. */
  shouldLoseAcknowledgement: boolean;
  /** The events that pulls and listeners have received. */
  readEventIds: Set<string>;
  setOnline: (isOnline: boolean) => void;
}

/** One phone: the app's real stores, sync worker and Firebase adapter, on the emulators. */
export interface Client {
  app: FirebaseApp;
  network: Network;
  push: ReturnType<typeof createReplayedPush>;
  providers: AccountServices['providers'];
  stores: CoreStores & AccountStores;
  /** Sets the device clock to real time plus `milliseconds`. */
  setClockError: (milliseconds: number) => void;
  /** The same `login` always signs in the same account. Resolves with its uid. */
  signIn: (login: string, displayName?: string) => Promise<string>;
  /** Ends the app without letting it finish a write, and launches it on the same storage. */
  restart: () => Promise<void>;
  close: () => Promise<void>;
}

export async function unwrapResult<Value>(action: Promise<Result<Value>>): Promise<Value> {
  const result = await action;
  if (!result.ok) throw new AccountError(result.reason);
  return result.value;
}

function interceptRequests(remote: RemoteAccount, network: Network): RemoteAccount {
  const observedRemote: RemoteAccount = {
    ...remote,
    pullEvents: (calendarId, cursor, onPage) =>
      remote.pullEvents(calendarId, cursor, (documents, lastSyncedAt) => {
        documents.forEach(({ id }) => network.readEventIds.add(id));
        return onPage(documents, lastSyncedAt);
      }),
    subscribeToEvents: (calendarId, cursor, { onValue, onError }) =>
      remote.subscribeToEvents(calendarId, cursor, {
        onError,
        onValue(update) {
          update.documents.forEach(({ id }) => network.readEventIds.add(id));
          onValue(update);
        },
      }),
    async pushEvents(...parameters) {
      const documents = await remote.pushEvents(...parameters);
      if (!network.shouldLoseAcknowledgement) return documents;
      network.shouldLoseAcknowledgement = false;
      network.setOnline(false);
      throw new AccountError('timeout');
    },
  };
  return new Proxy(observedRemote, {
    get: (target, name: keyof RemoteAccount) =>
      network.isOnline || name.startsWith('subscribe')
        ? target[name]
        : () => Promise.reject(new AccountError('unreachable')),
  });
}

export async function createClient(): Promise<Client> {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const backend = createEmulatorBackend(initializeAuth(app), LOOPBACK_HOST);
  const coreServices = createFakeCoreServices({ now: new Date().toISOString() });
  const connectivity = createEmitter<boolean>();
  const network: Network = {
    isOnline: true,
    shouldLoseAcknowledgement: false,
    readEventIds: new Set(),
    setOnline(isOnline) {
      network.isOnline = isOnline;
      connectivity.emit(isOnline);
    },
  };
  const push = createReplayedPush({ host: LOOPBACK_HOST, createToken: randomUUID });
  push.isDenied = true;
  const account: AccountServices = {
    loadBackend: async () => ({
      ...backend,
      openAccount: (uid) => interceptRequests(backend.openAccount(uid), network),
    }),
    providers: {},
    push,
    subscribeToConnectivity(listener) {
      listener(network.isOnline);
      return connectivity.subscribe(listener);
    },
  };
  let stopApp: () => void;

  async function launchApp(): Promise<Client['stores']> {
    const storage = createFakeStorage(coreServices.storage);
    const core = await loadCoreStores({ ...coreServices, storage });
    const stores = { ...core, ...(await loadAccountStores({ account }, core)) };
    const stopSync = startSync({ account }, stores);
    stopApp = () => {
      storage.remainingWriteCount = 0;
      stopSync();
    };
    return stores;
  }

  const client: Client = {
    app,
    network,
    push,
    providers: account.providers,
    stores: await launchApp(),
    setClockError: (milliseconds) =>
      coreServices.clock.setNow(new Date(Date.now() + milliseconds).toISOString()),
    async signIn(login, displayName) {
      const { signInWithProvider, updateDisplayName } = client.stores.account.getState();
      account.providers.google = async () => createTestCredential('google', login);
      await unwrapResult(signInWithProvider('google'));
      if (displayName) await unwrapResult(updateDisplayName(displayName));
      return client.stores.session.getState().account!.uid;
    },
    async restart() {
      stopApp();
      client.stores = await launchApp();
    },
    async close() {
      stopApp();
      network.isOnline = false;
      // This waits for a running cycle, which would otherwise use the deleted app.
      await client.stores.sync.getState().syncNow();
      await deleteApp(app);
    },
  };
  return client;
}
