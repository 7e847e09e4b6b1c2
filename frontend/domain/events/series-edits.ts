import type { EventContent, EventRecord } from '@nofri/contracts/event';

import { addDays, type IsoDate, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { getOccurrenceContent } from './occurrence-content';
import { isSameEnding, parseEnding, replaceEnding } from './repeat-ending';
import { adjustRrule } from './repeat-rule';
import { rebaseRrule } from './rule-pattern';
import { moveSchedule } from './schedule';
import {
  findPreviousOccurrenceDate,
  hasOccurrenceBefore,
  listScheduledDates,
} from './series-dates';
import { countShiftDays, createDateMapper } from './series-move';

export type SeriesContent = EventContent & Pick<EventRecord, 'exdates' | 'cutoffDate'>;

/** True when the endings differ by no more than what a changed schedule causes. */
export function isEndingKept(initial: EventContent, edited: EventContent): boolean {
  const adjustedRrule = adjustRrule(initial.rrule, initial, edited);
  if (!adjustedRrule || !edited.rrule) return false;
  return isSameEnding(parseEnding(adjustedRrule, edited), parseEnding(edited.rrule, edited));
}

/** When the pattern moves, its deleted occurrences and an unedited end date move with it. */
function moveExceptions(
  event: EventRecord,
  initial: EventContent,
  edited: EventContent,
): SeriesContent {
  const series = { ...edited, exdates: event.exdates, cutoffDate: null };
  if (!edited.rrule || countShiftDays(initial, edited) === 0) return series;

  const mapDate = createDateMapper(initial, edited);
  series.exdates = event.exdates
    .filter((date) => listScheduledDates(event, { startDate: date, endDate: date }).length > 0)
    .map((date) => mapDate(date) ?? date)
    .filter((date) => date !== getDatePart(edited.start));

  if (parseEnding(edited.rrule, edited).type === 'date' && isEndingKept(initial, edited)) {
    const lastDate = findPreviousOccurrenceDate(event, LAST_SUPPORTED_DATE);
    const date = lastDate && mapDate(lastDate);
    if (date) series.rrule = replaceEnding(edited.rrule, { type: 'date', date }, edited);
  }
  return series;
}

/**
 * The series from `occurrenceDate` onwards, with the edit applied. An unedited COUNT is reduced to
 * the remaining count; an edited one counts from this occurrence.
 */
export function editFollowingOccurrences(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
): SeriesContent {
  const initial = getOccurrenceContent(event, occurrenceDate);
  const series = moveExceptions(event, initial, edited);
  if (!series.rrule) return series;
  const ending = parseEnding(series.rrule, series);
  if (ending.type !== 'count' || !isEndingKept(initial, edited)) return series;

  const earlierRange = {
    startDate: getDatePart(event.start),
    endDate: addDays(occurrenceDate, -1),
  };
  const count = ending.count - listScheduledDates(event, earlierRange).length;
  return { ...series, rrule: replaceEnding(series.rrule, { type: 'count', count }, series) };
}

/**
 * The whole series with the edit of one occurrence applied. Its first date changes only when the
 * edit moves that occurrence to another date and the pattern follows.
 */
export function editAllOccurrences(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
): SeriesContent {
  const initial = getOccurrenceContent(event, occurrenceDate);
  const firstDate = getDatePart(event.start);

  if (edited.rrule === initial.rrule && countShiftDays(initial, edited) === 0) {
    const schedule = moveSchedule(edited, firstDate);
    const rrule = adjustRrule(event.rrule, event, schedule);
    return { ...edited, ...schedule, rrule, exdates: event.exdates, cutoffDate: event.cutoffDate };
  }
  if (!hasOccurrenceBefore(event, occurrenceDate)) {
    return editFollowingOccurrences(event, occurrenceDate, edited);
  }

  const series = moveExceptions(event, initial, edited);
  // Without a rule, the one event that remains is the occurrence that the editor showed.
  if (!series.rrule) return series;
  const startDate = createDateMapper(initial, edited)(firstDate) ?? firstDate;
  const rrule = rebaseRrule(series.rrule, getDatePart(edited.start), startDate);
  return { ...series, ...moveSchedule(edited, startDate), rrule };
}
