import { toCopticDate } from '../church/coptic-date';
import { getDateParts, getWeekday, type IsoDate } from '../dates/iso-date';
import { formatRuleParts, parseRuleParts, type RuleParts } from './rule-parts';

/** Indexed by `Weekday`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The BY parts that RFC 5545 takes from `startDate` when a rule omits them. */
function getImpliedParts(parts: RuleParts, startDate: IsoDate): RuleParts {
  const { FREQ, RSCALE = 'GREGORIAN' } = parts;
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY || parts.BYWEEKNO) return {};
  if (FREQ === 'WEEKLY') return { BYDAY: WEEKDAY_CODES[getWeekday(startDate)] };
  if (RSCALE !== 'GREGORIAN' && RSCALE !== 'COPTIC') return {};

  const { month, day } = RSCALE === 'COPTIC' ? toCopticDate(startDate) : getDateParts(startDate);
  if (FREQ === 'MONTHLY') return { BYMONTHDAY: String(day) };
  if (FREQ === 'YEARLY')
    return { BYMONTH: parts.BYMONTH ?? String(month), BYMONTHDAY: String(day) };
  return {};
}

/**
 * A pattern is a rule without its ending, in a canonical form: defaults are explicit, and the
 * different spellings that calendar apps give one rule become equal.
 */
export function getRulePattern(rrule: string, startDate: IsoDate): RuleParts {
  const parts = parseRuleParts(rrule);
  const pattern: RuleParts = {
    RSCALE: 'GREGORIAN',
    INTERVAL: '1',
    WKST: 'MO',
    ...parts,
    ...getImpliedParts(parts, startDate),
    COUNT: undefined,
    UNTIL: undefined,
  };
  const { FREQ, INTERVAL, BYDAY, BYMONTHDAY, BYSETPOS } = pattern;
  const dependsOnWeekStart = pattern.BYWEEKNO || (FREQ === 'WEEKLY' && INTERVAL !== '1');
  if (!dependsOnWeekStart) pattern.WKST = 'MO';
  if (!BYDAY || BYMONTHDAY) return pattern;

  pattern.BYDAY = BYDAY.replaceAll('+', '').split(',').sort().join(',');
  if (FREQ === 'DAILY' && INTERVAL === '1' && !BYSETPOS) return { ...pattern, FREQ: 'WEEKLY' };
  if (FREQ === 'MONTHLY' && WEEKDAY_CODES.includes(BYDAY) && Number(BYSETPOS)) {
    return { ...pattern, BYDAY: `${Number(BYSETPOS)}${BYDAY}`, BYSETPOS: undefined };
  }
  return pattern;
}

export function isSamePattern(left: RuleParts, right: RuleParts): boolean {
  return Object.keys({ ...left, ...right }).every((name) => left[name] === right[name]);
}

/** True when two patterns repeat after the same period, on whichever days. */
export function isSamePeriod(left: RuleParts, right: RuleParts): boolean {
  return ['RSCALE', 'FREQ', 'INTERVAL'].every((name) => left[name] === right[name]);
}

/** Returns a rule that has, from `nextDate`, the pattern that `rrule` has from `previousDate`. */
export function rebaseRrule(rrule: string, previousDate: IsoDate, nextDate: IsoDate): string {
  if (isSamePattern(getRulePattern(rrule, previousDate), getRulePattern(rrule, nextDate)))
    return rrule;
  const parts = parseRuleParts(rrule);
  return formatRuleParts({ ...parts, ...getImpliedParts(parts, previousDate) });
}
