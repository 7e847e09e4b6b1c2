import { addDays, getDateParts, getWeekday, type IsoDate, type Weekday } from '../dates/iso-date';

export const REPEAT_FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'copticYearly'] as const;
export const MAX_REPEAT_INTERVAL = 99;

export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];
export type MonthlyMode = 'date' | 'nthWeekday' | 'lastWeekday';

export type RepeatEnding =
  | { type: 'never' }
  /** `date` is inclusive, in the event's zone. */
  | { type: 'date'; date: IsoDate }
  | { type: 'count'; count: number };

/** A rule that the editor can express. The month, day and nth weekday come from the start date. */
export interface RepeatOptions {
  frequency: RepeatFrequency;
  interval: number;
  /** Applies when `frequency` is `weekly`. */
  weekdays: Weekday[];
  /** Delimits the weeks that `interval` counts. */
  firstWeekday: Weekday;
  /** Applies when `frequency` is `monthly`. */
  monthlyMode: MonthlyMode;
  /** True when the start date is 28 February or 5 Nasie in place of a missing leap day. */
  followsLeapDay: boolean;
  ending: RepeatEnding;
}

export function createRepeatOptions(
  frequency: RepeatFrequency,
  startDate: IsoDate,
  firstWeekday: Weekday,
): RepeatOptions {
  return {
    frequency,
    interval: 1,
    weekdays: [getWeekday(startDate)],
    firstWeekday,
    monthlyMode: 'date',
    followsLeapDay: false,
    ending: { type: 'never' },
  };
}

/** 1 for the first such weekday of its month, up to 5. */
export function getWeekdayOrdinal(date: IsoDate): number {
  return Math.ceil(getDateParts(date).day / 7);
}

/** A fourth weekday that is also the last has both modes; a fifth has `lastWeekday` only. */
export function listMonthlyModes(startDate: IsoDate): MonthlyMode[] {
  const modes: MonthlyMode[] = ['date'];
  if (getWeekdayOrdinal(startDate) <= 4) modes.push('nthWeekday');
  if (getWeekdayOrdinal(addDays(startDate, 7)) === 1) modes.push('lastWeekday');
  return modes;
}

/** A single weekday follows the start date; a selection of several is kept. */
export function moveRepeatOptions(
  options: RepeatOptions,
  previousDate: IsoDate,
  nextDate: IsoDate,
): RepeatOptions {
  const { weekdays, monthlyMode } = options;
  const followsStart = weekdays.length === 1 && weekdays[0] === getWeekday(previousDate);
  const modes = listMonthlyModes(nextDate);
  return {
    ...options,
    weekdays: followsStart ? [getWeekday(nextDate)] : weekdays,
    monthlyMode: modes.includes(monthlyMode) ? monthlyMode : modes[1],
  };
}
