import { displayNameSchema } from '@nofri/contracts/calendar';
import { userDocumentSchema } from '@nofri/contracts/documents';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountServices, ProviderName } from '@/services/account';
import { AccountError, hasFailureReason } from '@/services/account-error';
import type { Credential } from '@/services/backend';

import { createSerialQueue } from '../serial-queue';
import { PullError } from './connection';
import { copyAccountToDevice } from './local-copy';
import type { PushStore } from './push-store';
import type { Replica } from './replica';
import { captureResult, type Result } from './result';
import { endSession, eraseAccount, startSession, type SuspendedRecords } from './session-writes';
import { type ContextOpener, requireBackend, type SyncContext } from './sync-context';
import type { SyncWorker } from './sync-worker';

/** `cancelled`: the user closed Apple's or Google's sheet, and nothing changed. */
type Outcome = 'completed' | 'cancelled';

/** The signed-in user is the session store's `account`. */
interface AccountState {
  /** False in a build without Firebase configuration. */
  isAvailable: boolean;
  providerNames: readonly ProviderName[];
  /** Also for a resend, which voids the previous code. */
  requestEmailCode: (email: string) => Promise<Result>;
  /** Afterwards, ask for a display name if `account.displayName` is null. */
  signInWithEmailCode: (email: string, code: string) => Promise<Result>;
  signInWithProvider: (name: ProviderName) => Promise<Result<Outcome>>;
  updateDisplayName: (displayName: string) => Promise<Result>;
  /**
   * Works offline. Pending changes (the sync store's `pendingCount`) are kept, hidden, until the
   * same account signs in again.
   */
  signOut: () => Promise<Result>;
  /** Syncs, makes the local copy if asked, then deletes. An Apple account first shows Apple's sheet. */
  deleteAccount: (options: { shouldKeepCopy: boolean }) => Promise<Result<Outcome>>;
}

export type AccountStore = StoreApi<AccountState>;

interface AccountInputs {
  services: AccountServices;
  replica: Replica;
  suspended: SuspendedRecords;
  worker: SyncWorker;
  push: PushStore;
  openContext: ContextOpener;
}

const PROVIDER_NAMES: readonly ProviderName[] = ['apple', 'google'];

async function requestCredential(
  { providers }: AccountServices,
  name: ProviderName,
): Promise<Credential | null> {
  if (!providers[name]) throw new AccountError('unavailable');
  return providers[name]().catch((error) =>
    Promise.reject(new AccountError('providerFailed', error)),
  );
}

/** `isDeletionUnconfirmed` is stored first, because the app may end before the response arrives. */
async function requestDeletion(
  { replica, remote, runExclusive }: SyncContext,
  appleAuthorizationCode: string | null,
): Promise<void> {
  const wasUnconfirmed = replica.getSession()?.isDeletionUnconfirmed ?? false;
  const setUnconfirmed = (isDeletionUnconfirmed: boolean): Promise<void> =>
    runExclusive(() => replica.updateSession(() => ({ isDeletionUnconfirmed })));
  await setUnconfirmed(true);
  try {
    await remote.callFunction('deleteAccount', { appleAuthorizationCode });
  } catch (error) {
    if (!hasFailureReason(error, 'timeout', 'unreachable')) await setUnconfirmed(wasUnconfirmed);
    throw error;
  }
}

export function createAccountStore(inputs: AccountInputs): AccountStore {
  const { services, replica, suspended, worker, push, openContext } = inputs;
  // A sign-in waits for the previous sign-out, whose last step would otherwise end it.
  const runSerially = createSerialQueue();
  /** A code works once, so its token is kept for a retry of the steps that follow. */
  let verification: { email: string; code: string; customToken: string } | undefined;

  function signIn(credential: Credential): Promise<void> {
    return runSerially(async () => {
      const backend = await requireBackend(services);
      const user = await backend.signIn(credential);
      const profile = await backend.openAccount(user.uid).readProfile();
      const account = { ...user, ...(profile ?? userDocumentSchema.parse({})) };
      await replica.runExclusive(() => startSession(replica, suspended, account));
      verification = undefined;
    });
  }

  function signOut(removeRecords: typeof endSession): Promise<void> {
    return runSerially(async () => {
      await replica.runExclusive(() => removeRecords(replica, suspended));
      await push.getState().refreshRegistration();
      if (services.loadBackend) await (await requireBackend(services)).signOut();
    });
  }

  async function deleteServerAccount(
    shouldKeepCopy: boolean,
    credential: Credential | undefined,
  ): Promise<void> {
    // The sync delivers the user's pending edits to shared calendars, and completes the copy.
    await worker.syncNow().catch((error) => {
      // After an interrupted deletion, the server refuses registrations until it is repeated.
      if (hasFailureReason(error, 'accountDeleted')) return;
      if (shouldKeepCopy || !(error instanceof PullError)) throw error;
    });
    const context = await openContext();
    if (shouldKeepCopy) await context.runExclusive(() => copyAccountToDevice(replica));
    const appleAuthorizationCode =
      credential?.type === 'apple' ? credential.authorizationCode : null;
    // The worker is held back, so that it does not report the disappearing calendars.
    await worker.runBetweenCycles(async () => {
      await requestDeletion(context, appleAuthorizationCode);
      await signOut(eraseAccount);
    });
  }

  async function deleteAccount(shouldKeepCopy: boolean): Promise<Outcome> {
    const needsApple = replica.getSession()?.account.isLinkedToApple && services.providers.apple;
    const credential = needsApple ? await requestCredential(services, 'apple') : undefined;
    if (credential === null) return 'cancelled';
    try {
      await deleteServerAccount(shouldKeepCopy, credential);
    } catch (error) {
      const isUnconfirmed = replica.getSession()?.isDeletionUnconfirmed;
      if (!isUnconfirmed || !hasFailureReason(error, 'unauthenticated')) throw error;
      if (shouldKeepCopy) await replica.runExclusive(() => copyAccountToDevice(replica));
      await signOut(eraseAccount);
    }
    return 'completed';
  }

  return createStore<AccountState>(() => ({
    isAvailable: services.loadBackend !== null,
    providerNames: PROVIDER_NAMES.filter((name) => services.providers[name]),
    requestEmailCode: (email) =>
      captureResult(async () => {
        await (await requireBackend(services)).callFunction('requestEmailCode', { email });
      }),
    signInWithEmailCode: (email, code) =>
      captureResult(async () => {
        if (verification?.email !== email || verification.code !== code) {
          const backend = await requireBackend(services);
          const { customToken } = await backend.callFunction('verifyEmailCode', { email, code });
          verification = { email, code, customToken };
        }
        await signIn({ type: 'email', customToken: verification.customToken });
      }),
    signInWithProvider: (name) =>
      captureResult(async () => {
        const credential = await requestCredential(services, name);
        if (!credential) return 'cancelled';
        await signIn(credential);
        return 'completed';
      }),
    updateDisplayName: (name) =>
      captureResult(async () => {
        const { data: displayName } = displayNameSchema.safeParse(name);
        if (!displayName) throw new AccountError('invalidRequest');
        const { remote, updateAccount } = await openContext();
        await remote.callFunction('updateDisplayName', { displayName });
        await updateAccount(() => ({ displayName }));
      }),
    signOut: () => captureResult(() => signOut(endSession)),
    deleteAccount: ({ shouldKeepCopy }) => captureResult(() => deleteAccount(shouldKeepCopy)),
  }));
}
