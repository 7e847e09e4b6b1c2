import type { IsoDate } from '../dates/iso-date';
import { memoizeByIdentity } from '../events/memoize-by-identity';
import {
  buildPrefixMask,
  buildWeekdayMask,
  type DayMask,
  getDayPosition,
  hasDay,
} from './day-masks';
import type { Practice } from './practice';

/** Every date on which one practice was done. */
export interface PracticeLog {
  /** The id of the practice. */
  id: string;
  /** Keyed by block index. */
  doneMasks: Record<string, DayMask>;
  /** The dates that were ever unticked, which restoring a backup must not tick again. */
  untickedMasks: Record<string, DayMask>;
}

/** Keyed by practice id. A practice that was never ticked has no entry. */
export type PracticeLogs = ReadonlyMap<string, PracticeLog>;

export interface ChecklistItem {
  practice: Practice;
  isDone: boolean;
}

export function getDoneMask(log: PracticeLog | undefined, blockIndex: number): DayMask {
  return log?.doneMasks[blockIndex] ?? 0;
}

export function isDoneOn(log: PracticeLog | undefined, date: IsoDate): boolean {
  const { blockIndex, bitIndex } = getDayPosition(date);
  return hasDay(getDoneMask(log, blockIndex), bitIndex);
}

export function createEmptyLog(practiceId: string): PracticeLog {
  return { id: practiceId, doneMasks: {}, untickedMasks: {} };
}

export function setDoneOn(log: PracticeLog, date: IsoDate, isDone: boolean): PracticeLog {
  const { blockIndex, bitIndex } = getDayPosition(date);
  const doneMasks = { ...log.doneMasks };
  const untickedMasks = { ...log.untickedMasks };
  if (isDone) {
    doneMasks[blockIndex] |= 1 << bitIndex;
  } else {
    doneMasks[blockIndex] &= ~(1 << bitIndex);
    untickedMasks[blockIndex] |= 1 << bitIndex;
  }
  return { id: log.id, doneMasks, untickedMasks };
}

const listPeriodMasks = memoizeByIdentity(({ periods }: Practice) =>
  periods.map(({ startDate, days }) => ({
    start: getDayPosition(startDate),
    weekdayMask: buildWeekdayMask(days),
  })),
);

export function getScheduledMask(practice: Practice, blockIndex: number): DayMask {
  let mask = 0;
  for (const { start, weekdayMask } of listPeriodMasks(practice)) {
    if (start.blockIndex > blockIndex) break;
    const earlierDays = start.blockIndex === blockIndex ? buildPrefixMask(start.bitIndex) : 0;
    mask = (mask & earlierDays) | (weekdayMask & ~earlierDays);
  }
  return mask;
}

/** The practices that were scheduled on `date`, by the schedule in force on that date. */
export function buildChecklist(
  practices: readonly Practice[],
  logs: PracticeLogs,
  date: IsoDate,
): ChecklistItem[] {
  const { blockIndex, bitIndex } = getDayPosition(date);
  return practices
    .filter((practice) => hasDay(getScheduledMask(practice, blockIndex), bitIndex))
    .map((practice) => ({
      practice,
      isDone: hasDay(getDoneMask(logs.get(practice.id), blockIndex), bitIndex),
    }));
}

export function countDoneItems(checklist: readonly ChecklistItem[]): number {
  return checklist.filter(({ isDone }) => isDone).length;
}
