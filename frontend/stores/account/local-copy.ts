import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import { copyEvent } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';

import { addLocalCalendar, listAccessibleCalendars, listCalendarEvents } from './calendar-writes';
import type { Replica } from './replica';
import { listUnsavedChanges } from './unsaved-store';

function getContentKey(event: EventRecord): string {
  return JSON.stringify(copyEvent(event, '', ''));
}

/** A repeated call, as after a failed deletion, adds only what the earlier copy lacks. */
async function copyCalendar(
  replica: Replica,
  source: Pick<CalendarRecord, 'id' | 'name' | 'color'>,
  events: EventRecord[],
): Promise<void> {
  const earlierId = replica.getSession()?.localCopyIds?.[source.id];
  const { id: copyId } =
    listAccessibleCalendars(replica).find(({ id, kind }) => id === earlierId && kind === 'local') ??
    (await addLocalCalendar(replica, source));
  await replica.updateSession(({ localCopyIds }) => ({
    localCopyIds: { ...localCopyIds, [source.id]: copyId },
  }));
  const copiedKeys = new Set(listCalendarEvents(replica, copyId).map(getContentKey));
  await replica.events.write(() => ({
    upserts: events
      .filter((event) => !event.deleted && !copiedKeys.has(getContentKey(event)))
      .map((event) => copyEvent(event, replica.createId(), copyId)),
  }));
}

/** Copies each of the account's calendars, and its "Not saved" list, into a local calendar. */
export async function copyAccountToDevice(replica: Replica): Promise<void> {
  for (const calendar of listAccessibleCalendars(replica)) {
    if (!calendar.accountUid) continue;
    await copyCalendar(replica, calendar, listCalendarEvents(replica, calendar.id));
  }
  const unsavedEvents = listUnsavedChanges(replica).map(({ event }) => event);
  if (unsavedEvents.length === 0) return;
  const source = {
    id: 'unsaved',
    name: t('sync.unsavedCalendarName'),
    color: CALENDAR_COLORS.grey,
  };
  await copyCalendar(replica, source, unsavedEvents);
}
