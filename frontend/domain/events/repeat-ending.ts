import type { IsoDate } from '../dates/iso-date';
import { toInstant } from '../dates/time-zone';
import { buildWallTime, fromUtcMilliseconds } from '../dates/wall-time';
import type { RepeatEnding } from './repeat-options';
import { formatRuleParts, parseRuleParts, parseUntilDate } from './rule-parts';
import type { ScheduleStart } from './schedule';

/** RFC 5545 requires a date for an all-day event and a UTC time for an event with a zone. */
function formatUntil(date: IsoDate, { tz }: ScheduleStart): string {
  const until = tz
    ? `${fromUtcMilliseconds(toInstant(buildWallTime(date, '23:59'), tz))}:59Z`
    : date;
  return until.replace(/[-:]/g, '');
}

export function parseEnding(rrule: string, schedule: ScheduleStart): RepeatEnding {
  const { COUNT, UNTIL } = parseRuleParts(rrule);
  const date = UNTIL && parseUntilDate(UNTIL, schedule);
  if (date) return { type: 'date', date };
  return Number(COUNT) > 0 ? { type: 'count', count: Number(COUNT) } : { type: 'never' };
}

export function replaceEnding(
  rrule: string,
  ending: RepeatEnding,
  schedule: ScheduleStart,
): string {
  return formatRuleParts({
    ...parseRuleParts(rrule),
    COUNT: ending.type === 'count' ? String(ending.count) : undefined,
    UNTIL: ending.type === 'date' ? formatUntil(ending.date, schedule) : undefined,
  });
}

export function isSameEnding(left: RepeatEnding, right: RepeatEnding): boolean {
  if (left.type === 'date' && right.type === 'date') return left.date === right.date;
  if (left.type === 'count' && right.type === 'count') return left.count === right.count;
  return left.type === right.type;
}
