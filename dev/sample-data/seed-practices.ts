import type { Practice } from '@/domain/practices/practice';
import type { PracticeLog } from '@/domain/practices/practice-log';
import type { KeyValueStorage } from '@/services/storage';
import { PRACTICE_LOGS_FORMAT, PRACTICES_FORMAT } from '@/stores/planner/practices-store';

import { seedCollection } from './seed-collection';

export interface PracticeSeed {
  practices?: Practice[];
  practiceLogs?: PracticeLog[];
}

export async function seedPractices(storage: KeyValueStorage, seed: PracticeSeed): Promise<void> {
  await seedCollection(storage, PRACTICES_FORMAT, seed.practices);
  await seedCollection(storage, PRACTICE_LOGS_FORMAT, seed.practiceLogs);
}
