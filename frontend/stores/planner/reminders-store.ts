import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, NotificationService } from '@/services/notifications';

import type { DatabaseStore } from '../storage/database-store';
import type { CollectionFormat, StoredRecord } from '../storage/shard';

interface RemindersState {
  permission: NotificationPermission;
  hasSchedulingFailed: boolean;
  /** The scheduler runs whenever this increases. */
  retryCount: number;
  refreshPermission: () => Promise<void>;
  /** Shows the system prompt if it is still available. A failure sets `hasSchedulingFailed`. */
  requestPermission: () => Promise<void>;
  retryScheduling: () => void;
}

export type RemindersStore = StoreApi<RemindersState>;

/** This record exists once the user has declined the system prompt. */
const DECLINED_RECORD_ID = 'declined';

const PERMISSION_FORMAT: CollectionFormat<StoredRecord> = {
  name: 'notification-permission',
  version: 1,
  getShardName: () => 'all',
  isRecord: (value): value is StoredRecord => (value as StoredRecord).id === DECLINED_RECORD_ID,
};

export async function loadRemindersStore(
  notifications: NotificationService,
  database: DatabaseStore,
): Promise<RemindersStore> {
  const collection = await database.getState().openCollection(PERMISSION_FORMAT);
  // Android reports the same state after one refusal as before its first prompt.
  let hasDeclined = collection.findRecord(DECLINED_RECORD_ID) !== undefined;
  let pendingRequest: Promise<void> | undefined;

  return createStore<RemindersState>((set) => {
    function setPermission(permission: NotificationPermission): void {
      set({ permission: hasDeclined && permission === 'undetermined' ? 'denied' : permission });
    }

    async function showPrompt(): Promise<void> {
      const permission = await notifications.requestPermission();
      hasDeclined = permission !== 'granted';
      setPermission(permission);
      if (hasDeclined) await collection.write(() => ({ upserts: [{ id: DECLINED_RECORD_ID }] }));
    }

    return {
      permission: 'undetermined',
      hasSchedulingFailed: false,
      retryCount: 0,
      refreshPermission: async () => setPermission(await notifications.getPermission()),
      requestPermission() {
        pendingRequest ??= showPrompt()
          .catch(() => set({ hasSchedulingFailed: true }))
          .finally(() => {
            pendingRequest = undefined;
          });
        return pendingRequest;
      },
      retryScheduling: () =>
        set(({ retryCount }) => ({ retryCount: retryCount + 1, hasSchedulingFailed: false })),
    };
  });
}
