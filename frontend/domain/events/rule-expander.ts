import { RRuleTemporal } from 'rrule-temporal';

import {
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

/**
 * Expands on dates, at 00:00 UTC, because rrule-temporal drops an occurrence inside a DST gap of a
 * real zone. A sub-daily or invalid rule matches no date: rules also arrive from other members'
 * devices, and one of them must not break a calendar view.
 */
export function createRuleExpander(parts: RuleParts, firstDate: IsoDate): RuleExpander {
  if (!SUPPORTED_FREQUENCY.test(parts.FREQ ?? '')) return () => [];
  if (parts.RSCALE && !SUPPORTED_RSCALE.test(parts.RSCALE)) return () => [];
  const dateParts = { ...parts, BYHOUR: undefined, BYMINUTE: undefined, BYSECOND: undefined };
  const rruleString = [
    `DTSTART;VALUE=DATE:${firstDate.replaceAll('-', '')}`,
    `RRULE:${formatRuleParts(dateParts)}`,
  ].join('\n');
  let rule: RRuleTemporal | undefined;

  return ({ startDate, endDate }) => {
    if (endDate < startDate) return [];
    try {
      rule ??= new RRuleTemporal({ rruleString, tzid: 'UTC', maxIterations: MAX_ITERATIONS });
      return rule
        .between(new Date(startDate), new Date(endDate), true)
        .map((match) => toIsoDate(match.epochMilliseconds));
    } catch {
      return [];
    }
  };
}
