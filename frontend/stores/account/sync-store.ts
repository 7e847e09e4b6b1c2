import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/domain/dates/time-zone';
import { type OutboxSummary, summarizeOutbox } from '@/domain/sync/outbox';
import type { Unsubscribe } from '@/services/system';

import { listAccountCalendars } from './calendar-writes';
import type { Replica } from './replica';
import { captureResult, type Result } from './result';
import type { SyncWorker, WorkerState } from './sync-worker';

interface SyncState extends WorkerState, OutboxSummary {
  /** By the device's clock. Null before the account's first sync. */
  lastSyncAt: Instant | null;
  /** For "Try again" and pull to refresh. Sync otherwise runs by itself. */
  syncNow: () => Promise<Result>;
  startWorker: () => Unsubscribe;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(replica: Replica, worker: SyncWorker): SyncStore {
  function readSummary(): OutboxSummary & Pick<SyncState, 'lastSyncAt'> {
    const calendars = listAccountCalendars(replica);
    return {
      ...summarizeOutbox(calendars, calendars.length > 0 ? replica.events.listRecords() : []),
      lastSyncAt: replica.getSession()?.lastSyncAt ?? null,
    };
  }

  const store = createStore<SyncState>(() => ({
    ...worker.state.getState(),
    ...readSummary(),
    syncNow: () => captureResult(worker.syncNow),
    startWorker: worker.startWorker,
  }));
  worker.state.subscribe((state) => store.setState(state));
  for (const collection of [replica.session, replica.calendars, replica.events]) {
    collection.subscribe(() => store.setState(readSummary()));
  }
  return store;
}
