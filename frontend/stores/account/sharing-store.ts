import type { CalendarDocument, InviteDocument } from '@nofri/contracts/documents';
import type { EventRecord } from '@nofri/contracts/event';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRegistered, omitMember, queueRegistration } from '@/domain/sync/calendar-changes';
import { AccountError } from '@/services/account-error';

import { getTimestamp } from '../timestamp';
import { removeCalendar, resolveLocalCalendarId, rewriteCalendar } from './calendar-writes';
import { registerCalendar } from './push-calendars';
import type { Replica } from './replica';
import { captureResult, type Result } from './result';
import { storeServerCalendar } from './server-writes';
import type { ContextOpener, SyncContext } from './sync-context';
import type { SyncWorker } from './sync-worker';

/** To create, rename, recolour, hide or delete a calendar of any kind, use the calendars store. */
interface SharingState {
  /** Makes local calendars synced ones, also offline. The sync store's `uploads` has the progress. */
  uploadCalendars: (calendarIds: string[]) => Promise<Result>;
  /**
   * Makes a local or synced calendar a shared one. Offline it succeeds and stays pending. Continue
   * with the resulting `calendarId`: it is a new one if the server already had the old one.
   */
  shareCalendar: (calendarId: string) => Promise<Result<{ calendarId: string }>>;
  /** Also offline. If the owner leaves, the oldest member takes over. */
  leaveCalendar: (calendarId: string) => Promise<Result>;

  // The actions below need a connection.

  /** For the owner. Null when there is no code. An expired code is returned. */
  readInvite: (calendarId: string) => Promise<Result<InviteDocument | null>>;
  /** Voids the previous code. */
  issueInvite: (calendarId: string) => Promise<Result<InviteDocument>>;
  revokeInvite: (calendarId: string) => Promise<Result>;
  /** On success the calendars store has the calendar; its events follow. */
  joinCalendar: (code: string) => Promise<Result<{ calendarId: string }>>;
  /** For the owner. It also voids the invite code. */
  removeMember: (calendarId: string, uid: string) => Promise<Result>;
  /** The current value is in the session's `account.mutedCalendarIds`. */
  setCalendarMuted: (calendarId: string, isMuted: boolean) => Promise<Result>;
  /** For the calendar's owner: deletes another member's event, with all its occurrences. */
  removeEvent: (event: EventRecord) => Promise<Result>;
}

export type SharingStore = StoreApi<SharingState>;

export function createSharingStore(
  replica: Replica,
  worker: SyncWorker,
  openContext: ContextOpener,
): SharingStore {
  function runOnline<Value>(
    action: (context: SyncContext) => Promise<Value>,
  ): Promise<Result<Value>> {
    return captureResult(() => openContext().then(action));
  }

  function queueUploads(calendarIds: string[], kind: CalendarDocument['kind']): Promise<void> {
    return replica.runExclusive(async () => {
      const { uid, displayName } = replica.getSession()?.account ?? {};
      if (!uid) throw new AccountError('unauthenticated');
      if (!displayName) throw new AccountError('displayNameRequired');
      for (const calendarId of calendarIds) {
        // Only a local calendar is uploaded, whereas sharing may mean the synced one with that id.
        const id = kind === 'synced' ? resolveLocalCalendarId(replica, calendarId) : calendarId;
        await rewriteCalendar(replica, id, (calendar) =>
          queueRegistration(calendar, kind, { uid, displayName }, getTimestamp(replica.clock)),
        );
      }
    });
  }

  /** It holds back the worker, which would otherwise send the same registration. */
  function shareCalendar(calendarId: string): Promise<{ calendarId: string }> {
    return worker.runBetweenCycles(async () => {
      await queueUploads([calendarId], 'shared');
      const result = await runOnline((context) => registerCalendar(context, calendarId));
      return { calendarId: result.ok ? result.value : calendarId };
    });
  }

  return createStore<SharingState>(() => ({
    uploadCalendars: (calendarIds) => captureResult(() => queueUploads(calendarIds, 'synced')),
    shareCalendar: (calendarId) => captureResult(() => shareCalendar(calendarId)),
    leaveCalendar: (calendarId) =>
      captureResult(() => replica.runExclusive(() => removeCalendar(replica, calendarId, 'leave'))),
    readInvite: (calendarId) =>
      runOnline(async ({ remote }) => {
        const calendar = replica.calendars.findRecord(calendarId);
        return calendar && isRegistered(calendar) ? remote.readInvite(calendarId) : null;
      }),
    issueInvite: (calendarId) =>
      runOnline(async (context) => {
        const isQueued = replica.calendars.findRecord(calendarId)?.pendingChange?.registration;
        const registeredId = isQueued
          ? await worker.runBetweenCycles(() => registerCalendar(context, calendarId))
          : calendarId;
        return context.remote.callFunction('issueInviteCode', { calendarId: registeredId });
      }),
    revokeInvite: (calendarId) =>
      runOnline(({ remote }) => remote.callFunction('revokeInviteCode', { calendarId })),
    joinCalendar: (code) =>
      runOnline(async (context) => {
        const { calendarId, calendar } = await context.remote.callFunction('joinCalendar', {
          code,
        });
        await storeServerCalendar(context, { ...calendar, id: calendarId });
        return { calendarId };
      }),
    removeMember: (calendarId, uid) =>
      runOnline(async ({ remote, runExclusive }) => {
        await remote.callFunction('removeMember', { calendarId, uid });
        await runExclusive(() =>
          rewriteCalendar(replica, calendarId, (calendar) => omitMember(calendar, uid)),
        );
      }),
    setCalendarMuted: (calendarId, isMuted) =>
      runOnline(async ({ remote, updateAccount }) => {
        await remote.setCalendarMuted(calendarId, isMuted);
        await updateAccount(({ mutedCalendarIds }) => {
          const otherIds = mutedCalendarIds.filter((id) => id !== calendarId);
          return { mutedCalendarIds: isMuted ? [...otherIds, calendarId] : otherIds };
        });
      }),
    removeEvent: ({ calendarId, id: eventId }) =>
      runOnline(async ({ remote, runExclusive }) => {
        await remote.callFunction('removeEvent', { calendarId, eventId });
        await runExclusive(() => replica.events.write(() => ({ removedIds: [eventId] })));
      }),
  }));
}
