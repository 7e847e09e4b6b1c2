import { addDays, type IsoDate, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { toWallTime } from '../dates/time-zone';
import { buildWallTime, getDatePart, getTimePart, toUtcMilliseconds } from '../dates/wall-time';
import type { ScheduleStart } from './schedule';

/** The parts of an RFC 5545 RECUR value, in upper case: `{ FREQ: 'WEEKLY', BYDAY: 'MO,WE' }`. */
export type RuleParts = Partial<Record<string, string>>;

const UNTIL_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)\d\d(Z)?)?$/;

export function parseRuleParts(rrule: string): RuleParts {
  const parts = rrule.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  return Object.fromEntries(parts.map((part) => part.split('=')));
}

/** Omits the parts whose value is undefined. */
export function formatRuleParts(parts: RuleParts): string {
  return Object.entries(parts)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/**
 * Converts an UNTIL value (date, floating or UTC) to the last date, in the event's zone, on which
 * an occurrence may start. Returns null when `until` is malformed.
 */
export function parseUntilDate(until: string, { start, tz }: ScheduleStart): IsoDate | null {
  const match = UNTIL_PATTERN.exec(until);
  if (!match) return null;
  const [, year, month, day, hour = '23', minute = '59', utcSuffix] = match;
  const date = `${year}-${month}-${day}`;
  const wallTime = buildWallTime(date, `${hour}:${minute}`);
  const milliseconds = toUtcMilliseconds(wallTime);
  if (Number.isNaN(milliseconds)) return null;
  if (date > addDays(LAST_SUPPORTED_DATE, 1)) return LAST_SUPPORTED_DATE;
  if (!tz) return date;

  const limit = utcSuffix ? toWallTime(milliseconds, tz) : wallTime;
  return addDays(getDatePart(limit), getTimePart(limit) < getTimePart(start) ? -1 : 0);
}
