import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Backup,
  BackupFileError,
  formatBackup,
  parseBackup,
} from '@/domain/backup/backup-file';
import type { Services } from '@/services/services';

import type { CoreStores } from '../core-stores';
import { createSerialQueue } from '../serial-queue';
import type { CollectionFormat } from '../storage/shard';
import { captureBackup } from './backup';
import { type ProgressListener, runStepsAsync } from './run-steps-async';

/** Android's backup rules include this directory and nothing else. */
const SNAPSHOT_PATH = 'snapshot/calendar.json';
const OWNERSHIP_ID = 'ownership';

/**
 * Permits this installation to replace the snapshot. No operating system backup includes the
 * record, so a snapshot without it comes from another installation.
 */
interface OwnershipRecord {
  id: string;
  /** More unreadable values than this suspend the permission: the snapshot may hold their data. */
  unreadableValueCount: number;
}

const OWNERSHIP_FORMAT: CollectionFormat<OwnershipRecord> = {
  name: 'snapshot',
  version: 1,
  getShardName: () => 'all',
  isRecord: (value): value is OwnershipRecord =>
    Number.isInteger((value as OwnershipRecord).unreadableValueCount),
};

interface SnapshotState {
  /** Why the existing snapshot is kept until the user restores or declines it; otherwise null. */
  offerReason: 'freshInstall' | 'unreadableData' | null;
  /** True when the last check or write failed. */
  hasFailed: boolean;
  /** Sets `offerReason` without writing. */
  checkSnapshot: () => Promise<void>;
  /** Replaces the snapshot, unless it is on offer. */
  writeSnapshot: () => Promise<void>;
  readSnapshot: (onProgress: ProgressListener) => Promise<Backup>;
  /** Ends the offer after a restore. */
  acceptSnapshot: () => Promise<void>;
  /** Ends the offer and removes the snapshot. */
  declineSnapshot: () => Promise<void>;
}

export type SnapshotStore = StoreApi<SnapshotState>;

export async function loadSnapshotStore(
  { files, clock }: Services,
  core: CoreStores,
): Promise<SnapshotStore> {
  const collection = await core.database.getState().openCollection(OWNERSHIP_FORMAT);
  const runExclusive = createSerialQueue();

  function recordOwnership(): Promise<void> {
    const { unreadableValueCount } = core.database.getState();
    const isCurrent =
      collection.findRecord(OWNERSHIP_ID)?.unreadableValueCount === unreadableValueCount;
    return collection.write(() => ({
      upserts: isCurrent ? [] : [{ id: OWNERSHIP_ID, unreadableValueCount }],
    }));
  }

  async function updateOffer(): Promise<void> {
    const ownership = collection.findRecord(OWNERSHIP_ID);
    const isOwned =
      ownership && core.database.getState().unreadableValueCount <= ownership.unreadableValueCount;
    if (isOwned || store.getState().offerReason || !(await files.documents.get(SNAPSHOT_PATH)))
      return;
    store.setState({ offerReason: ownership ? 'unreadableData' : 'freshInstall' });
  }

  async function replaceSnapshot(): Promise<void> {
    await updateOffer();
    if (store.getState().offerReason) return;
    await recordOwnership();
    const text = formatBackup(captureBackup(clock, core));
    await files.documents.put(SNAPSHOT_PATH, new TextEncoder().encode(text));
  }

  /** Operations run one at a time, so that an earlier snapshot cannot replace a later one. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    return runExclusive(operation).then(
      () => store.setState({ hasFailed: false }),
      () => store.setState({ hasFailed: true }),
    );
  }

  async function endOffer(): Promise<void> {
    await recordOwnership();
    store.setState({ offerReason: null });
    await enqueueOperation(replaceSnapshot);
  }

  const store = createStore<SnapshotState>(() => ({
    offerReason: null,
    hasFailed: false,
    checkSnapshot: () => enqueueOperation(updateOffer),
    writeSnapshot: () => enqueueOperation(replaceSnapshot),
    async readSnapshot(onProgress) {
      const bytes = await files.documents.get(SNAPSHOT_PATH);
      if (!bytes) throw new BackupFileError('damaged');
      return runStepsAsync(parseBackup(new TextDecoder().decode(bytes)), onProgress);
    },
    acceptSnapshot: endOffer,
    async declineSnapshot() {
      await files.documents.remove(SNAPSHOT_PATH);
      await endOffer();
    },
  }));
  return store;
}
