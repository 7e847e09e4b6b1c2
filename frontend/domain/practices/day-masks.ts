import { type IsoDate, toJulianDay, type Weekday } from '../dates/iso-date';

/**
 * A set of days within one block, as bits. A block is four weeks that start on a Sunday, so bit `n`
 * is weekday `n % 7` in every block. Ten years are 131 blocks.
 */
export type DayMask = number;

const BLOCK_DAYS = 28;

interface DayPosition {
  blockIndex: number;
  bitIndex: number;
}

export const WHOLE_BLOCK_MASK = buildPrefixMask(BLOCK_DAYS);

const SUNDAYS_MASK = 0b0000001_0000001_0000001_0000001;

export function getDayPosition(date: IsoDate): DayPosition {
  // Julian Day 0 is a Monday.
  const dayNumber = toJulianDay(date) + 1;
  return { blockIndex: Math.floor(dayNumber / BLOCK_DAYS), bitIndex: dayNumber % BLOCK_DAYS };
}

export function buildWeekdayMask(weekdays: readonly Weekday[]): DayMask {
  return weekdays.reduce((mask, weekday) => mask | (SUNDAYS_MASK << weekday), 0);
}

/** The first `dayCount` days of a block. */
export function buildPrefixMask(dayCount: number): DayMask {
  return (1 << dayCount) - 1;
}

export function hasDay(mask: DayMask, bitIndex: number): boolean {
  return (mask & (1 << bitIndex)) !== 0;
}

/** Returns -1 for an empty mask. */
export function findLastBitIndex(mask: DayMask): number {
  return 31 - Math.clz32(mask);
}

export function countDays(mask: DayMask): number {
  let dayCount = 0;
  for (let remainder = mask; remainder !== 0; remainder >>= 1) dayCount += remainder & 1;
  return dayCount;
}
