import { groupItems } from '@/domain/group-items';
import type { KeyValueStorage } from '@/services/storage';

import { createSerialQueue } from '../serial-queue';
import { createChunkedStorage } from './chunked-storage';
import {
  type CollectionFormat,
  readShard,
  type Shard,
  type StoredRecord,
  SUCCESSOR_SUFFIX,
  writeShard,
} from './shard';

interface RecordChanges<T> {
  upserts?: readonly T[];
  removedIds?: readonly string[];
}

/** Records held in memory and in storage. Memory changes only after storage has. */
export interface Collection<T> {
  listRecords(): T[];
  findRecord(id: string): T | undefined;
  /**
   * Writes run one at a time, and `getChanges` runs when its turn comes, so it sees every earlier
   * write. Upserts are stored in order and before removals, so that an interruption loses nothing.
   */
  write(getChanges: () => RecordChanges<T>): Promise<void>;
  /** `listener` runs after each write, including one that failed part of the way. */
  subscribe(listener: () => void): void;
}

export async function loadCollection<T extends StoredRecord>(
  deviceStorage: KeyValueStorage,
  format: CollectionFormat<T>,
  onUnreadable: () => void,
): Promise<Collection<T>> {
  const keyPrefix = `nofri/${format.name}/`;
  const getBaseKey = (id: string): string => keyPrefix + format.getShardName(id);
  const shards = new Map<string, Shard<T>>();
  const listeners: (() => void)[] = [];
  const runSerially = createSerialQueue();

  const allKeys = await deviceStorage.getAllKeys();
  const storage = createChunkedStorage(deviceStorage, allKeys);
  const storedKeys = allKeys.filter((key) => key.startsWith(keyPrefix)).sort();
  await Promise.all(
    [...groupItems(storedKeys, (key) => key.split(SUCCESSOR_SUFFIX)[0])].map(
      async ([baseKey, keys]) =>
        shards.set(baseKey, await readShard(storage, format, keys, onUnreadable)),
    ),
  );

  async function updateShard(
    baseKey: string,
    update: (records: Map<string, T>) => void,
  ): Promise<void> {
    const shard = shards.get(baseKey) ?? { records: new Map(), key: baseKey, mergedKeys: [] };
    const records = new Map(shard.records);
    update(records);
    await writeShard(storage, format.version, { ...shard, records });
    shards.set(baseKey, { records, key: shard.key, mergedKeys: [] });
  }

  async function applyChanges({ upserts = [], removedIds = [] }: RecordChanges<T>): Promise<void> {
    if (upserts.length + removedIds.length === 0) return;
    try {
      for (const [baseKey, group] of groupItems(upserts, ({ id }) => getBaseKey(id))) {
        await updateShard(baseKey, (records) =>
          group.forEach((record) => records.set(record.id, record)),
        );
      }
      for (const [baseKey, ids] of groupItems(removedIds, getBaseKey)) {
        await updateShard(baseKey, (records) => ids.forEach((id) => records.delete(id)));
      }
    } finally {
      listeners.forEach((listener) => listener());
    }
  }

  return {
    listRecords: () => [...shards.values()].flatMap(({ records }) => [...records.values()]),
    findRecord: (id) => shards.get(getBaseKey(id))?.records.get(id),
    write: (getChanges) => runSerially(() => applyChanges(getChanges())),
    subscribe: (listener) => listeners.push(listener),
  };
}
