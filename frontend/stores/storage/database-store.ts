import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

import { type Collection, loadCollection } from './collection';
import type { CollectionFormat, StoredRecord } from './shard';

interface DatabaseState {
  /** Values that were damaged, written by a newer version, or refused by the storage. */
  unreadableValueCount: number;
  openCollection: <T extends StoredRecord>(format: CollectionFormat<T>) => Promise<Collection<T>>;
}

export type DatabaseStore = StoreApi<DatabaseState>;

export function createDatabaseStore(storage: KeyValueStorage): DatabaseStore {
  return createStore<DatabaseState>((set) => ({
    unreadableValueCount: 0,
    openCollection: (format) =>
      loadCollection(storage, format, () =>
        set((state) => ({ unreadableValueCount: state.unreadableValueCount + 1 })),
      ),
  }));
}
