import type { EventDocument } from '@nofri/contracts/documents';
import { shallow } from 'zustand/vanilla/shallow';

import { isRegistered, mergeServerCalendar } from '@/domain/sync/calendar-changes';
import { findIncomingChanges, listOrphanedEvents } from '@/domain/sync/event-groups';
import { toStoredEvent } from '@/domain/sync/merge';
import { planServerWrite } from '@/domain/sync/server-edits';
import { hasUnsentContent, isPending, type StoredEvent } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';
import { hasFailureReason } from '@/services/account-error';
import type { RemoteAccount, ServerCalendar } from '@/services/backend';

import {
  listAccountCalendars,
  listCalendarEvents,
  purgeCalendar,
  releaseCalendarId,
} from './calendar-writes';
import { addUnsavedChanges, writeEdit } from './event-writes';
import type { Replica } from './replica';
import type { SyncContext } from './sync-context';

/** A document is null also if its calendar is not registered, or the user is no longer a member. */
function readDocuments(
  remote: RemoteAccount,
  events: readonly StoredEvent[],
): Promise<(EventDocument | null)[]> {
  return Promise.all(
    events.map(({ calendarId, id }) =>
      remote.readEvent(calendarId, id).catch((error) => {
        if (hasFailureReason(error, 'permissionDenied')) return null;
        throw error;
      }),
    ),
  );
}

/** Replaces `events` with their live `documents`, and removes those that have none. */
export function restoreServerCopies(
  replica: Replica,
  events: readonly StoredEvent[],
  documents: readonly (EventDocument | null)[],
): Promise<void> {
  const upserts = documents.flatMap((document) =>
    document && !document.deleted ? toStoredEvent(document) : [],
  );
  const removedIds = events
    .map(({ id }) => id)
    .filter((id) => !upserts.some((event) => event.id === id));
  return replica.events.write(() => ({ upserts, removedIds }));
}

/** Counts a record as absent on the server unless it has server stamps or one of `documents` is its own. */
function listOrphanCandidates(
  { events }: Replica,
  documents: readonly EventDocument[],
): StoredEvent[] {
  const matches = documents.filter(
    ({ id, calendarId }) => events.findRecord(id)?.calendarId === calendarId,
  );
  const originals = matches
    .filter(({ deleted }) => deleted)
    .flatMap(({ id }) => events.findRecord(id) ?? []);
  if (originals.length === 0) return [];
  const serverIds = new Set(matches.map(({ id }) => id));
  return listOrphanedEvents(
    events.listRecords().filter(({ id, fieldUpdatedAt }) => !fieldUpdatedAt && !serverIds.has(id)),
    originals,
  );
}

export async function storeServerEvents(
  { uid, replica, remote, runExclusive }: SyncContext,
  receivedDocuments: readonly EventDocument[],
): Promise<void> {
  // After a lost acknowledgement, the tombstone is this device's own and the new record exists.
  const newDocuments = await readDocuments(
    remote,
    listOrphanCandidates(replica, receivedDocuments),
  );
  await runExclusive(async () => {
    const documents = [...receivedDocuments, ...newDocuments]
      .filter((document) => document !== null)
      .filter(({ calendarId }) => replica.calendars.findRecord(calendarId)?.accountUid === uid);
    const orphanedEvents = listOrphanCandidates(replica, documents);
    await addUnsavedChanges(replica, orphanedEvents, 'eventDeleted');
    await replica.events.write(() => ({ removedIds: orphanedEvents.map(({ id }) => id) }));

    const write = planServerWrite(documents, replica.events.findRecord);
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
async function purgeLostCalendar(replica: Replica, calendarId: string): Promise<void> {
  const calendar = replica.calendars.findRecord(calendarId);
  if (!calendar) return;
  const pendingEvents = listCalendarEvents(replica, calendarId).filter(
    (event) => isPending(event) && !event.deleted,
  );
  const { movedEvents } = findIncomingChanges(replica.events.listRecords(), calendarId);

  const removal = calendar.pendingChange?.removal;
  if (!removal) replica.showNotice(t('sync.notices.calendarLost', { name: calendar.name }));
  if (removal !== 'delete') {
    await addUnsavedChanges(replica, pendingEvents, 'notMember');
    await writeEdit(replica, { upserts: movedEvents, removedIds: [] });
  }
  await purgeCalendar(replica, calendarId);
  replica.lostCalendars.set(calendarId, calendar);
}

function listSplitEvents({ calendars, events }: Replica, calendarId: string): StoredEvent[] {
  if (calendars.findRecord(calendarId)?.pendingChange?.removal === 'delete') return [];
  return findIncomingChanges(events.listRecords(), calendarId).splitEvents;
}

/** First reverts each unsent split into the calendar, whose original would otherwise be sent alone. */
async function removeLostCalendar(context: SyncContext, calendarId: string): Promise<void> {
  const { replica, remote, runExclusive } = context;
  const splitEvents = listSplitEvents(replica, calendarId);
  const documents = await readDocuments(remote, splitEvents);
  const isRemoved = await runExclusive(async () => {
    // An edit during the read can add a record whose document is not among `documents`.
    if (!shallow(splitEvents, listSplitEvents(replica, calendarId))) return false;
    await addUnsavedChanges(replica, splitEvents.filter(hasUnsentContent), 'notMember');
    await restoreServerCopies(replica, splitEvents, documents);
    await purgeLostCalendar(replica, calendarId);
    return true;
  });
  if (!isRemoved) await removeLostCalendar(context, calendarId);
}

/** Asks the server, and removes the calendar from this device if the user is not a member. */
export async function verifyMembership(context: SyncContext, calendarId: string): Promise<boolean> {
  const isMember = await context.remote.isMember(calendarId);
  if (!isMember) await removeLostCalendar(context, calendarId);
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
