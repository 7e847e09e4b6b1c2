import { t } from '../../locales/i18n';
import { formatDateNear } from '../dates/format';
import type { IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import type { Occurrence } from '../events/occurrences';
import { describeOccurrenceTime } from '../views/occurrence-text';

interface ScheduleText {
  dateText: string;
  timeText: string;
}

/** The date and time of an occurrence that is not listed under a day. */
export function describeSchedule(
  occurrence: Occurrence,
  today: IsoDate,
  uses24HourClock: boolean,
): ScheduleText {
  const { event, start, end } = occurrence;
  const startDate = getDatePart(start);
  const dates = event.allDay && end !== start ? [start, end] : [startDate];
  return {
    dateText: dates.map((date) => formatDateNear(date, 'long', today)).join(' – '),
    timeText: event.allDay
      ? t('calendar.allDay')
      : describeOccurrenceTime(occurrence, startDate, uses24HourClock),
  };
}
