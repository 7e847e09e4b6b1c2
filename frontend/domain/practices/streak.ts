import type { IsoDate } from '../dates/iso-date';
import { buildPrefixMask, countDays, findLastBitIndex, getDayPosition, hasDay } from './day-masks';
import { getMask } from './day-set';
import { getFirstPracticeDate, type Practice } from './practice';
import { getScheduleReader, type PracticeLogs } from './practice-log';

/**
 * Counts the consecutive scheduled days, up to `today`, on which every scheduled practice was done.
 * An incomplete `today` is still open, so it neither counts nor ends the streak.
 */
export function countStreakDays(
  practices: readonly Practice[],
  logs: PracticeLogs,
  today: IsoDate,
): number {
  const first = getDayPosition(getFirstPracticeDate(practices, today));
  const last = getDayPosition(today);
  const histories = practices.map((practice) => ({
    readSchedule: getScheduleReader(practice),
    doneDays: logs.get(practice.id)?.doneDays,
  }));
  let dayCount = 0;

  for (let blockIndex = last.blockIndex; blockIndex >= first.blockIndex; blockIndex--) {
    let scheduledDays = 0;
    let missedDays = 0;
    for (const { readSchedule, doneDays } of histories) {
      const scheduledMask = readSchedule(blockIndex);
      scheduledDays |= scheduledMask;
      missedDays |= scheduledMask & ~getMask(doneDays, blockIndex);
    }
    if (blockIndex === last.blockIndex) {
      const isTodayOpen = hasDay(missedDays, last.bitIndex);
      const closedDays = buildPrefixMask(isTodayOpen ? last.bitIndex : last.bitIndex + 1);
      scheduledDays &= closedDays;
      missedDays &= closedDays;
    }
    const daysAfterLastMiss = scheduledDays >> (findLastBitIndex(missedDays) + 1);
    dayCount += countDays(daysAfterLastMiss);
    if (missedDays !== 0) break;
  }
  return dayCount;
}
