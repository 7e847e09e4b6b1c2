import { RRuleTemporal } from 'rrule-temporal';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  FIRST_SUPPORTED_DATE,
  type IsoDate,
  LAST_SUPPORTED_DATE,
} from '../dates/iso-date';
import { fromUtcMilliseconds, getDatePart } from '../dates/wall-time';
import { memoize } from '../memoize';
import { formatRuleParts, type RuleParts } from './rule-parts';

/** Lists, in ascending order, the dates within `range` that a rule matches. */
export type RuleExpander = (range: DateRange) => IsoDate[];

const SUPPORTED_FREQUENCY = /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/;

/**
 * The calendars that rrule-temporal computes arithmetically. Its other ones need `Intl` calendars,
 * which Hermes does not guarantee, and it reads an unknown RSCALE as Gregorian.
 */
export const SUPPORTED_RSCALE = /^(GREGORIAN|COPTIC|HEBREW|INDIAN|ISLAMIC-CIVIL|ISLAMIC-TBLA)$/;

/** Lets a daily rule traverse every supported date. */
const MAX_ITERATIONS = countDaysBetween(FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE) + 2;

const toIsoDate = memoize((milliseconds: number) => getDatePart(fromUtcMilliseconds(milliseconds)));

function parseRule(rruleString: string): RRuleTemporal {
  return new RRuleTemporal({ rruleString, tzid: 'UTC', maxIterations: MAX_ITERATIONS });
}

const getSharedRule = memoize(parseRule);

function hasOnlyParts(parts: RuleParts, names: string[]): boolean {
  return Object.keys(parts).every((name) => names.includes(name));
}

/**
 * Parsing a rule costs more than expanding it for a month. A plain daily or weekly rule matches the
 * same dates from every start of the same phase, so such series share the rule of the earliest one.
 */
function createRule(parts: RuleParts, firstDate: IsoDate): RRuleTemporal {
  const dateParts = { ...parts, BYHOUR: undefined, BYMINUTE: undefined, BYSECOND: undefined };
  const formatRule = (startDate: IsoDate): string =>
    `DTSTART;VALUE=DATE:${startDate.replaceAll('-', '')}\nRRULE:${formatRuleParts(dateParts)}`;
  const isPeriodic =
    (parts.FREQ === 'DAILY' || parts.FREQ === 'WEEKLY') &&
    hasOnlyParts(parts, ['FREQ', 'INTERVAL', 'BYDAY', 'WKST']);
  if (!isPeriodic || firstDate < FIRST_SUPPORTED_DATE) return parseRule(formatRule(firstDate));

  const periodDays = Number(parts.INTERVAL ?? 1) * (parts.FREQ === 'WEEKLY' ? 7 : 1);
  const phase = countDaysBetween(FIRST_SUPPORTED_DATE, firstDate) % periodDays;
  return getSharedRule(formatRule(addDays(FIRST_SUPPORTED_DATE, phase)));
}

/** False only when `range` lies within one year and misses the month of `date`. */
function mayIncludeMonthOf(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  const year = startDate.slice(0, 4);
  const month = year + date.slice(4, 7);
  return (
    !endDate.startsWith(year) || (startDate.slice(0, 7) <= month && month <= endDate.slice(0, 7))
  );
}

/**
 * Expands on dates, at 00:00 UTC, because rrule-temporal drops an occurrence inside a DST gap of a
 * real zone. A sub-daily or invalid rule matches no date: rules also arrive from other members'
 * devices, and one of them must not break a calendar view.
 */
export function createRuleExpander(parts: RuleParts, firstDate: IsoDate): RuleExpander {
  if (!SUPPORTED_FREQUENCY.test(parts.FREQ ?? '')) return () => [];
  if (parts.RSCALE && !SUPPORTED_RSCALE.test(parts.RSCALE)) return () => [];
  // Birthdays are many, and in eleven months of twelve their rules need not be parsed.
  const isAnniversary = parts.FREQ === 'YEARLY' && hasOnlyParts(parts, ['FREQ', 'INTERVAL']);
  let rule: RRuleTemporal | undefined;

  return (range) => {
    const startDate = range.startDate > firstDate ? range.startDate : firstDate;
    const { endDate } = range;
    if (endDate < startDate || (isAnniversary && !mayIncludeMonthOf(firstDate, range))) return [];
    try {
      rule ??= createRule(parts, firstDate);
      return rule
        .between(new Date(startDate), new Date(endDate), true)
        .map((match) => toIsoDate(match.epochMilliseconds));
    } catch {
      return [];
    }
  };
}
