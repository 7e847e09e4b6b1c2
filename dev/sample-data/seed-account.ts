import type { KeyValueStorage } from '@/services/storage';

export type AccountSeed = object;

export async function seedAccount(_storage: KeyValueStorage, _seed: AccountSeed): Promise<void> {}
