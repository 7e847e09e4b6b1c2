import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import type { EventChanges } from '@/domain/events/event-changes';
import { rebaseEdit } from '@/domain/sync/event-fields';
import { type EditOptions, planLocalWrite } from '@/domain/sync/local-edits';
import { type StoredEvent, toEventRecord } from '@/domain/sync/stored-event';
import type { UnsavedReason } from '@/domain/sync/unsaved-change';
import { t } from '@/locales/i18n';

import type { Replica } from './replica';

/**
 * The caller ends the Undo period by calling one of these. A failed `undo` can be repeated. It fails
 * if a sign-out or a deletion has removed the event's calendar from this device.
 */
export interface UndoHandle {
  undo: () => Promise<void>;
  commit: () => void;
}

/** One record before and after an edit; undefined where it did not exist. */
interface Revision {
  id: string;
  before: StoredEvent | undefined;
  after: StoredEvent | undefined;
}

/** Adds the content of `events` to the "Not saved" list and shows the reason. Call it before discarding them. */
export async function addUnsavedChanges(
  replica: Replica,
  events: readonly EventRecord[],
  reason: UnsavedReason,
): Promise<void> {
  const upserts = events.flatMap((event) => {
    const calendar =
      replica.calendars.findRecord(event.calendarId) ?? replica.lostCalendars.get(event.calendarId);
    if (event.deleted || !calendar?.accountUid) return [];
    return {
      id: replica.createId(),
      accountUid: calendar.accountUid,
      event: toEventRecord(event),
      calendarName: calendar.name,
      reason,
      rejectedAt: replica.clock.getNow(),
    };
  });
  if (upserts.length === 0) return;
  await replica.unsavedChanges.write(() => ({ upserts }));
  replica.showNotice(
    t('sync.notices.unsaved', {
      count: upserts.length,
      title: upserts[0].event.title,
      reason: t(`sync.unsavedReasons.${reason}`),
    }),
  );
}

function planWrite(replica: Replica, changes: EventChanges, options: EditOptions): EventChanges {
  const session = replica.getSession();
  return planLocalWrite(changes, options, {
    findEvent: replica.events.findRecord,
    findAccount({ calendarId, fieldUpdatedAt }) {
      // The stamps identify a synced event whose calendar could not be read from storage.
      const isSynced = replica.calendars.findRecord(calendarId)?.accountUid ?? fieldUpdatedAt;
      return isSynced ? session?.account : undefined;
    },
    now: replica.clock.getNow() + (session?.clockOffset ?? 0),
    createId: replica.createId,
  });
}

/** The synced new records of a split or move whose original was deleted while the editor was open. */
function listOrphanedUpserts(
  { calendars, events }: Replica,
  { upserts, removedIds }: EventChanges,
  { baseEvent }: EditOptions,
): EventRecord[] {
  const isSynced = ({ calendarId }: EventRecord): boolean =>
    calendars.findRecord(calendarId)?.accountUid !== undefined;
  if (!baseEvent || !isSynced(baseEvent) || events.findRecord(baseEvent.id)) return [];
  const changedIds = [...upserts.map(({ id }) => id), ...removedIds];
  if (!changedIds.includes(baseEvent.id)) return [];
  return upserts.filter((event) => event.id !== baseEvent.id && isSynced(event));
}

export function writeEdit(
  replica: Replica,
  changes: EventChanges,
  options: EditOptions = {},
): Promise<void> {
  const orphanedEvents = listOrphanedUpserts(replica, changes, options);
  if (orphanedEvents.length > 0) return addUnsavedChanges(replica, orphanedEvents, 'eventDeleted');
  const refusedEvents = changes.upserts.filter(
    ({ calendarId }) =>
      replica.lostCalendars.has(calendarId) && !replica.calendars.findRecord(calendarId),
  );
  return refusedEvents.length > 0
    ? addUnsavedChanges(replica, refusedEvents, 'notMember')
    : replica.events.write(() => planWrite(replica, changes, options));
}

/** Restores an unchanged record exactly. In one that has changed since, it reverts only the edit. */
async function revertRevisions(replica: Replica, revisions: Revision[]): Promise<void> {
  const restoredEvents: StoredEvent[] = [];
  const revertedEvents: EventRecord[] = [];
  for (const { id, before, after } of revisions) {
    if (!before) continue;
    const current = replica.events.findRecord(id);
    if (current === after) restoredEvents.push(before);
    else revertedEvents.push(current && after ? rebaseEdit(current, after, before) : before);
  }
  await writeEdit(replica, { upserts: revertedEvents, removedIds: [] });
  await replica.events.write(() => ({
    upserts: restoredEvents,
    removedIds: revisions.filter(({ before }) => !before).map(({ id }) => id),
  }));
}

/** A lost calendar passes, because `writeEdit` adds its events to "Not saved". */
function assertCalendarRemains(replica: Replica, { id, accountUid }: CalendarRecord): void {
  const calendar = replica.calendars.findRecord(id) ?? replica.lostCalendars.get(id);
  if (!calendar || (accountUid && accountUid !== replica.getSession()?.account.uid)) {
    throw new Error(`Cannot undo the edit: calendar ${id} was removed from this device.`);
  }
}

export async function writeUndoableEdit(
  replica: Replica,
  changes: EventChanges,
): Promise<UndoHandle> {
  const { events, undoHolds } = replica;
  const write = planWrite(replica, changes, {});
  const eventIds = [...write.upserts.map(({ id }) => id), ...write.removedIds];
  const earlierEvents = eventIds.map(events.findRecord);
  const calendars = replica.calendars
    .listRecords()
    .filter(({ id }) => earlierEvents.some((event) => event?.calendarId === id));
  await events.write(() => write);
  const revisions = eventIds.map((id, index) => ({
    id,
    before: earlierEvents[index],
    after: events.findRecord(id),
  }));

  // The worker reads the outbox under the lock that the caller holds, so it sees this hold in time.
  const hold = new Set(eventIds);
  undoHolds.setState((holds) => [...holds, hold], true);
  const releaseHold = (): void =>
    undoHolds.setState((holds) => holds.filter((other) => other !== hold), true);
  return {
    undo: () =>
      replica.runExclusive(async () => {
        calendars.forEach((calendar) => assertCalendarRemains(replica, calendar));
        await revertRevisions(replica, revisions);
        releaseHold();
      }),
    commit: releaseHold,
  };
}
