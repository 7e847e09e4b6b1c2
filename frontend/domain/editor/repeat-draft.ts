import { addDays, clampToSupportedDate, type IsoDate, type Weekday } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import {
  createRepeatOptions,
  listMonthlyModes,
  REPEAT_FREQUENCIES,
  type RepeatEnding,
  type RepeatOptions,
} from '../events/repeat-options';
import { buildRrule, parseRepeat } from '../events/repeat-rule';
import { describeRepeat } from '../events/repeat-text';
import type { ScheduleStart } from '../events/schedule';
import { parseCount } from './parse-count';

const DEFAULT_OCCURRENCE_COUNT = 10;
const DEFAULT_SPAN_DAYS = 91;

/** `RepeatOptions` as the form holds them: numbers as typed, and a value for every ending. */
export interface RepeatDraft extends Omit<RepeatOptions, 'interval' | 'ending'> {
  intervalText: string;
  endingType: RepeatEnding['type'];
  endDate: IsoDate;
  countText: string;
}

/** One rule without an ending for each frequency, and for each monthly mode of the start date. */
function listRepeatPresets(schedule: ScheduleStart, firstWeekday: Weekday): string[] {
  const startDate = getDatePart(schedule.start);
  return REPEAT_FREQUENCIES.flatMap((frequency) => {
    const options = createRepeatOptions(frequency, startDate, firstWeekday);
    const modes = frequency === 'monthly' ? listMonthlyModes(startDate) : [options.monthlyMode];
    return modes.map((monthlyMode) => buildRrule({ ...options, monthlyMode }, schedule));
  });
}

/** No repeat, the presets, and the current `rrule`, which replaces a preset that it equals. */
export function listRepeatChoices(
  rrule: string | null,
  schedule: ScheduleStart,
  firstWeekday: Weekday,
): { label: string; rrule: string | null }[] {
  const rules = [null, ...listRepeatPresets(schedule, firstWeekday), rrule];
  const rulesByLabel = new Map(rules.map((rule) => [describeRepeat(rule, schedule), rule]));
  return [...rulesByLabel].map(([label, rule]) => ({ label, rrule: rule }));
}

/** Starts from a weekly repeat when `rrule` is null or the editor cannot express it. */
export function createRepeatDraft(
  rrule: string | null,
  schedule: ScheduleStart,
  firstWeekday: Weekday,
): RepeatDraft {
  const startDate = getDatePart(schedule.start);
  const repeat = rrule ? parseRepeat(rrule, schedule) : null;
  const { interval, ending, ...options } =
    repeat && repeat.frequency !== 'custom'
      ? repeat
      : createRepeatOptions('weekly', startDate, firstWeekday);
  const defaultEndDate = clampToSupportedDate(addDays(startDate, DEFAULT_SPAN_DAYS));
  const hasOwnWeekStart = options.frequency === 'weekly' && interval > 1;
  return {
    ...options,
    firstWeekday: hasOwnWeekStart ? options.firstWeekday : firstWeekday,
    intervalText: String(interval),
    endingType: ending.type,
    endDate: ending.type === 'date' ? ending.date : defaultEndDate,
    countText: String(ending.type === 'count' ? ending.count : DEFAULT_OCCURRENCE_COUNT),
  };
}

/** Unparsable numbers become NaN, which `validateRepeatOptions` reports. */
export function toRepeatOptions(draft: RepeatDraft): RepeatOptions {
  const { intervalText, endingType, endDate, countText, ...options } = draft;
  const endings: Record<RepeatEnding['type'], RepeatEnding> = {
    never: { type: 'never' },
    date: { type: 'date', date: endDate },
    count: { type: 'count', count: parseCount(countText) },
  };
  return { ...options, interval: parseCount(intervalText), ending: endings[endingType] };
}
