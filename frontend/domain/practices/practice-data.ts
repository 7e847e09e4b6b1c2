import { z } from 'zod';

import { FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { getDayPosition, WHOLE_BLOCK_MASK } from './day-masks';
import { getMask, updateMask } from './day-set';
import { practiceSchema } from './practice';
import type { PracticeLog } from './practice-log';

const MIN_BLOCK_INDEX = getDayPosition(FIRST_SUPPORTED_DATE).blockIndex;
const MAX_BLOCK_INDEX = getDayPosition(LAST_SUPPORTED_DATE).blockIndex;

const daySetSchema = z.object({
  firstBlockIndex: z.int().min(MIN_BLOCK_INDEX).max(MAX_BLOCK_INDEX),
  masks: z.array(z.int().min(0).max(WHOLE_BLOCK_MASK)).max(MAX_BLOCK_INDEX - MIN_BLOCK_INDEX + 1),
});

/** Everything that the planner stores, as a backup file holds it. */
export const practiceDataSchema = z.object({
  practices: z.array(practiceSchema),
  logs: z.array(
    z.object({
      id: z.string().min(1),
      doneDays: daySetSchema.optional(),
      untickedDays: daySetSchema.optional(),
    }),
  ),
});

export type PracticeData = z.infer<typeof practiceDataSchema>;

/** Adds the ticks of `backupLog` to `log`, except on dates that were unticked in `log`. */
export function mergeLogs(log: PracticeLog, backupLog: PracticeLog): PracticeLog {
  if (!backupLog.doneDays) return log;
  const { firstBlockIndex, masks } = backupLog.doneDays;
  const doneDays = masks.reduce((mergedDays, backupMask, offset) => {
    const blockIndex = firstBlockIndex + offset;
    const addedDays = backupMask & ~getMask(log.untickedDays, blockIndex);
    return updateMask(mergedDays, blockIndex, (mask) => mask | addedDays);
  }, log.doneDays);
  return { ...log, doneDays };
}
