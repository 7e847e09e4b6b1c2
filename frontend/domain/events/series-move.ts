import type { EventContent } from '@nofri/contracts/event';

import { addDays, countDaysBetween, type IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { parseRepeat } from './repeat-rule';
import { createRuleExpander } from './rule-expander';
import { getRulePattern } from './rule-pattern';

/** Unequal months put the same nth weekday up to two weeks from a shift by a fixed day count. */
const MAX_DRIFT_DAYS = 14;

export function countShiftDays(initial: EventContent, edited: EventContent): number {
  return countDaysBetween(getDatePart(initial.start), getDatePart(edited.start));
}

/** True when the edit changes the date and the whole pattern follows it. */
function isPatternShifted(initial: EventContent, edited: EventContent): boolean {
  const shiftDays = countShiftDays(initial, edited);
  if (shiftDays === 0 || !initial.rrule || !edited.rrule) return false;
  const before = parseRepeat(initial.rrule, initial);
  const after = parseRepeat(edited.rrule, edited);
  if (before.frequency === 'custom' || after.frequency === 'custom') return false;
  if (before.frequency !== after.frequency || before.interval !== after.interval) return false;
  const shiftedWeekdays = before.weekdays.map((weekday) => (weekday + (shiftDays % 7) + 7) % 7);
  return before.frequency !== 'weekly' || shiftedWeekdays.sort().join() === after.weekdays.join();
}

/** Ignores the interval, which a moved date satisfies whenever the original one did. */
function findNearestMatch({ rrule, start }: EventContent, date: IsoDate): IsoDate | null {
  if (!rrule) return null;
  const pattern = { ...getRulePattern(rrule, getDatePart(start)), INTERVAL: '1' };
  const range = {
    startDate: addDays(date, -MAX_DRIFT_DAYS),
    endDate: addDays(date, MAX_DRIFT_DAYS),
  };
  const matches = createRuleExpander(pattern, range.startDate)(range);
  const getDistance = (match: IsoDate): number => Math.abs(countDaysBetween(date, match));
  return matches.sort((left, right) => getDistance(left) - getDistance(right)).at(0) ?? null;
}

/**
 * For an edit that moves one occurrence from `initial` to `edited`, returns a function that gives the
 * new date of any other occurrence. That function returns null when the pattern does not follow the
 * move, or when the new pattern skips the period, as the 31st skips April.
 */
export function createDateMapper(
  initial: EventContent,
  edited: EventContent,
): (date: IsoDate) => IsoDate | null {
  if (!isPatternShifted(initial, edited)) return () => null;
  return (date) => {
    const shiftedDate = addDays(date, countShiftDays(initial, edited));
    // A first date that the rule does not match has no counterpart in the new pattern.
    const isMatch = findNearestMatch(initial, date) === date;
    return isMatch ? findNearestMatch(edited, shiftedDate) : shiftedDate;
  };
}
