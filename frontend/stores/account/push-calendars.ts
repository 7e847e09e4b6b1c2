import { documentIdSchema } from '@nofri/contracts/documents';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { isRegistered, updatePendingChange } from '@/domain/sync/calendar-changes';
import { isPending } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';
import { hasFailureReason, checkAcceptance } from '@/services/account-error';

import {
  listAccountCalendars,
  listCalendarEvents,
  purgeCalendar,
  reassignIds,
  rewriteCalendar,
} from './calendar-writes';
import type { Replica } from './replica';
import { storeCalendarList, storeServerCalendar, verifyMembership } from './server-writes';
import type { SyncContext } from './sync-context';

/** Leaving waits until the user's edits have reached the calendar. */
export function listPushableCalendars(replica: Replica): CalendarRecord[] {
  return listAccountCalendars(replica).filter(({ id, pendingChange }) => {
    const isLeaving = pendingChange?.removal === 'leave' && !pendingChange.registration;
    return isLeaving ? !listCalendarEvents(replica, id).some(isPending) : pendingChange;
  });
}

/** A backup file can hold any id, and one that is no path segment would block the outbox. */
function hasValidIds(replica: Replica, calendarId: string): boolean {
  const eventIds = listCalendarEvents(replica, calendarId).map(({ id }) => id);
  return documentIdSchema.array().safeParse([calendarId, ...eventIds]).success;
}

async function registerWithNewIds(context: SyncContext, calendar: CalendarRecord): Promise<string> {
  const { replica, runExclusive } = context;
  const calendarId = await runExclusive(() =>
    reassignIds(replica, replica.calendars.findRecord(calendar.id) ?? calendar),
  );
  return registerCalendar(context, calendarId);
}

/** Sends a queued registration. Resolves with the calendar's id, which changes if it was taken. */
export async function registerCalendar(context: SyncContext, calendarId: string): Promise<string> {
  const { replica, remote } = context;
  const calendar = replica.calendars.findRecord(calendarId);
  if (!calendar?.pendingChange?.registration || calendar.kind === 'local') return calendarId;
  if (!isRegistered(calendar) && !hasValidIds(replica, calendarId)) {
    return registerWithNewIds(context, calendar);
  }
  const { name, color, kind } = calendar;
  const createdAt = new Date(calendar.createdAt).toISOString();
  try {
    const request = { calendarId, name, color, kind, createdAt };
    const document = await remote.callFunction('registerCalendar', request);
    await storeServerCalendar(context, { ...document, id: calendarId });
    return calendarId;
  } catch (error) {
    if (!hasFailureReason(error, 'calendarIdTaken')) throw error;
    if (isRegistered(calendar)) {
      await verifyMembership(context, calendarId);
      throw error;
    }
    return registerWithNewIds(context, calendar);
  }
}

async function pushRemoval(context: SyncContext, calendar: CalendarRecord): Promise<boolean> {
  const { uid, replica, remote } = context;
  const calendarId = calendar.id;
  const isAccepted = await checkAcceptance(
    calendar.pendingChange?.removal === 'delete'
      ? remote.callFunction('removeCalendar', { calendarId })
      : remote.callFunction('removeMember', { calendarId, uid }),
  );
  await context.runExclusive(() => purgeCalendar(replica, calendarId));
  return isAccepted || !isRegistered(calendar);
}

async function pushContent(context: SyncContext, calendar: CalendarRecord): Promise<boolean> {
  const { name, color } = calendar.pendingChange ?? {};
  const isAccepted = await checkAcceptance(
    context.remote.updateCalendar(calendar.id, { ...(name && { name }), ...(color && { color }) }),
  );
  await context.runExclusive(() =>
    rewriteCalendar(context.replica, calendar.id, (current) =>
      current.pendingChange?.name === name && current.pendingChange?.color === color
        ? updatePendingChange(current, { name: undefined, color: undefined })
        : current,
    ),
  );
  return isAccepted;
}

/** Sends one part of each calendar's pending change. The next cycle sends the next part. */
export async function pushCalendars(context: SyncContext): Promise<void> {
  for (const calendar of listPushableCalendars(context.replica)) {
    const { registration, removal } = calendar.pendingChange ?? {};
    if (registration && removal !== 'delete') {
      await registerCalendar(context, calendar.id);
    } else if (!(await (removal ? pushRemoval : pushContent)(context, calendar))) {
      context.replica.showNotice(t('sync.notices.calendarChangeRefused', { name: calendar.name }));
      await storeCalendarList(context, await context.remote.listCalendars());
    }
  }
}
