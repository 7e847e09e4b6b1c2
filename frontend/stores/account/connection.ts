import type { EventDocument } from '@nofri/contracts/documents';

import type { Instant } from '@/domain/dates/time-zone';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/wall-time';
import { isRegistered } from '@/domain/sync/calendar-changes';
import { computeClockOffset } from '@/domain/sync/outbox';
import { AccountError, hasFailureReason } from '@/services/account-error';
import type { Unsubscribe } from '@/services/system';

import { listAccountCalendars } from './calendar-writes';
import { getFailureReason } from './result';
import { storeCalendarList, storeServerEvents, verifyMembership } from './server-writes';
import type { SyncContext } from './sync-context';

/** `syncedAt` is a write's request time, so a write can commit after a pull with a later time. */
const CURSOR_MARGIN_MS = 10 * MILLISECONDS_PER_MINUTE;

/** A calendar could not be pulled. It is thrown only after all that is ready has been pushed. */
export class PullError extends AccountError {}

/** The state of sync from one foreground, reconnect or retry until the next. */
export interface Connection extends SyncContext {
  getServerTime: () => Instant;
  storeEvents: (documents: EventDocument[]) => Promise<void>;
  hasUpdates: () => boolean;
  /** Stores what the listeners have received, then pulls each calendar that is new to this connection. */
  pullUpdates: () => Promise<void>;
  /** `pullUpdates` records a calendar's failure and continues. The next connection retries it. */
  findPullError: () => PullError | undefined;
  /** Listens to the calendar list and to each pulled calendar, or to nothing. */
  setListening: (shouldListen: boolean) => void;
}

/** The returned function advances by a monotonic clock, which the user cannot set. */
async function readServerClock(context: SyncContext): Promise<() => Instant> {
  const { replica, remote, runExclusive } = context;
  const serverTime = await remote.readServerTime();
  const readAt = performance.now();
  const clockOffset = computeClockOffset(serverTime, replica.clock.getNow());
  await runExclusive(() => replica.updateSession(() => ({ clockOffset })));
  return () => serverTime + Math.floor(performance.now() - readAt);
}

async function pullProfile({ replica, remote, updateAccount }: SyncContext): Promise<void> {
  const earlierAccount = replica.getSession()?.account;
  const profile = await remote.readProfile();
  // A change made on this device during the read is newer than `profile`.
  await updateAccount((account) => (profile && account === earlierAccount ? profile : {}));
}

/** Listeners only queue what they receive and call `onUpdate`, so no pull overlaps a push. */
export async function openConnection(
  context: SyncContext,
  onUpdate: () => void,
): Promise<Connection> {
  const { replica, remote, runExclusive } = context;
  const getServerTime = await readServerClock(context);
  const [calendarList] = await Promise.all([remote.listCalendars(), pullProfile(context)]);
  await storeCalendarList(context, calendarList);

  const updates: (() => Promise<void>)[] = [];
  const pulledIds = new Set<string>();
  const pullErrors = new Map<string, PullError>();
  const deletedPaths = new Set<string>();
  const eventListeners = new Map<string, Unsubscribe>();
  let calendarListener: Unsubscribe | undefined;

  const getCursor = (calendarId: string): Instant | undefined =>
    replica.getSession()?.cursors[calendarId];
  // A purge removes the cursor, so a calendar that is left and joined again is pulled again.
  const isPulled = (calendarId: string): boolean =>
    pulledIds.has(calendarId) && getCursor(calendarId) !== undefined;
  const listUnpulledIds = (): string[] =>
    listAccountCalendars(replica)
      .filter((calendar) => isRegistered(calendar) && !calendar.pendingChange?.removal)
      .map(({ id }) => id)
      .filter((id) => !isPulled(id));
  const listPullableIds = (): string[] => listUnpulledIds().filter((id) => !pullErrors.has(id));

  function queueUpdate(update: () => Promise<void>): void {
    updates.push(update);
    onUpdate();
  }

  /** An acknowledged tombstone removes its record, which an older snapshot must not bring back. */
  function storeEvents(documents: EventDocument[]): Promise<void> {
    const currentDocuments = documents.filter(({ calendarId, id, deleted }) => {
      if (deleted) deletedPaths.add(`${calendarId}/${id}`);
      return deleted || !deletedPaths.has(`${calendarId}/${id}`);
    });
    return storeServerEvents(context, currentDocuments);
  }

  function storeCursor(calendarId: string, cursor: Instant): Promise<void> {
    return runExclusive(() =>
      replica.updateSession(({ cursors }) => ({
        cursors: { ...cursors, [calendarId]: cursor },
      })),
    );
  }

  async function handleReadError(calendarId: string, error: unknown): Promise<void> {
    const isDenied = hasFailureReason(error, 'permissionDenied');
    if (!isDenied || (await verifyMembership(context, calendarId))) throw error;
  }

  function stopEventListener(calendarId: string): void {
    eventListeners.get(calendarId)?.();
    eventListeners.delete(calendarId);
  }

  async function pullCalendar(calendarId: string): Promise<void> {
    stopEventListener(calendarId);
    pulledIds.delete(calendarId);
    const startCursor = getCursor(calendarId) ?? 0;
    const endCursor = getServerTime() - CURSOR_MARGIN_MS;
    await remote.pullEvents(calendarId, startCursor, async (documents, lastSyncedAt) => {
      await storeEvents(documents);
      if (lastSyncedAt) await storeCursor(calendarId, Math.min(lastSyncedAt, endCursor));
    });
    await storeCursor(calendarId, endCursor);
    pulledIds.add(calendarId);
  }

  function startEventListener(calendarId: string): void {
    if (eventListeners.has(calendarId)) return;
    const unsubscribe = remote.subscribeToEvents(calendarId, getCursor(calendarId) ?? 0, {
      onValue({ documents, isCurrent }) {
        const cursor = getServerTime() - CURSOR_MARGIN_MS;
        queueUpdate(async () => {
          await storeEvents(documents);
          if (isCurrent && isPulled(calendarId)) await storeCursor(calendarId, cursor);
        });
      },
      onError: (error) => queueUpdate(() => handleReadError(calendarId, error)),
    });
    eventListeners.set(calendarId, unsubscribe);
  }

  function setListening(shouldListen: boolean): void {
    for (const calendarId of pulledIds) {
      if (shouldListen && isPulled(calendarId)) startEventListener(calendarId);
      else stopEventListener(calendarId);
    }
    if (shouldListen) {
      calendarListener ??= remote.subscribeToCalendars({
        onValue: (documents) => queueUpdate(() => storeCalendarList(context, documents)),
        onError: (error) => queueUpdate(() => Promise.reject(error)),
      });
    } else {
      calendarListener?.();
      calendarListener = undefined;
    }
  }

  return {
    ...context,
    getServerTime,
    storeEvents,
    hasUpdates: () => updates.length + listPullableIds().length > 0,
    async pullUpdates() {
      for (const applyUpdate of updates.splice(0)) await applyUpdate();
      for (const calendarId of listPullableIds()) {
        try {
          await pullCalendar(calendarId).catch((error) => handleReadError(calendarId, error));
        } catch (error) {
          if (hasFailureReason(error, 'unauthenticated')) throw error;
          pullErrors.set(calendarId, new PullError(getFailureReason(error), error));
        }
      }
    },
    findPullError: () => listUnpulledIds().flatMap((id) => pullErrors.get(id) ?? [])[0],
    setListening,
  };
}
