import type { KeyValueStorage } from '@/services/storage';

export interface StoredRecord {
  id: string;
}

export interface CollectionFormat<T extends StoredRecord> {
  name: string;
  version: number;
  /** A write replaces a whole shard, so a collection that grows needs many shards. */
  getShardName: (id: string) => string;
  isRecord: (value: unknown) => value is T;
}

/** The records of one storage value. */
export interface Shard<T> {
  records: Map<string, T>;
  /** Receives the next write. It is never a key whose value could not be read. */
  key: string;
  /** Earlier keys whose records were merged into `records`; the next write removes them. */
  mergedKeys: string[];
}

/** Appended to the key of an unreadable value, which then stays untouched. */
export const SUCCESSOR_SUFFIX = '~';

async function readRecords<T extends StoredRecord>(
  storage: KeyValueStorage,
  format: CollectionFormat<T>,
  key: string,
): Promise<T[] | null> {
  try {
    const { version, records } = JSON.parse((await storage.getItem(key)) ?? '');
    return version === format.version && records.every(format.isRecord) ? records : null;
  } catch {
    return null;
  }
}

/** `keys` are a shard's key and its successors, oldest first. */
export async function readShard<T extends StoredRecord>(
  storage: KeyValueStorage,
  format: CollectionFormat<T>,
  keys: string[],
  onUnreadable: () => void,
): Promise<Shard<T>> {
  const records = new Map<string, T>();
  const readableKeys: string[] = [];
  for (const key of keys) {
    const storedRecords = await readRecords(storage, format, key);
    if (storedRecords) {
      for (const record of storedRecords) records.set(record.id, record);
      readableKeys.push(key);
    } else {
      onUnreadable();
    }
  }
  const lastKey = keys[keys.length - 1];
  return {
    records,
    key: readableKeys.includes(lastKey) ? lastKey : lastKey + SUCCESSOR_SUFFIX,
    mergedKeys: readableKeys.filter((key) => key !== lastKey),
  };
}

export async function writeShard<T>(
  storage: KeyValueStorage,
  version: number,
  { records, key, mergedKeys }: Shard<T>,
): Promise<void> {
  const value = JSON.stringify({ version, records: [...records.values()] });
  await storage.setItem(key, value);
  await Promise.all(mergedKeys.map((mergedKey) => storage.removeItem(mergedKey)));
}
