import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import { formatDate, formatDateNear, formatTime } from '../dates/format';
import { addDays, clampToSupportedDate, type IsoDate } from '../dates/iso-date';
import type { Instant } from '../dates/time-zone';
import { buildWallTime, getDatePart, getTimePart, type WallTime } from '../dates/wall-time';
import { expandOccurrences, getLastCoveredDate, type Occurrence } from '../events/occurrences';

/** `text` applies from the date `from` until a later item of the same list applies. */
interface DatedLabel {
  from: IsoDate;
  text: string;
}

export interface WidgetEvent {
  title: string;
  /** The calendar's colour in the light palette. */
  color: string;
  link: string;
  endsAt: Instant;
  timeLabels: DatedLabel[];
}

/** A dense calendar is expanded for days, a sparse one for up to five years. */
const SEARCH_DAY_COUNTS = [1, 7, 31, 122, 366, 1826];

export function getExclusiveEnd({ event, end }: Occurrence): WallTime {
  return event.allDay ? buildWallTime(addDays(end, 1), '00:00') : end;
}

/** Lists, by start, the first `limit` occurrences that end after `now`. */
export function listUpcomingOccurrences(
  events: readonly EventRecord[],
  { now, timeZone, limit }: { now: WallTime; timeZone: string; limit: number },
): Occurrence[] {
  const startDate = getDatePart(now);
  let occurrences: Occurrence[] = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const endDate = clampToSupportedDate(addDays(startDate, dayCount));
    occurrences = expandOccurrences(events, { startDate, endDate, timeZone }).filter(
      (occurrence) => getExclusiveEnd(occurrence) > now,
    );
    if (occurrences.length >= limit) break;
  }
  return occurrences.slice(0, limit);
}

/** As the date advances: "12 Feb, 8:00 am", "Fri 8:00 am", "8:00 am", then "Until 14 Feb". */
export function listTimeLabels(
  occurrence: Occurrence,
  today: IsoDate,
  uses24HourClock: boolean,
): DatedLabel[] {
  const { event, start, end } = occurrence;
  const formatTimePart = (wallTime: WallTime): string | null =>
    event.allDay ? null : formatTime(getTimePart(wallTime), uses24HourClock);
  const startDate = getDatePart(start);
  const startTime = formatTimePart(start);
  const date = formatDateNear(startDate, 'dayShortMonth', today);
  const weekday = formatDate(startDate, startTime ? 'shortWeekday' : 'weekday');
  const labels = [
    { from: today, text: startTime ? `${date}, ${startTime}` : date },
    { from: addDays(startDate, -6), text: startTime ? `${weekday} ${startTime}` : weekday },
    { from: startDate, text: startTime ?? t('calendar.allDay') },
  ];

  const lastDate = getLastCoveredDate(occurrence);
  if (lastDate > startDate) {
    const lastDay = formatDateNear(lastDate, 'dayShortMonth', today);
    const endTime = formatTimePart(end);
    labels.push(
      { from: addDays(startDate, 1), text: t('widgets.until', { end: lastDay }) },
      {
        from: getDatePart(end),
        text: endTime ? t('widgets.until', { end: endTime }) : t('calendar.allDay'),
      },
    );
  }
  return labels;
}
