import type { EventContent, EventRecord } from '@nofri/contracts/event';

import type { IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { getOccurrenceContent } from './occurrence-content';
import { getRulePattern, isSamePattern, isSamePeriod } from './rule-pattern';
import { hasOccurrenceAfter, hasOccurrenceBefore } from './series-dates';
import { isEndingKept } from './series-edits';
import { countShiftDays } from './series-move';

export type EditScope = 'this' | 'following' | 'all';

/** On the first occurrence `following` equals `all`. With one scope there is nothing to ask. */
export function listDeleteScopes(event: EventRecord, occurrenceDate: IsoDate): EditScope[] {
  if (!event.rrule) return ['all'];
  if (hasOccurrenceBefore(event, occurrenceDate)) return ['this', 'following', 'all'];
  return hasOccurrenceAfter(event, occurrenceDate) ? ['this', 'all'] : ['all'];
}

/** A changed date rewrites the days and the end date of a rule, so then only its period counts. */
function isRepeatKept(initial: EventContent, edited: EventContent): boolean {
  if (!initial.rrule || !edited.rrule) return false;
  const before = getRulePattern(initial.rrule, getDatePart(initial.start));
  const after = getRulePattern(edited.rrule, getDatePart(edited.start));
  if (countShiftDays(initial, edited) !== 0) return isSamePeriod(before, after);
  return isSamePattern(before, after) && isEndingKept(initial, edited);
}

/**
 * Like `listDeleteScopes`, without `this` when the repeat was edited, and without `all` when a later
 * occurrence changed its date, because `all` must keep the first date of the series.
 */
export function listSaveScopes(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
): EditScope[] {
  const initial = getOccurrenceContent(event, occurrenceDate);
  const scopes = listDeleteScopes(event, occurrenceDate);
  const isApplicable: Record<EditScope, boolean> = {
    this: isRepeatKept(initial, edited),
    following: true,
    all: !scopes.includes('following') || countShiftDays(initial, edited) === 0,
  };
  return scopes.filter((scope) => isApplicable[scope]);
}
