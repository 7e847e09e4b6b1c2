import { t } from '../../locales/i18n';
import { formatDateNear } from '../dates/format';
import { countDaysBetween, type IsoDate } from '../dates/iso-date';
import { toWallTime } from '../dates/time-zone';
import { getDatePart } from '../dates/wall-time';
import { buildLink } from '../links';
import { describeOccurrenceTime } from '../views/occurrence-text';
import type { EventReminder } from './event-reminders';
import type { DatedNotification } from './planned-notification';

function describeStartDate(startDate: IsoDate, deliveryDate: IsoDate): string {
  const dayCount = countDaysBetween(deliveryDate, startDate);
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('common.tomorrow') : formatDateNear(startDate, 'long', deliveryDate);
}

/** The body reads "Tomorrow · 10:00 – 11:00 am · Park Street", relative to the delivery date. */
export function buildEventNotification(
  { occurrence, leadMinutes, instant }: EventReminder,
  timeZone: string,
  uses24HourClock: boolean,
): DatedNotification {
  const { event, occurrenceDate } = occurrence;
  const startDate = getDatePart(occurrence.start);
  const details = [
    describeStartDate(startDate, getDatePart(toWallTime(instant, timeZone))),
    describeOccurrenceTime(occurrence, startDate, uses24HourClock),
    event.location,
  ];
  return {
    id: `event/${event.id}/${occurrenceDate}/${leadMinutes}`,
    kind: 'event',
    title: event.title,
    body: details.filter(Boolean).join(' · '),
    link: buildLink({ screen: 'event', eventId: event.id, occurrenceDate }),
    practiceIds: [],
    trigger: { type: 'date', instant },
  };
}
