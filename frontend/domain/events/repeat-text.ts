import { LIMITS } from '@nofri/contracts/limits';

import { t } from '../../locales/i18n';
import { formatCopticDay } from '../church/church-text';
import { formatDate, formatWeekday } from '../dates/format';
import {
  getDateParts,
  getWeekday,
  type IsoDate,
  listWeekdays,
  type Weekday,
} from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import {
  getWeekdayOrdinal,
  MAX_REPEAT_INTERVAL,
  type MonthlyMode,
  type RepeatFrequency,
  type RepeatOptions,
} from './repeat-options';
import { parseRepeat, repeatsOnLeapDay } from './repeat-rule';
import type { ScheduleStart } from './schedule';

type RepeatErrors = Partial<Record<'interval' | 'weekdays' | 'ending', string>>;

const ORDINAL_KEYS = ['first', 'second', 'third', 'fourth', 'last'] as const;
const MONDAY_TO_FRIDAY = '1,2,3,4,5';
const SHORTEST_MONTH_DAYS = 28;

/** Returns "Weekly". */
export function describeFrequency(frequency: RepeatFrequency | 'none' | 'custom'): string {
  return t(`repeats.frequency.${frequency}`);
}

function describeMonthlyDay(mode: MonthlyMode, startDate: IsoDate): string {
  if (mode === 'date') return t('repeats.monthDay', { day: getDateParts(startDate).day });
  const key = mode === 'lastWeekday' ? 'last' : ORDINAL_KEYS[getWeekdayOrdinal(startDate) - 1];
  return t(`repeats.nthWeekday.${key}`, { weekday: formatDate(startDate, 'weekday') });
}

/** Returns "On day 26", "On the fourth Friday" or "On the last Friday". */
export function describeMonthlyMode(mode: MonthlyMode, startDate: IsoDate): string {
  return t('repeats.monthlyMode', { days: describeMonthlyDay(mode, startDate) });
}

function describeWeekdays(weekdays: Weekday[]): string {
  const ordered = listWeekdays(1).filter((weekday) => weekdays.includes(weekday));
  if (ordered.length === 1) return formatWeekday(ordered[0], 'weekday');
  if (ordered.join() === MONDAY_TO_FRIDAY) return t('repeats.weekdays');
  const names = ordered.map((weekday) => formatWeekday(weekday, 'shortWeekday'));
  return t('repeats.list', {
    others: names.slice(0, -1).join(', '),
    last: names[names.length - 1],
  });
}

function describeDays(options: RepeatOptions, startDate: IsoDate): string | null {
  const isLeapDay = repeatsOnLeapDay(options, startDate);
  switch (options.frequency) {
    case 'daily':
      return null;
    case 'weekly':
      return describeWeekdays(options.weekdays);
    case 'monthly':
      return describeMonthlyDay(options.monthlyMode, startDate);
    case 'yearly':
      return isLeapDay ? t('repeats.leapDay') : formatDate(startDate, 'dayMonth');
    case 'copticYearly':
      return isLeapDay ? t('repeats.copticLeapDay') : formatCopticDay(startDate);
  }
}

function describePattern(options: RepeatOptions, startDate: IsoDate): string {
  const period = t(`repeats.period.${options.frequency}`, { count: options.interval });
  const days = describeDays(options, startDate);
  return days ? t('repeats.pattern', { period, days }) : period;
}

/** Returns "Every 2 weeks on Mon and Wed, until 3 March 2027". */
export function describeRepeat(rrule: string | null, schedule: ScheduleStart): string {
  if (!rrule) return describeFrequency('none');
  const repeat = parseRepeat(rrule, schedule);
  const pattern =
    repeat.frequency === 'custom'
      ? describeFrequency('custom')
      : describePattern(repeat, getDatePart(schedule.start));
  const { ending } = repeat;
  if (ending.type === 'never') return pattern;
  return ending.type === 'count'
    ? t('repeats.withCount', { pattern, count: ending.count })
    : t('repeats.withEndDate', { pattern, date: formatDate(ending.date, 'dayMonthYear') });
}

/** Explains a repeat whose dates the summary does not make obvious; otherwise null. */
export function getRepeatNote(rrule: string | null, schedule: ScheduleStart): string | null {
  const repeat = rrule ? parseRepeat(rrule, schedule) : null;
  if (!repeat || repeat.frequency === 'custom') return null;
  const { frequency, monthlyMode, weekdays } = repeat;
  const startDate = getDatePart(schedule.start);
  const { day } = getDateParts(startDate);

  if (repeatsOnLeapDay(repeat, startDate)) {
    return t(frequency === 'yearly' ? 'repeats.note.leapDay' : 'repeats.note.copticLeapDay');
  }
  if (frequency === 'monthly' && monthlyMode === 'date' && day > SHORTEST_MONTH_DAYS) {
    return t('repeats.note.shortMonths', { day });
  }
  if (frequency === 'weekly' && !weekdays.includes(getWeekday(startDate))) {
    return t('repeats.note.unmatchedStart', { date: formatDate(startDate, 'long') });
  }
  return null;
}

function isCountUpTo(value: number, max: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= max;
}

/** Returns a message for each invalid field; an empty object means that `options` is valid. */
export function validateRepeatOptions(options: RepeatOptions, startDate: IsoDate): RepeatErrors {
  const { frequency, interval, weekdays, ending } = options;
  const errors: RepeatErrors = {};
  if (!isCountUpTo(interval, MAX_REPEAT_INTERVAL)) {
    errors.interval = t('repeats.error.outOfRange', { max: MAX_REPEAT_INTERVAL });
  }
  if (frequency === 'weekly' && weekdays.length === 0)
    errors.weekdays = t('repeats.error.noWeekday');
  if (ending.type === 'count' && !isCountUpTo(ending.count, LIMITS.repeatCount)) {
    errors.ending = t('repeats.error.outOfRange', { max: LIMITS.repeatCount });
  }
  if (ending.type === 'date' && ending.date < startDate)
    errors.ending = t('repeats.error.endBeforeStart');
  return errors;
}
