import type { CalendarContent } from '@nofri/contracts/calendar';
import type { CallableName, CallableRequest, CallableResponse } from '@nofri/contracts/callables';
import type {
  CalendarDocument,
  EventDocument,
  InviteDocument,
  UserDocument,
} from '@nofri/contracts/documents';

import type { Instant } from '@/domain/dates/time-zone';
import type { Account } from '@/domain/sync/session';
import type { StoredEvent } from '@/domain/sync/stored-event';

import type { Unsubscribe } from './system';

export type Credential =
  | { type: 'email'; customToken: string }
  | { type: 'google'; idToken: string }
  | {
      type: 'apple';
      idToken: string;
      rawNonce: string;
      authorizationCode: string | null;
      /** Apple supplies it at the first sign-in only, and never in `idToken`. */
      givenName: string | null;
    };

type AuthUser = Omit<Account, keyof UserDocument>;

export type ServerCalendar = CalendarDocument & { id: string };

export type FunctionCaller = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** A subscription ends with its first error. */
interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

interface EventUpdate {
  documents: EventDocument[];
  /** False while the subscription may be behind the server. */
  isCurrent: boolean;
}

/**
 * The server as one account sees it. Reads come from the server, never from a cache, and omit
 * documents that fail validation.
 */
export interface RemoteAccount {
  callFunction: FunctionCaller;
  readServerTime(): Promise<Instant>;
  readProfile(): Promise<UserDocument | null>;
  setCalendarMuted(calendarId: string, isMuted: boolean): Promise<void>;
  listCalendars(): Promise<ServerCalendar[]>;
  subscribeToCalendars(observer: Observer<ServerCalendar[]>): Unsubscribe;
  /** False also when the calendar does not exist. */
  isMember(calendarId: string): Promise<boolean>;
  updateCalendar(calendarId: string, changes: Partial<CalendarContent>): Promise<void>;
  readInvite(calendarId: string): Promise<InviteDocument | null>;
  readEvent(calendarId: string, eventId: string): Promise<EventDocument | null>;
  /**
   * Passes the events with `syncedAt >= cursor` to `onPage`, oldest first, and awaits it before the
   * next page. `lastSyncedAt` is that of the page's last event.
   */
  pullEvents(
    calendarId: string,
    cursor: Instant,
    onPage: (documents: EventDocument[], lastSyncedAt?: Instant) => Promise<void>,
  ): Promise<void>;
  subscribeToEvents(
    calendarId: string,
    cursor: Instant,
    observer: Observer<EventUpdate>,
  ): Unsubscribe;
  /**
   * Merges `events` in one transaction, and resolves with their documents after it. It does not
   * create the new record of a split or move whose original is a tombstone.
   */
  pushEvents(events: readonly StoredEvent[]): Promise<EventDocument[]>;
}

/** Every request of this and of `RemoteAccount` settles within 30 s; it rejects with `AccountError`. */
export interface Backend {
  /** For the two email callables, which need no account. */
  callFunction: FunctionCaller;
  signIn(credential: Credential): Promise<AuthUser>;
  signOut(): Promise<void>;
  /** Its requests fail with reason `unauthenticated` unless `uid` is the signed-in user. */
  openAccount(uid: string): RemoteAccount;
}
