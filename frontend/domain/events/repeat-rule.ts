import { LIMITS } from '@nofri/contracts/limits';

import { toCopticDate } from '../church/coptic-date';
import { addDays, getDateParts, getWeekday, type IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { isSameEnding, parseEnding, replaceEnding } from './repeat-ending';
import {
  createRepeatOptions,
  getWeekdayOrdinal,
  listMonthlyModes,
  MAX_REPEAT_INTERVAL,
  moveRepeatOptions,
  REPEAT_FREQUENCIES,
  type RepeatEnding,
  type RepeatOptions,
} from './repeat-options';
import { formatRuleParts, type RuleParts } from './rule-parts';
import { getRulePattern, isSamePattern, WEEKDAY_CODES } from './rule-pattern';
import type { ScheduleStart } from './schedule';

/** A rule that the editor cannot express. The editor keeps its rrule string. */
interface CustomRepeat {
  frequency: 'custom';
  ending: RepeatEnding;
}

/** True for a yearly repeat on 29 February or a Coptic-yearly repeat on 6 Nasie. */
export function repeatsOnLeapDay(
  { frequency, followsLeapDay }: RepeatOptions,
  startDate: IsoDate,
): boolean {
  const nextDate = addDays(startDate, 1);
  if (frequency === 'yearly') {
    return nextDate.endsWith('-03-01') && (followsLeapDay || getDateParts(startDate).day === 29);
  }
  if (frequency !== 'copticYearly') return false;
  const { year, day } = toCopticDate(startDate);
  return toCopticDate(nextDate).year > year && (followsLeapDay || day === 6);
}

function buildFrequencyParts(options: RepeatOptions, startDate: IsoDate): RuleParts {
  const { interval, weekdays, firstWeekday, monthlyMode } = options;
  switch (options.frequency) {
    case 'daily':
      return { FREQ: 'DAILY' };
    case 'weekly':
      return {
        FREQ: 'WEEKLY',
        BYDAY:
          WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday)).join(',') || undefined,
        WKST: interval > 1 ? WEEKDAY_CODES[firstWeekday] : undefined,
      };
    case 'monthly': {
      if (monthlyMode === 'date') return { FREQ: 'MONTHLY' };
      const ordinal = monthlyMode === 'lastWeekday' ? -1 : getWeekdayOrdinal(startDate);
      return { FREQ: 'MONTHLY', BYDAY: `${ordinal}${WEEKDAY_CODES[getWeekday(startDate)]}` };
    }
    case 'yearly':
      return repeatsOnLeapDay(options, startDate)
        ? { FREQ: 'YEARLY', BYMONTH: '2', BYMONTHDAY: '-1' }
        : { FREQ: 'YEARLY' };
    case 'copticYearly': {
      const parts = { RSCALE: 'COPTIC', FREQ: 'YEARLY', SKIP: 'BACKWARD' };
      return repeatsOnLeapDay(options, startDate)
        ? { ...parts, BYMONTH: '13', BYMONTHDAY: '6' }
        : parts;
    }
  }
}

/** `options` must pass `validateRepeatOptions`. */
export function buildRrule(options: RepeatOptions, schedule: ScheduleStart): string {
  const rrule = formatRuleParts({
    ...buildFrequencyParts(options, getDatePart(schedule.start)),
    INTERVAL: options.interval > 1 ? String(options.interval) : undefined,
  });
  return replaceEnding(rrule, options.ending, schedule);
}

/** Lists every editor choice for `startDate` that has the interval and weekdays of `pattern`. */
function listCandidateOptions(pattern: RuleParts, startDate: IsoDate): RepeatOptions[] {
  const firstWeekday = WEEKDAY_CODES.indexOf(pattern.WKST ?? 'MO');
  const weekdays = WEEKDAY_CODES.flatMap((code, weekday) =>
    pattern.BYDAY?.includes(code) ? [weekday] : [],
  );
  return REPEAT_FREQUENCIES.flatMap((frequency) => {
    const options = {
      ...createRepeatOptions(frequency, startDate, firstWeekday),
      interval: Number(pattern.INTERVAL),
    };
    if (frequency === 'daily') return [options];
    if (frequency === 'weekly') return [{ ...options, weekdays }];
    if (frequency === 'monthly') {
      return listMonthlyModes(startDate).map((monthlyMode) => ({ ...options, monthlyMode }));
    }
    return [options, { ...options, followsLeapDay: true }];
  });
}

/** Finds the options that build a rule equivalent to `rrule`; without any, the rule is custom. */
export function parseRepeat(rrule: string, schedule: ScheduleStart): RepeatOptions | CustomRepeat {
  const startDate = getDatePart(schedule.start);
  const pattern = getRulePattern(rrule, startDate);
  const ending = parseEnding(rrule, schedule);
  const options = listCandidateOptions(pattern, startDate).find((candidate) =>
    isSamePattern(pattern, getRulePattern(buildRrule(candidate, schedule), startDate)),
  );
  const exceedsCount = ending.type === 'count' && ending.count > LIMITS.repeatCount;
  if (!options || options.interval > MAX_REPEAT_INTERVAL || exceedsCount) {
    return { frequency: 'custom', ending };
  }
  return { ...options, ending };
}

/**
 * Updates `rrule` after the start, the zone or `allDay` changed. The pattern follows the start date,
 * except that a custom one is kept. An end date stays the same date, or the start date if later.
 */
export function adjustRrule(
  rrule: string | null,
  previous: ScheduleStart,
  next: ScheduleStart,
): string | null {
  if (!rrule) return null;
  const previousDate = getDatePart(previous.start);
  const nextDate = getDatePart(next.start);
  const repeat = parseRepeat(rrule, previous);
  const endsBeforeStart = repeat.ending.type === 'date' && repeat.ending.date < nextDate;
  const ending: RepeatEnding = endsBeforeStart ? { type: 'date', date: nextDate } : repeat.ending;

  if (repeat.frequency !== 'custom' && previousDate !== nextDate) {
    return buildRrule({ ...moveRepeatOptions(repeat, previousDate, nextDate), ending }, next);
  }
  const isUntilStale =
    ending.type === 'date' &&
    (previous.allDay !== next.allDay || !isSameEnding(ending, parseEnding(rrule, next)));
  return isUntilStale ? replaceEnding(rrule, ending, next) : rrule;
}
