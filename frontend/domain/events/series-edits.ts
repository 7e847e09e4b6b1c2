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
 * The series from `occurrenceDate` onwards, with the edit applied. The editor shows an existing COUNT
 * as the total, so the earlier dates are subtracted from it, down to the edited occurrence alone. A
 * COUNT that replaces another ending starts at `occurrenceDate`.
 */
export function editFollowingOccurrences(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
): SeriesContent {
  const initial = getOccurrenceContent(event, occurrenceDate);
  const series = moveExceptions(event, initial, edited);
  if (!initial.rrule || !series.rrule) return series;
  const ending = parseEnding(series.rrule, series);
  if (ending.type !== 'count' || parseEnding(initial.rrule, initial).type !== 'count')
    return series;

  const earlierRange = {
    startDate: getDatePart(event.start),
    endDate: addDays(occurrenceDate, -1),
  };
  const count = Math.max(1, ending.count - listScheduledDates(event, earlierRange).length);
  return { ...series, rrule: replaceEnding(series.rrule, { type: 'count', count }, series) };
}

/** `editFollowingOccurrences` for a new record, which needs only the exdates after its start. */
export function copyFollowingOccurrences(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
): SeriesContent {
  const series = editFollowingOccurrences(event, occurrenceDate, edited);
  const exdates = event.rrule && series.rrule ? series.exdates : [];
  return { ...series, exdates: exdates.filter((date) => date > series.start) };
}

/**
 * The whole series with the edit of one occurrence applied. `edited` may have another date only when
 * `occurrenceDate` is the first occurrence; `listSaveScopes` ensures this.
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

  const series = { ...edited, exdates: event.exdates, cutoffDate: null };
  // Without a rule, the one event that remains is the occurrence that the editor showed.
  if (!series.rrule) return series;
  const rrule = rebaseRrule(series.rrule, occurrenceDate, firstDate);
  return { ...series, ...moveSchedule(edited, firstDate), rrule };
}
