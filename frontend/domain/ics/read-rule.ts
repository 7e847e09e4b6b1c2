import { LIMITS } from '@nofri/contracts/limits';
import ICAL from 'ical.js';

import { getDateParts } from '../dates/iso-date';
import { addMinutes, buildWallTime, getDatePart, getTimePart } from '../dates/wall-time';
import { SUPPORTED_RSCALE } from '../events/rule-expander';
import {
  formatRuleParts,
  parseRuleParts,
  parseUntilDate,
  type RuleParts,
} from '../events/rule-parts';
import { moveTimedSchedule, type Schedule } from '../events/schedule';
import { parseDateValue, toAllDayDate } from './date-values';
import { IcsEventError } from './problems';
import { type IcsComponent, listProperties, ORIGINAL_RULE_PROPERTY, readValue } from './properties';
import type { ReadContext } from './read-context';

export interface Recurrence {
  schedule: Schedule;
  rrule: string | null;
}

const SUB_DAILY_FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY'];

/** Checks the syntax only. The rule is not expanded, so one that never matches costs nothing. */
function isValidRule(parts: RuleParts, schedule: Schedule): boolean {
  const { FREQ, RSCALE, BYMONTH, UNTIL, COUNT = '1', INTERVAL = '1' } = parts;
  if (!FREQ || !/^0*[1-9]\d*$/.test(COUNT) || !/^0*[1-9]\d*$/.test(INTERVAL)) return false;
  if (UNTIL && !parseUntilDate(UNTIL, schedule)) return false;
  if (RSCALE && !SUPPORTED_RSCALE.test(RSCALE)) return false;
  try {
    // ical.js knows the twelve Gregorian months only.
    ICAL.parse.property(
      `RRULE:${formatRuleParts({ ...parts, BYMONTH: RSCALE ? undefined : BYMONTH })}`,
    );
    return true;
  } catch {
    return false;
  }
}

/** A series has one time of day, so a single BYHOUR or BYMINUTE moves into the schedule. */
function applyTimeParts(schedule: Schedule, { BYHOUR, BYMINUTE }: RuleParts): Schedule {
  if (schedule.allDay || !(BYHOUR || BYMINUTE)) return schedule;
  const [hour, minute] = getTimePart(schedule.start).split(':');
  const midnight = buildWallTime(getDatePart(schedule.start), '00:00');
  const start = addMinutes(midnight, Number(BYHOUR ?? hour) * 60 + Number(BYMINUTE ?? minute));
  return moveTimedSchedule(schedule, start);
}

/** ical.js reads such a rule in the month of DTSTART, and the app's expansion in every month. */
function hasImplicitMonth(parts: RuleParts): boolean {
  const byParts = Object.keys(parts).filter((name) => name.startsWith('BY'));
  return parts.FREQ === 'YEARLY' && !parts.RSCALE && byParts.join() === 'BYMONTHDAY';
}

function readRuleText(component: IcsComponent): string | undefined {
  const rules = listProperties(component, 'RRULE');
  if (component.lines.has('EXRULE') || rules.some(({ value }) => value !== rules[0].value)) {
    throw new IcsEventError('unsupportedRule');
  }
  return readValue(component, ORIGINAL_RULE_PROPERTY) || rules.at(0)?.value;
}

export function readRecurrence(
  component: IcsComponent,
  schedule: Schedule,
  context: ReadContext,
): Recurrence {
  const ruleText = readRuleText(component);
  if (!ruleText) return { schedule, rrule: null };

  const parts = parseRuleParts(ruleText);
  const { BYHOUR, BYMINUTE, BYSECOND, ...dateParts } = parts;
  const hasSeveralTimes = [BYHOUR, BYMINUTE, BYSECOND].some((values) => values?.includes(','));
  if (SUB_DAILY_FREQUENCIES.includes(parts.FREQ ?? '') || (hasSeveralTimes && !schedule.allDay)) {
    throw new IcsEventError('subDailyRule');
  }
  if (!isValidRule(parts, schedule)) throw new IcsEventError('unsupportedRule');

  if (schedule.allDay && parts.UNTIL?.includes('T')) {
    const until = parseDateValue({ parameters: {}, value: parts.UNTIL }, component, context);
    dateParts.UNTIL = toAllDayDate(until, context).replaceAll('-', '');
  }
  if (hasImplicitMonth(dateParts)) dateParts.BYMONTH = String(getDateParts(schedule.start).month);
  const rrule = formatRuleParts(dateParts);
  if (rrule.length > LIMITS.rruleLength) throw new IcsEventError('unsupportedRule');
  return { schedule: applyTimeParts(schedule, parts), rrule };
}
