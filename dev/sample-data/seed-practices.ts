import type { KeyValueStorage } from '@/services/storage';

export type PracticeSeed = object;

export async function seedPractices(
  _storage: KeyValueStorage,
  _seed: PracticeSeed,
): Promise<void> {}
