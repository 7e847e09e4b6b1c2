import type { IsoDate } from '../dates/iso-date';
import { buildPrefixMask, countDays, findLastBitIndex, getDayPosition, hasDay } from './day-masks';
import { getFirstPracticeDate, type Practice } from './practice';
import { getDoneMask, getScheduledMask, type PracticeLogs } from './practice-log';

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
  let dayCount = 0;

  for (let blockIndex = last.blockIndex; blockIndex >= first.blockIndex; blockIndex--) {
    let scheduledDays = 0;
    let missedDays = 0;
    for (const practice of practices) {
      const scheduledMask = getScheduledMask(practice, blockIndex);
      scheduledDays |= scheduledMask;
      missedDays |= scheduledMask & ~getDoneMask(logs.get(practice.id), blockIndex);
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
