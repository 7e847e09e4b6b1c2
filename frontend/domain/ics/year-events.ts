import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import { formatCopticDate, getObservanceName } from '../church/church-text';
import { listYearObservances, type Observance } from '../church/observances';
import { createEvent } from '../events/event-edits';

function describeCopticDates({ startDate, endDate }: Observance): string {
  const [start, end] = [startDate, endDate].map(formatCopticDate);
  return start === end ? start : t('transfer.dateSpan.bounded', { start, end });
}

/** The ids are stable, so a fast that spans two years' files is imported once. */
export function listYearEvents(year: number, now: string): EventRecord[] {
  return listYearObservances(year).flatMap((observance) => {
    const { id } = observance.kind === 'feast' ? observance.feast : observance.season;
    const content = {
      calendarId: 'church-year',
      title: getObservanceName(observance),
      allDay: true,
      start: observance.startDate,
      end: observance.endDate,
      tz: null,
      location: null,
      notes: describeCopticDates(observance),
      reminders: [],
      rrule: null,
      assigneeUids: [],
    };
    return createEvent(content, {
      now,
      newId: `nofri-${observance.kind}-${id}-${observance.startDate}`,
    }).upserts;
  });
}
