import type { EventDocument } from '@nofri/contracts/documents';

import { isRegistered, mergeServerCalendar } from '@/domain/sync/calendar-changes';
import { planServerWrite } from '@/domain/sync/server-edits';
import { isPending } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';
import type { ServerCalendar } from '@/services/backend';

import {
  listAccountCalendars,
  listCalendarEvents,
  purgeCalendar,
  releaseCalendarId,
} from './calendar-writes';
import { addUnsavedChanges, writeEdit } from './event-writes';
import type { Replica } from './replica';
import type { SyncContext } from './sync-context';

export function storeServerEvents(
  { uid, replica, runExclusive }: SyncContext,
  documents: readonly EventDocument[],
): Promise<void> {
  return runExclusive(async () => {
    const write = planServerWrite(
      documents.filter(
        ({ calendarId }) => replica.calendars.findRecord(calendarId)?.accountUid === uid,
      ),
      replica.events.findRecord,
    );
    await addUnsavedChanges(replica, write.rejectedEvents, 'eventDeleted');
    await addUnsavedChanges(replica, write.supersededEvents, 'superseded');
    await writeEdit(replica, { upserts: write.forwardedEdits, removedIds: [] });
    await replica.events.write(() => write);
  });
}

export function storeServerCalendar(
  { uid, replica, runExclusive }: SyncContext,
  document: ServerCalendar,
): Promise<void> {
  return runExclusive(async () => {
    await releaseCalendarId(replica, document.id);
    const stored = replica.calendars.findRecord(document.id);
    const merged = mergeServerCalendar(stored, document, uid);
    if (JSON.stringify(merged) === JSON.stringify(stored)) return;
    await replica.calendars.write(() => ({ upserts: [merged] }));
  });
}

/** Moves the calendar's pending edits to "Not saved", cancels unsent moves into it, and purges it. */
async function removeLostCalendar(replica: Replica, calendarId: string): Promise<void> {
  const calendar = replica.calendars.findRecord(calendarId);
  if (!calendar) return;
  const pendingEvents = listCalendarEvents(replica, calendarId).filter(
    (event) => isPending(event) && !event.deleted,
  );
  const pendingIds = new Set<string | undefined>(pendingEvents.map(({ id }) => id));
  const movedEvents = replica.events
    .listRecords()
    .filter(({ pendingChange }) => pendingIds.has(pendingChange?.replacementId));

  const removal = calendar.pendingChange?.removal;
  if (!removal) replica.showNotice(t('sync.notices.calendarLost', { name: calendar.name }));
  if (removal !== 'delete') {
    await addUnsavedChanges(replica, pendingEvents, 'notMember');
    await writeEdit(replica, { upserts: movedEvents, removedIds: [] });
  }
  await purgeCalendar(replica, calendarId);
  replica.lostCalendars.set(calendarId, calendar);
}

/** Asks the server, and removes the calendar from this device if the user is not a member. */
export async function verifyMembership(context: SyncContext, calendarId: string): Promise<boolean> {
  const isMember = await context.remote.isMember(calendarId);
  if (!isMember) await context.runExclusive(() => removeLostCalendar(context.replica, calendarId));
  return isMember;
}

/** A calendar missing from `documents` is verified first: the list may predate a join or an upload. */
export async function storeCalendarList(
  context: SyncContext,
  documents: readonly ServerCalendar[],
): Promise<void> {
  for (const document of documents) await storeServerCalendar(context, document);
  for (const { id } of listAccountCalendars(context.replica).filter(isRegistered)) {
    if (!documents.some((document) => document.id === id)) await verifyMembership(context, id);
  }
}
