import { isRegistered } from '@/domain/sync/calendar-changes';
import {
  buildBatches,
  clampFutureStamps,
  type EventGroup,
  listCalendarIds,
  listReadyGroups,
  MAX_BATCH_SIZE,
} from '@/domain/sync/outbox';
import { isPending, type StoredEvent } from '@/domain/sync/stored-event';
import { t } from '@/locales/i18n';
import { checkAcceptance, hasFailureReason } from '@/services/account-error';

import { listAccountCalendars } from './calendar-writes';
import type { Connection } from './connection';
import { addUnsavedChanges } from './event-writes';
import type { Replica } from './replica';
import { restoreServerCopies, verifyMembership } from './server-writes';

/** A transaction reads each document in a request of its own, and concurrency hides that latency. */
const CONCURRENT_BATCH_COUNT = 2;

/** A group waits for its calendars' registration and for the end of an Undo period. */
export function listPushableGroups(replica: Replica): EventGroup[] {
  const calendars = listAccountCalendars(replica).filter(
    ({ pendingChange }) => pendingChange?.removal !== 'delete',
  );
  const isRegisteredById = new Map(
    calendars.map((calendar) => [calendar.id, isRegistered(calendar)]),
  );
  const holds = replica.undoHolds.getState();
  return listReadyGroups(
    replica.events
      .listRecords()
      .filter((event) => isRegisteredById.has(event.calendarId) && isPending(event)),
    ({ id, calendarId }) =>
      isRegisteredById.get(calendarId) === true && !holds.some((hold) => hold.has(id)),
  );
}

function isUnchanged(replica: Replica, group: EventGroup): boolean {
  return group.every((event) => replica.events.findRecord(event.id) === event);
}

/** Resolves with false if the security rules refuse the transaction. */
function sendEvents({ remote, storeEvents }: Connection, events: StoredEvent[]): Promise<boolean> {
  return checkAcceptance(remote.pushEvents(events).then(storeEvents));
}

/** Keeps the content of a refused group in "Not saved", and restores the server's copies. */
async function rejectGroup(connection: Connection, group: EventGroup): Promise<void> {
  const { uid, replica, remote } = connection;
  const documents = await Promise.all(
    group.map(({ calendarId, id }) => remote.readEvent(calendarId, id)),
  );
  const isCreator = documents.every(
    (document) => !document || document.deleted || document.createdByUid === uid,
  );
  await connection.runExclusive(async () => {
    if (!isUnchanged(replica, group)) return;
    if (group.every(({ deleted }) => deleted)) {
      replica.showNotice(t('sync.notices.deletionRefused', { title: group[0].title }));
    }
    await addUnsavedChanges(replica, group, isCreator ? 'refused' : 'notCreator');
    await restoreServerCopies(replica, group, documents);
  });
}

/** After a refusal, finds the groups at fault by sending each one alone. */
async function retryGroups(connection: Connection, groups: EventGroup[]): Promise<void> {
  for (const calendarId of listCalendarIds(groups.flat())) {
    await verifyMembership(connection, calendarId);
  }
  for (const group of groups) {
    // A group that has been edited or purged since is left to the next cycle.
    if (!isUnchanged(connection.replica, group)) continue;
    if (!(await sendEvents(connection, group))) await rejectGroup(connection, group);
  }
}

/** Returns only the first batches, so that a long upload delays neither a pull nor a user's action. */
function prepareBatches(connection: Connection, maxBatchSize: number): Promise<EventGroup[][]> {
  const { replica } = connection;
  return connection.runExclusive(async () => {
    // Stored before it is sent, so that a retry after a lost acknowledgement has the same stamp.
    await replica.events.write(() => ({
      upserts: clampFutureStamps(listPushableGroups(replica).flat(), connection.getServerTime()),
    }));
    return buildBatches(listPushableGroups(replica), maxBatchSize).slice(0, CONCURRENT_BATCH_COUNT);
  });
}

/**
 * The returned function sends the next batches. A transaction's duration grows with its size, so
 * each timeout halves the batch size until the outbox is empty.
 */
export function createEventPusher(): (connection: Connection) => Promise<void> {
  let maxBatchSize = MAX_BATCH_SIZE;

  async function pushBatch(connection: Connection, groups: EventGroup[]): Promise<void> {
    const events = groups.flat();
    const isAccepted = await sendEvents(connection, events).catch((error) => {
      if (hasFailureReason(error, 'timeout')) {
        maxBatchSize = Math.min(maxBatchSize, Math.ceil(events.length / 2));
      }
      throw error;
    });
    if (!isAccepted) await retryGroups(connection, groups);
  }

  return async (connection) => {
    const batches = await prepareBatches(connection, maxBatchSize);
    const pushes = batches.map((groups) => pushBatch(connection, groups));
    // No push may outlast its cycle, even when another one fails.
    await Promise.all(pushes).finally(() => Promise.allSettled(pushes));
    if (listPushableGroups(connection.replica).length === 0) maxBatchSize = MAX_BATCH_SIZE;
  };
}
