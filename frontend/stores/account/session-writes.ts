import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { type Account, createSession, SESSION_RECORD_ID } from '@/domain/sync/session';
import { isPending, type StoredEvent } from '@/domain/sync/stored-event';

import { CALENDARS_FORMAT } from '../calendars-store';
import { EVENTS_FORMAT } from '../events-store';
import type { Collection } from '../storage/collection';
import type { CollectionFormat } from '../storage/shard';
import {
  ensureCalendarRemains,
  listAccountCalendars,
  listCalendarEvents,
  purgeCalendar,
  releaseCalendarId,
} from './calendar-writes';
import type { Replica } from './replica';
import { listUnsavedChanges } from './unsaved-store';

/**
 * A pending calendar or event of a signed-out account. It is stored apart, because a second account
 * on this phone may be a member of the same calendar and so use the same ids.
 */
interface SuspendedRecord {
  id: string;
  uid: string;
  calendar?: CalendarRecord;
  event?: StoredEvent;
}

export type SuspendedRecords = Collection<SuspendedRecord>;

export const SUSPENDED_RECORDS_FORMAT: CollectionFormat<SuspendedRecord> = {
  name: 'suspended-records',
  version: 1,
  getShardName: EVENTS_FORMAT.getShardName,
  isRecord(value): value is SuspendedRecord {
    const { calendar, event } = value as SuspendedRecord;
    return event ? EVENTS_FORMAT.isRecord(event) : CALENDARS_FORMAT.isRecord(calendar);
  },
};

/** Purges the calendars of signed-out accounts, keeping their pending changes. It is idempotent. */
export async function suspendSignedOutAccounts(
  replica: Replica,
  suspended: SuspendedRecords,
): Promise<void> {
  for (const calendar of replica.calendars.listRecords()) {
    const uid = calendar.accountUid;
    if (!uid || uid === replica.getSession()?.account.uid) continue;
    const pendingEvents = listCalendarEvents(replica, calendar.id).filter(isPending);
    if (calendar.pendingChange || pendingEvents.length > 0) {
      await suspended.write(() => ({
        upserts: [
          { id: `${calendar.id}/calendar/${uid}`, uid, calendar },
          ...pendingEvents.map((event) => ({ id: `${event.id}/event/${uid}`, uid, event })),
        ],
      }));
    }
    await purgeCalendar(replica, calendar.id);
  }
}

async function resumeAccount(
  replica: Replica,
  suspended: SuspendedRecords,
  uid: string,
): Promise<void> {
  const records = suspended.listRecords().filter((record) => record.uid === uid);
  const calendars = records.flatMap(({ calendar }) => calendar ?? []);
  for (const { id } of calendars) await releaseCalendarId(replica, id);
  await replica.calendars.write(() => ({ upserts: calendars }));
  await replica.events.write(() => ({ upserts: records.flatMap(({ event }) => event ?? []) }));
  await suspended.write(() => ({ removedIds: records.map(({ id }) => id) }));
}

/** Removing the session hides the account's records at once. The next launch finishes an interrupted purge. */
export async function endSession(replica: Replica, suspended: SuspendedRecords): Promise<void> {
  await ensureCalendarRemains(replica, ({ accountUid }) => accountUid !== undefined);
  await replica.session.write(() => ({ removedIds: [SESSION_RECORD_ID] }));
  await suspendSignedOutAccounts(replica, suspended);
}

/** The session is written last, so an interruption leaves the phone signed out with nothing lost. */
export async function startSession(
  replica: Replica,
  suspended: SuspendedRecords,
  account: Account,
): Promise<void> {
  const signInId = replica.createId();
  if (replica.getSession()?.account.uid === account.uid) {
    return replica.updateSession(() => ({ account, signInId, isDeletionUnconfirmed: false }));
  }
  await endSession(replica, suspended);
  await resumeAccount(replica, suspended, account.uid);
  await replica.session.write(() => ({ upserts: [createSession(account, signInId)] }));
}

/** Erases every record of the signed-in account, pending or not, and signs it out. */
export async function eraseAccount(replica: Replica, suspended: SuspendedRecords): Promise<void> {
  for (const { id } of listAccountCalendars(replica)) await purgeCalendar(replica, id);
  await replica.unsavedChanges.write(() => ({
    removedIds: listUnsavedChanges(replica).map(({ id }) => id),
  }));
  await endSession(replica, suspended);
}
