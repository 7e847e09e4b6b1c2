import type { Services } from '@/services/services';

import type { CoreStores } from '../core-stores';
import { type AccountStore, createAccountStore } from './account-store';
import { createPushStore, PUSH_TOKEN_FORMAT, type PushStore } from './push-store';
import { SUSPENDED_RECORDS_FORMAT, suspendSignedOutAccounts } from './session-writes';
import { createSharingStore, type SharingStore } from './sharing-store';
import { createContextOpener } from './sync-context';
import { createSyncStore, type SyncStore } from './sync-store';
import { createSyncWorker } from './sync-worker';
import { createUnsavedStore, type UnsavedStore } from './unsaved-store';

export interface AccountStores {
  account: AccountStore;
  sync: SyncStore;
  sharing: SharingStore;
  unsaved: UnsavedStore;
  push: PushStore;
}

export type SyncServices = Pick<Services, 'account'>;

export async function loadAccountStores(
  { account: services }: SyncServices,
  { database, device, events, replica: replicaStore }: CoreStores,
): Promise<AccountStores> {
  const replica = replicaStore.getState();
  const { openCollection } = database.getState();
  const [suspended, tokens] = await Promise.all([
    openCollection(SUSPENDED_RECORDS_FORMAT),
    openCollection(PUSH_TOKEN_FORMAT),
  ]);

  async function repairReplica(): Promise<void> {
    await suspendSignedOutAccounts(replica, suspended);
    // A full pull brings back synced events whose storage value could not be read.
    if (database.getState().unreadableValueCount > 0) {
      await replica.updateSession(() => ({ cursors: {} }));
    }
  }
  // A full storage must not prevent the launch, and the next launch repeats the repair.
  await Promise.allSettled([replica.runExclusive(repairReplica)]);

  const { subscribeToConnectivity } = services;
  const openContext = createContextOpener(services, replica);
  const worker = createSyncWorker({ replica, device, openContext, subscribeToConnectivity });
  const push = createPushStore({ services, replica, events, tokens, openContext });
  return {
    account: createAccountStore({ services, replica, suspended, worker, push, openContext }),
    sync: createSyncStore(replica, worker),
    sharing: createSharingStore(replica, worker, openContext),
    unsaved: createUnsavedStore(replica),
    push,
  };
}
