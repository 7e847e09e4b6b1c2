import type { EventRecord } from '@nofri/contracts/event';
import type { PushData } from '@nofri/contracts/push';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/services/account';
import { AccountError } from '@/services/account-error';
import { enforceTimeout } from '@/services/request-timeout';

import type { EventsStore } from '../events-store';
import { createSerialQueue } from '../serial-queue';
import type { Collection } from '../storage/collection';
import type { CollectionFormat } from '../storage/shard';
import type { Replica } from './replica';
import { captureResult, type Result } from './result';
import { storeCalendarList, storeServerEvents } from './server-writes';
import { type ContextOpener, requireBackend } from './sync-context';

/** `denied`: the notification permission is not granted. `failed` is retried on foreground and reconnect. */
type PushStatus = 'inactive' | 'registered' | 'denied' | 'unavailable' | 'failed';

interface PushState {
  status: PushStatus;
  /** The notification that the user tapped, the one that launched the app included. */
  tappedMessage: PushData | null;
  /** Makes the server's token match the account. Call it after the permission prompt. Never rejects. */
  refreshRegistration: () => Promise<void>;
  /** Clears `tappedMessage`, and resolves with the event, which it pulls if this device lacks it. */
  openMessage: (message: PushData) => Promise<Result<EventRecord>>;
}

export type PushStore = StoreApi<PushState>;

/** A token that the server may hold. It outlives a sign-out until the token has been invalidated. */
interface TokenRecord {
  id: string;
  token: string;
  uid: string;
}

const TOKEN_RECORD_ID = 'token';

export const PUSH_TOKEN_FORMAT: CollectionFormat<TokenRecord> = {
  name: 'push-token',
  version: 1,
  getShardName: () => 'all',
  isRecord: (value): value is TokenRecord => typeof (value as TokenRecord).token === 'string',
};

interface PushInputs {
  services: AccountServices;
  replica: Replica;
  events: EventsStore;
  tokens: Collection<TokenRecord>;
  openContext: ContextOpener;
}

/** Either step ends the pushes. The server's needs the account; the device's works after a sign-out. */
async function releaseToken({ services, tokens }: PushInputs, record: TokenRecord): Promise<void> {
  const remote = (await requireBackend(services)).openAccount(record.uid);
  const outcomes = await Promise.allSettled([
    remote.callFunction('unregisterPushToken', { token: record.token }),
    enforceTimeout(services.push.unregister()),
  ]);
  if (outcomes.every(({ status }) => status === 'rejected')) throw new AccountError('unreachable');
  await tokens.write(() => ({ removedIds: [record.id] }));
}

async function pullEvent(
  inputs: PushInputs,
  { calendarId, eventId }: PushData,
): Promise<EventRecord> {
  const { findEvent } = inputs.events.getState();
  if (!findEvent(eventId)) {
    const context = await inputs.openContext();
    await storeCalendarList(context, await context.remote.listCalendars());
    const isMember = inputs.replica.calendars.findRecord(calendarId)?.accountUid === context.uid;
    const document = isMember && (await context.remote.readEvent(calendarId, eventId));
    if (document) await storeServerEvents(context, [document]);
  }
  const event = findEvent(eventId);
  if (event?.calendarId !== calendarId) throw new AccountError('eventNotFound');
  return event;
}

export function createPushStore(inputs: PushInputs): PushStore {
  const { services, replica, tokens, openContext } = inputs;
  const runSerially = createSerialQueue();
  /** Not stored, so that each launch registers again: the server deletes a token that fails. */
  let confirmedRecord: TokenRecord | undefined;

  async function reconcileToken(): Promise<PushStatus> {
    const stored = tokens.findRecord(TOKEN_RECORD_ID);
    if (stored && stored.uid !== replica.getSession()?.account.uid)
      await releaseToken(inputs, stored);
    if (!replica.getSession()) return 'inactive';

    const { uid, remote } = await openContext();
    const pushToken = await enforceTimeout(services.push.register());
    if (typeof pushToken === 'string') return pushToken;
    const current = tokens.findRecord(TOKEN_RECORD_ID);
    if (current !== confirmedRecord || current?.token !== pushToken.token) {
      const record = { id: TOKEN_RECORD_ID, token: pushToken.token, uid };
      await tokens.write(() => ({ upserts: [record] }));
      await remote.callFunction('registerPushToken', pushToken);
      confirmedRecord = record;
    }
    return 'registered';
  }

  return createStore<PushState>((set) => ({
    status: 'inactive',
    tappedMessage: null,
    refreshRegistration: () =>
      runSerially(reconcileToken).then(
        (status) => set({ status }),
        () => set({ status: 'failed' }),
      ),
    openMessage(message) {
      set({ tappedMessage: null });
      return captureResult(() => pullEvent(inputs, message));
    },
  }));
}
