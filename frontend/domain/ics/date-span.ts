import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import { formatDate } from '../dates/format';
import { FIRST_SUPPORTED_DATE, type IsoDate, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { getLastCoveredDate } from '../events/occurrences';
import { parseEnding } from '../events/repeat-ending';
import { moveSchedule } from '../events/schedule';
import { findPreviousOccurrenceDate, listOccurrenceDates } from '../events/series-dates';
import type { Steps } from '../steps';

function isEndless(event: EventRecord): boolean {
  return (
    event.rrule !== null && !event.cutoffDate && parseEnding(event.rrule, event).type === 'never'
  );
}

function findLastDate(event: EventRecord): IsoDate {
  if (!event.rrule) return getLastCoveredDate(event);
  const startDate = getDatePart(event.start);
  // COUNT needs one expansion from the start. Any other ending is searched from its last date.
  const lastDate =
    parseEnding(event.rrule, event).type === 'count'
      ? listOccurrenceDates(event, { startDate, endDate: LAST_SUPPORTED_DATE }).at(-1)
      : findPreviousOccurrenceDate(event, LAST_SUPPORTED_DATE);
  return getLastCoveredDate(moveSchedule(event, lastDate ?? startDate));
}

/** Returns "3 February 2027 to 9 May 2027" or "3 February 2027 onwards". `events` is not empty. */
export function* describeDateSpan(events: readonly EventRecord[]): Steps<string> {
  const firstStart = events.reduce(
    (min, { start }) => (start < min ? start : min),
    LAST_SUPPORTED_DATE,
  );
  const start = formatDate(getDatePart(firstStart), 'dayMonthYear');
  if (events.some(isEndless)) return t('transfer.dateSpan.endless', { start });

  let lastDate = FIRST_SUPPORTED_DATE;
  for (const [index, event] of events.entries()) {
    const date = findLastDate(event);
    if (date > lastDate) lastDate = date;
    if (event.rrule) yield (index + 1) / events.length;
  }
  const end = formatDate(lastDate, 'dayMonthYear');
  return start === end ? start : t('transfer.dateSpan.bounded', { start, end });
}
