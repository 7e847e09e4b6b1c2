import type { KeyValueStorage } from '@/services/storage';

/** Android's AsyncStorage writes a larger value but cannot read it back. */
const MAX_READABLE_LENGTH = 2_000_000;

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && value.length > MAX_READABLE_LENGTH)
        throw new Error(`The value of ${key} exceeds the CursorWindow size.`);
      return value;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export interface FakeStorage extends KeyValueStorage {
  /** The number of writes that succeed before every later one fails. */
  remainingWriteCount: number;
  shouldFailReads: boolean;
  writtenKeys: string[];
}

/** Records the writes to `backingStorage`, and fails on demand. */
export function createFakeStorage(
  backingStorage: KeyValueStorage = createMemoryStorage(),
): FakeStorage {
  const storage: FakeStorage = {
    remainingWriteCount: Infinity,
    shouldFailReads: false,
    writtenKeys: [],
    async getAllKeys() {
      if (storage.shouldFailReads) throw new Error('The storage is unavailable.');
      return backingStorage.getAllKeys();
    },
    getItem: (key) => backingStorage.getItem(key),
    removeItem: (key) => backingStorage.removeItem(key),
    async setItem(key, value) {
      if (storage.remainingWriteCount <= 0)
        throw new Error(`The storage is full; cannot write ${key}.`);
      storage.remainingWriteCount -= 1;
      storage.writtenKeys.push(key);
      await backingStorage.setItem(key, value);
    },
  };
  return storage;
}
