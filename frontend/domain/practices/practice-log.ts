import type { IsoDate } from '../dates/iso-date';
import { memoizeByIdentity } from '../memoize';
import {
  buildPrefixMask,
  buildWeekdayMask,
  type DayMask,
  getDayPosition,
  hasDay,
  WHOLE_BLOCK_MASK,
} from './day-masks';
import { type DaySet, getMask, updateMask } from './day-set';
import type { Practice } from './practice';

/** Every date on which one practice was done. */
export interface PracticeLog {
  /** The id of the practice. */
  id: string;
  doneDays?: DaySet;
  /** The dates that were ever unticked, which restoring a backup must not tick again. */
  untickedDays?: DaySet;
}

/** Keyed by practice id. A practice that was never ticked has no entry. */
export type PracticeLogs = ReadonlyMap<string, PracticeLog>;

export interface ChecklistItem {
  practice: Practice;
  isDone: boolean;
}

export function isDoneOn(log: PracticeLog | undefined, date: IsoDate): boolean {
  const { blockIndex, bitIndex } = getDayPosition(date);
  return hasDay(getMask(log?.doneDays, blockIndex), bitIndex);
}

export function setDoneOn(log: PracticeLog, date: IsoDate, isDone: boolean): PracticeLog {
  const { blockIndex, bitIndex } = getDayPosition(date);
  const addDay = (mask: DayMask): DayMask => mask | (1 << bitIndex);
  const removeDay = (mask: DayMask): DayMask => mask & ~(1 << bitIndex);
  return {
    id: log.id,
    doneDays: updateMask(log.doneDays, blockIndex, isDone ? addDay : removeDay),
    untickedDays: isDone ? log.untickedDays : updateMask(log.untickedDays, blockIndex, addDay),
  };
}

/** Returns a function that gives the days of a block on which the practice was scheduled. */
export const getScheduleReader = memoizeByIdentity(({ periods }: Practice) => {
  const newestFirst = periods
    .map(({ startDate, days }) => ({
      ...getDayPosition(startDate),
      weekdayMask: buildWeekdayMask(days),
    }))
    .reverse();

  return (blockIndex: number): DayMask => {
    let scheduledDays = 0;
    let earlierDays = WHOLE_BLOCK_MASK;
    for (let index = 0; index < newestFirst.length && earlierDays !== 0; index++) {
      const period = newestFirst[index];
      if (period.blockIndex > blockIndex) continue;
      const daysBeforePeriod =
        period.blockIndex === blockIndex ? buildPrefixMask(period.bitIndex) : 0;
      scheduledDays |= period.weekdayMask & earlierDays & ~daysBeforePeriod;
      earlierDays = daysBeforePeriod;
    }
    return scheduledDays;
  };
});

/** The practices that were scheduled on `date`, by the schedule in force on that date. */
export function buildChecklist(
  practices: readonly Practice[],
  logs: PracticeLogs,
  date: IsoDate,
): ChecklistItem[] {
  const { blockIndex, bitIndex } = getDayPosition(date);
  return practices
    .filter((practice) => hasDay(getScheduleReader(practice)(blockIndex), bitIndex))
    .map((practice) => ({
      practice,
      isDone: hasDay(getMask(logs.get(practice.id)?.doneDays, blockIndex), bitIndex),
    }));
}

export function countDoneItems(checklist: readonly ChecklistItem[]): number {
  return checklist.filter(({ isDone }) => isDone).length;
}
