import type { KeyValueStorage } from '@/services/storage';
import { createDatabaseStore } from '@/stores/storage/database-store';
import type { CollectionFormat, StoredRecord } from '@/stores/storage/shard';

export async function seedCollection<T extends StoredRecord>(
  storage: KeyValueStorage,
  format: CollectionFormat<T>,
  records: T[] | undefined,
): Promise<void> {
  if (!records) return;
  const collection = await createDatabaseStore(storage).getState().openCollection(format);
  await collection.write(() => ({ upserts: records }));
}
