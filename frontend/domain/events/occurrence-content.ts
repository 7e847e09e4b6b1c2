import type { EventContent, EventRecord } from '@nofri/contracts/event';

import { type IsoDate, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { replaceEnding } from './repeat-ending';
import { parseRuleParts } from './rule-parts';
import { rebaseRrule } from './rule-pattern';
import { moveSchedule } from './schedule';
import { findPreviousOccurrenceDate } from './series-dates';

/** The editor has one ending, so `cutoffDate`, or COUNT beside UNTIL, becomes the last date. */
function getEditableRrule(event: EventRecord, occurrenceDate: IsoDate): string | null {
  if (!event.rrule) return null;
  const rrule = rebaseRrule(event.rrule, getDatePart(event.start), occurrenceDate);
  const { COUNT, UNTIL } = parseRuleParts(rrule);
  if (!event.cutoffDate && !(COUNT && UNTIL)) return rrule;
  const date = findPreviousOccurrenceDate(event, LAST_SUPPORTED_DATE) ?? occurrenceDate;
  return replaceEnding(rrule, { type: 'date', date }, event);
}

/** The editor's initial values for one occurrence, in the event's own zone. */
export function getOccurrenceContent(event: EventRecord, occurrenceDate: IsoDate): EventContent {
  const { calendarId, title, location, notes, reminders, assigneeUids } = event;
  return {
    calendarId,
    title,
    ...moveSchedule(event, event.rrule ? occurrenceDate : getDatePart(event.start)),
    location,
    notes,
    reminders,
    rrule: getEditableRrule(event, occurrenceDate),
    assigneeUids,
  };
}
