import type { EventRecord } from '@nofri/contracts/event';

import { countDaysBetween, type DateRange, type IsoDate, listDates } from '../dates/iso-date';
import { buildWallTime, countMinutesBetween, MINUTES_PER_DAY } from '../dates/wall-time';
import {
  getLastCoveredDate,
  groupOccurrencesByDate,
  listCoveredDates,
  type Occurrence,
} from './occurrences';

interface Segment<T extends EventRecord> {
  occurrence: Occurrence<T>;
  /** True when the occurrence is cut at that end: by the day for a block, by the range for a bar. */
  continuesBefore: boolean;
  continuesAfter: boolean;
}

/** The part of a timed occurrence that lies on one day of the time axis. */
export interface TimedBlock<T extends EventRecord = EventRecord> extends Segment<T> {
  /** The extent to draw, from 0 to 1440; it lasts at least the minimum block duration. */
  startMinute: number;
  endMinute: number;
  /** The block takes column `columnIndex` of `columnCount` equal columns within its day. */
  columnIndex: number;
  columnCount: number;
}

/** An all-day occurrence, or a timed one of 24 hours or more, in the strip above the time axis. */
export interface AllDayBar<T extends EventRecord = EventRecord> extends Segment<T> {
  startDayIndex: number;
  dayCount: number;
  laneIndex: number;
}

interface WeekLayout<T extends EventRecord> {
  days: { date: IsoDate; blocks: TimedBlock<T>[] }[];
  bars: AllDayBar<T>[];
  laneCount: number;
}

const DEFAULT_MIN_BLOCK_MINUTES = 30;

function isBar({ event, start, end }: Occurrence): boolean {
  return event.allDay || countMinutesBetween(start, end) >= MINUTES_PER_DAY;
}

/** Takes the first lane that is free from `start`, until `end`. Calls must ascend by `start`. */
function allocateLane(laneEnds: number[], start: number, end: number): number {
  const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
  const laneIndex = freeIndex < 0 ? laneEnds.length : freeIndex;
  laneEnds[laneIndex] = end;
  return laneIndex;
}

function buildBlock<T extends EventRecord>(
  occurrence: Occurrence<T>,
  date: IsoDate,
  minBlockMinutes: number,
): TimedBlock<T> {
  const midnight = buildWallTime(date, '00:00');
  const start = countMinutesBetween(midnight, occurrence.start);
  const end = countMinutesBetween(midnight, occurrence.end);
  const startMinute = Math.min(Math.max(start, 0), MINUTES_PER_DAY - minBlockMinutes);
  return {
    occurrence,
    continuesBefore: start < 0,
    continuesAfter: end > MINUTES_PER_DAY,
    startMinute,
    endMinute: Math.min(Math.max(end, startMinute + minBlockMinutes), MINUTES_PER_DAY),
    columnIndex: 0,
    columnCount: 1,
  };
}

/** Splits `blocks`, sorted by start, into the groups that overlaps connect. */
function groupOverlappingBlocks(blocks: TimedBlock[]): TimedBlock[][] {
  const groups: TimedBlock[][] = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) groups.push([]);
    groups[groups.length - 1].push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

function buildDayBlocks<T extends EventRecord>(
  occurrences: Occurrence<T>[],
  date: IsoDate,
  minBlockMinutes: number,
): TimedBlock<T>[] {
  const blocks = occurrences
    .map((occurrence) => buildBlock(occurrence, date, minBlockMinutes))
    .sort(
      (left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute,
    );
  for (const group of groupOverlappingBlocks(blocks)) {
    const columnEnds: number[] = [];
    for (const block of group) {
      block.columnIndex = allocateLane(columnEnds, block.startMinute, block.endMinute);
    }
    for (const block of group) block.columnCount = columnEnds.length;
  }
  return blocks;
}

function buildBars<T extends EventRecord>(
  occurrences: Occurrence<T>[],
  range: DateRange,
): AllDayBar<T>[] {
  const laneEnds: number[] = [];
  return occurrences
    .map((occurrence) => ({ occurrence, dates: listCoveredDates(occurrence, range) }))
    .filter(({ dates }) => dates.length > 0)
    .map(({ occurrence, dates }) => ({
      occurrence,
      continuesBefore: occurrence.start < range.startDate,
      continuesAfter: getLastCoveredDate(occurrence) > range.endDate,
      startDayIndex: countDaysBetween(range.startDate, dates[0]),
      dayCount: dates.length,
    }))
    .sort(
      (left, right) => left.startDayIndex - right.startDayIndex || right.dayCount - left.dayCount,
    )
    .map((bar) => ({
      ...bar,
      laneIndex: allocateLane(laneEnds, bar.startDayIndex, bar.startDayIndex + bar.dayCount),
    }));
}

/** Lays out the occurrences that cover `range`, with one entry of `days` for each of its dates. */
export function buildWeekLayout<T extends EventRecord>(
  occurrences: readonly Occurrence<T>[],
  range: DateRange,
  minBlockMinutes = DEFAULT_MIN_BLOCK_MINUTES,
): WeekLayout<T> {
  const timedByDate = groupOccurrencesByDate(
    occurrences.filter((occurrence) => !isBar(occurrence)),
    range,
  );
  const days = listDates(range).map((date) => ({
    date,
    blocks: buildDayBlocks(timedByDate.get(date) ?? [], date, minBlockMinutes),
  }));
  const bars = buildBars(occurrences.filter(isBar), range);
  return { days, bars, laneCount: Math.max(0, ...bars.map(({ laneIndex }) => laneIndex + 1)) };
}
