import { z } from 'zod';

import { practiceSchema } from './practice';
import type { PracticeLog } from './practice-log';

const masksSchema = z.record(z.string().regex(/^\d+$/), z.int32().nonnegative());

/** Everything that the planner stores, as a backup file holds it. */
export const practiceDataSchema = z.object({
  practices: z.array(practiceSchema),
  logs: z.array(
    z.object({ id: z.string().min(1), doneMasks: masksSchema, untickedMasks: masksSchema }),
  ),
});

export type PracticeData = z.infer<typeof practiceDataSchema>;

/** Adds the ticks of `backupLog` to `log`, except on dates that were unticked in `log`. */
export function mergeLogs(log: PracticeLog, backupLog: PracticeLog): PracticeLog {
  const doneMasks = { ...log.doneMasks };
  for (const [blockIndex, backupMask] of Object.entries(backupLog.doneMasks)) {
    doneMasks[blockIndex] |= backupMask & ~(log.untickedMasks[blockIndex] ?? 0);
  }
  return { ...log, doneMasks };
}
