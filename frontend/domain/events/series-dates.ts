import type { EventRecord } from '@nofri/contracts/event';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  type IsoDate,
  LAST_SUPPORTED_DATE,
} from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { memoizeByIdentity } from '../memoize';
import { createRuleExpander, type RuleExpander } from './rule-expander';
import { parseRuleParts, parseUntilDate, type RuleParts } from './rule-parts';

/** Every date in this module is a start date in the event's own zone. */
interface Series {
  firstDate: IsoDate;
  /** The inclusive bound from UNTIL and `cutoffDate`. COUNT can end the series earlier. */
  limitDate: IsoDate;
  exdates: Set<IsoDate>;
  expandRule: RuleExpander;
}

/** RFC 5545 counts an unmatched `firstDate` towards COUNT; rrule-temporal does not. */
function createCountedExpander(parts: RuleParts, firstDate: IsoDate): RuleExpander {
  const expandRule = createRuleExpander(parts, firstDate);
  if (!parts.COUNT || expandRule({ startDate: firstDate, endDate: firstDate }).length > 0) {
    return expandRule;
  }
  return createRuleExpander({ ...parts, COUNT: String(Number(parts.COUNT) - 1) }, firstDate);
}

const getSeries = memoizeByIdentity((event: EventRecord): Series => {
  const firstDate = getDatePart(event.start);
  // A former series keeps its exdates, which merge by union; they must not hide the single event.
  if (!event.rrule) {
    return { firstDate, limitDate: firstDate, exdates: new Set(), expandRule: () => [] };
  }

  const { UNTIL, ...parts } = parseRuleParts(event.rrule);
  const untilDate = UNTIL ? parseUntilDate(UNTIL, event) : LAST_SUPPORTED_DATE;
  const ruleLimitDate = untilDate && untilDate > firstDate ? untilDate : firstDate;
  const { cutoffDate } = event;
  return {
    firstDate,
    limitDate: cutoffDate && cutoffDate <= ruleLimitDate ? addDays(cutoffDate, -1) : ruleLimitDate,
    exdates: new Set(event.exdates),
    expandRule: createCountedExpander(parts, firstDate),
  };
});

/** Lists the dates within `range` that count towards COUNT, deleted occurrences included. */
export function listScheduledDates(event: EventRecord, range: DateRange): IsoDate[] {
  const { firstDate, limitDate, expandRule } = getSeries(event);
  const endDate = range.endDate < limitDate ? range.endDate : limitDate;
  if (endDate < firstDate) return [];
  if (range.startDate > firstDate) return expandRule({ startDate: range.startDate, endDate });
  return [firstDate, ...expandRule({ startDate: addDays(firstDate, 1), endDate })];
}

export function listOccurrenceDates(event: EventRecord, range: DateRange): IsoDate[] {
  const { exdates } = getSeries(event);
  return listScheduledDates(event, range).filter((date) => !exdates.has(date));
}

/**
 * The searches below scan bounded windows of doubling length, because rrule-temporal's `next` takes
 * seconds to give up on some rules that never match.
 */
const INITIAL_WINDOW_DAYS = 8;

/** Finds the earliest occurrence on or after `minDate`. */
export function findNextOccurrenceDate(event: EventRecord, minDate: IsoDate): IsoDate | null {
  const { firstDate, limitDate } = getSeries(event);
  let startDate = minDate > firstDate ? minDate : firstDate;
  for (let dayCount = INITIAL_WINDOW_DAYS; startDate <= limitDate; dayCount *= 2) {
    const isLastWindow = countDaysBetween(startDate, limitDate) <= dayCount;
    const endDate = isLastWindow ? limitDate : addDays(startDate, dayCount);
    const date = listOccurrenceDates(event, { startDate, endDate }).at(0);
    if (date || isLastWindow) return date ?? null;
    startDate = endDate;
  }
  return null;
}

/** Finds the latest occurrence on or before `maxDate`. */
export function findPreviousOccurrenceDate(event: EventRecord, maxDate: IsoDate): IsoDate | null {
  const { firstDate, limitDate } = getSeries(event);
  let endDate = maxDate < limitDate ? maxDate : limitDate;
  for (let dayCount = INITIAL_WINDOW_DAYS; endDate >= firstDate; dayCount *= 2) {
    const startDate = addDays(endDate, -dayCount);
    const date = listOccurrenceDates(event, { startDate, endDate }).at(-1);
    if (date) return date;
    endDate = startDate;
  }
  return null;
}

export function hasOccurrenceOn(event: EventRecord, date: IsoDate): boolean {
  return listOccurrenceDates(event, { startDate: date, endDate: date }).length > 0;
}

export function hasOccurrenceBefore(event: EventRecord, date: IsoDate): boolean {
  return findPreviousOccurrenceDate(event, addDays(date, -1)) !== null;
}

export function hasOccurrenceAfter(event: EventRecord, date: IsoDate): boolean {
  return findNextOccurrenceDate(event, addDays(date, 1)) !== null;
}
