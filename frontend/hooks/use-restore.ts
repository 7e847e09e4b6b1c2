import { useState } from 'react';

import { useStores } from '@/context/runtime';
import type { Backup } from '@/domain/backup/backup-file';
import type { RestorePlan } from '@/domain/backup/restore-plan';
import { restoreCalendarData } from '@/stores/transfer/backup';
import type { ProgressListener } from '@/stores/transfer/run-steps-async';

import { useWriteProgress } from './use-write-progress';

interface Restore {
  startRestore: () => void;
  /** Null unless the restore is running. */
  fraction: number | null;
  hasFailed: boolean;
  completedPlan: RestorePlan | null;
}

export function useRestore(backup: Backup, isSnapshot: boolean): Restore {
  const stores = useStores();
  const { fraction, runWrite } = useWriteProgress();
  const [hasFailed, setHasFailed] = useState(false);
  const [completedPlan, setCompletedPlan] = useState<RestorePlan | null>(null);

  async function restoreBackup(onProgress: ProgressListener): Promise<void> {
    const plan = await restoreCalendarData(stores, backup, onProgress);
    if (backup.practiceData) await stores.practices.getState().mergeData(backup.practiceData);
    if (isSnapshot) await stores.snapshot.getState().acceptSnapshot();
    setCompletedPlan(plan);
  }

  return {
    startRestore: () => void runWrite(restoreBackup).catch(() => setHasFailed(true)),
    fraction,
    hasFailed,
    completedPlan,
  };
}
