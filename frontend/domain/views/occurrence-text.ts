import { t } from '../../locales/i18n';
import { formatDate, formatTime } from '../dates/format';
import { countDaysBetween, type IsoDate } from '../dates/iso-date';
import { getDatePart, getTimePart, type WallTime } from '../dates/wall-time';
import type { Occurrence } from '../events/occurrences';

/** When `occurrence` takes place, as listed under `date`: "10:00 – 11:00 am" or "Day 2 of 3". */
export function describeOccurrenceTime(
  { event, start, end }: Occurrence,
  date: IsoDate,
  uses24HourClock: boolean,
): string {
  if (event.allDay) {
    if (start === end) return t('calendar.allDay');
    return t('calendar.dayOfSpan', {
      day: countDaysBetween(start, date) + 1,
      total: countDaysBetween(start, end) + 1,
    });
  }

  function formatEndpoint(wallTime: WallTime): string {
    const time = formatTime(getTimePart(wallTime), uses24HourClock);
    return wallTime.startsWith(date)
      ? time
      : `${formatDate(getDatePart(wallTime), 'dayShortMonth')}, ${time}`;
  }

  const startText = formatEndpoint(start);
  const endText = formatEndpoint(end);
  if (start === end) return startText;
  const [startDigits, startPeriod] = startText.split(' ');
  const sharesPeriod =
    start.startsWith(date) && end.startsWith(date) && endText.endsWith(` ${startPeriod}`);
  return `${sharesPeriod ? startDigits : startText} – ${endText}`;
}
