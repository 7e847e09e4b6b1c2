import type { DayMask } from './day-masks';

/** A set of dates, as the masks of consecutive blocks. */
export interface DaySet {
  firstBlockIndex: number;
  masks: DayMask[];
}

export function getMask(daySet: DaySet | undefined, blockIndex: number): DayMask {
  return daySet?.masks[blockIndex - daySet.firstBlockIndex] ?? 0;
}

/** Returns a copy in which `computeMask` has replaced one block, extending the set to reach it. */
export function updateMask(
  daySet: DaySet | undefined,
  blockIndex: number,
  computeMask: (mask: DayMask) => DayMask,
): DaySet {
  if (!daySet) return { firstBlockIndex: blockIndex, masks: [computeMask(0)] };
  const firstBlockIndex = Math.min(daySet.firstBlockIndex, blockIndex);
  const endBlockIndex = Math.max(daySet.firstBlockIndex + daySet.masks.length, blockIndex + 1);
  const masks = Array.from({ length: endBlockIndex - firstBlockIndex }, (_, offset) =>
    getMask(daySet, firstBlockIndex + offset),
  );
  masks[blockIndex - firstBlockIndex] = computeMask(getMask(daySet, blockIndex));
  return { firstBlockIndex, masks };
}
