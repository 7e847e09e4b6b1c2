import type { CalendarContent } from '@nofri/contracts/calendar';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import { isAccessible, updatePendingChange } from '@/domain/sync/calendar-changes';
import { copyEvent, type StoredEvent } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';

import { getTimestamp } from '../timestamp';
import type { Replica } from './replica';

export function listAccessibleCalendars(replica: Replica): CalendarRecord[] {
  return replica.calendars
    .listRecords()
    .filter((calendar) => isAccessible(calendar, replica.getSession()?.account.uid))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** The signed-in account's calendars, those with a queued removal included. */
export function listAccountCalendars(replica: Replica): CalendarRecord[] {
  const uid = replica.getSession()?.account.uid;
  return replica.calendars.listRecords().filter(({ accountUid }) => uid && accountUid === uid);
}

export function listCalendarEvents(replica: Replica, calendarId: string): StoredEvent[] {
  return replica.events.listRecords().filter((event) => event.calendarId === calendarId);
}

export async function addLocalCalendar(
  replica: Replica,
  { name, color }: CalendarContent = {
    name: t('app.defaultCalendarName'),
    color: CALENDAR_COLORS.blue,
  },
): Promise<CalendarRecord> {
  const createdAt = getTimestamp(replica.clock);
  const calendar: CalendarRecord = {
    id: replica.createId(),
    name,
    color,
    kind: 'local',
    ownerUid: null,
    memberUids: [],
    members: {},
    hidden: false,
    createdAt,
    updatedAt: createdAt,
  };
  await replica.calendars.write(() => ({ upserts: [calendar] }));
  return calendar;
}

/** Call it before calendars disappear, so that the user has one to write to at every moment. */
export async function ensureCalendarRemains(
  replica: Replica,
  willDisappear: (calendar: CalendarRecord) => boolean,
): Promise<void> {
  if (listAccessibleCalendars(replica).every(willDisappear)) await addLocalCalendar(replica);
}

/** Writes nothing if the calendar is not stored or `update` returns its argument. */
export function rewriteCalendar(
  { calendars }: Replica,
  calendarId: string,
  update: (calendar: CalendarRecord) => CalendarRecord,
): Promise<void> {
  return calendars.write(() => {
    const calendar = calendars.findRecord(calendarId);
    const updated = calendar && update(calendar);
    return { upserts: updated && updated !== calendar ? [updated] : [] };
  });
}

/** Erases a calendar from this device. The cursor goes first, so an interruption causes a full pull. */
export async function purgeCalendar(replica: Replica, calendarId: string): Promise<void> {
  await ensureCalendarRemains(replica, ({ id }) => id === calendarId);
  await replica.updateSession(({ cursors }) => ({
    cursors: { ...cursors, [calendarId]: undefined },
  }));
  await replica.events.write(() => ({
    removedIds: listCalendarEvents(replica, calendarId).map(({ id }) => id),
  }));
  await replica.calendars.write(() => ({ removedIds: [calendarId] }));
}

/** Purges a local calendar. Hides a synced one and queues `removal`; a member can only leave. */
export async function removeCalendar(
  replica: Replica,
  calendarId: string,
  removal: 'leave' | 'delete',
): Promise<void> {
  if (!replica.calendars.findRecord(calendarId)?.accountUid) {
    return purgeCalendar(replica, calendarId);
  }
  await ensureCalendarRemains(replica, ({ id }) => id === calendarId);
  await rewriteCalendar(replica, calendarId, (calendar) =>
    updatePendingChange(calendar, {
      removal: calendar.ownerUid === calendar.accountUid ? removal : 'leave',
    }),
  );
}

/**
 * Gives new ids to an unregistered calendar and its events, and returns the calendar's. A restored
 * backup can hold ids that the server already knows.
 */
export async function reassignIds(replica: Replica, calendar: CalendarRecord): Promise<string> {
  const calendarId = replica.createId();
  await replica.calendars.write(() => ({ upserts: [{ ...calendar, id: calendarId }] }));
  await replica.events.write(() => ({
    upserts: listCalendarEvents(replica, calendar.id)
      .filter(({ deleted }) => !deleted)
      .map((event) => copyEvent(event, replica.createId(), calendarId)),
  }));
  await purgeCalendar(replica, calendar.id);
  replica.reassignedCalendarIds.set(calendar.id, calendarId);
  return calendarId;
}

/** The current id of a local calendar that an open screen knows as `calendarId`. */
export function resolveLocalCalendarId(replica: Replica, calendarId: string): string {
  if (replica.calendars.findRecord(calendarId)?.kind === 'local') return calendarId;
  return replica.reassignedCalendarIds.get(calendarId) ?? calendarId;
}

/** Frees `calendarId` for an account's calendar, so that a local one is never uploaded unasked. */
export async function releaseCalendarId(replica: Replica, calendarId: string): Promise<void> {
  const calendar = replica.calendars.findRecord(calendarId);
  if (calendar && !calendar.accountUid) await reassignIds(replica, calendar);
}
