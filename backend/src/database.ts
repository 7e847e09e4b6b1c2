import { createHash } from 'node:crypto';

import type {
  CalendarDocument,
  EventDocument,
  InviteDocument,
  UserDocument,
} from '@nofri/contracts/documents';
import type { PushToken } from '@nofri/contracts/push';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Timestamp,
} from 'firebase-admin/firestore';

export interface Profile extends Partial<UserDocument> {
  /** Set while `deleteAccount` runs. */
  isDeleting?: boolean;
}

/** A TTL policy deletes the document some time after `expiresAt`. */
interface Expiring {
  expiresAt: Timestamp;
}

interface Collections {
  calendars: CalendarDocument;
  /** Retires a calendar's id. `ownerUid` is null once the calendar's events are purged. */
  deletedCalendars: { ownerUid: string | null };
  users: Profile;
  /** Keyed by code. */
  inviteCodes: { calendarId: string; expiresAt: string };
  /** Keyed by the hash of the token. */
  pushTokens: PushToken & { uid: string; registeredAt: number };
  /** Keyed by the hash of the address. */
  emailChallenges: Expiring & { codeHmac: Buffer; attemptCount: number };
  rateLimits: Expiring & { attemptTimes: number[] };
  pushReceipts: Expiring;
}

type StoredEvent = EventDocument & { syncedAt: Timestamp };

export function getCollection<Name extends keyof Collections>(
  name: Name,
): CollectionReference<Collections[Name]> {
  return getFirestore().collection(name) as CollectionReference<Collections[Name]>;
}

export function getCalendarRef(calendarId: string): DocumentReference<CalendarDocument> {
  return getCollection('calendars').doc(calendarId);
}

export function getEventCollection(calendarId: string): CollectionReference<StoredEvent> {
  return getCalendarRef(calendarId).collection('events') as CollectionReference<StoredEvent>;
}

export function getInviteRef(calendarId: string): DocumentReference<InviteDocument> {
  const reference = getCalendarRef(calendarId).collection('private').doc('invite');
  return reference as DocumentReference<InviteDocument>;
}

export function getProfileRef(uid: string): DocumentReference<Profile> {
  return getCollection('users').doc(uid);
}

/** For a `key` that is too long, or too personal, to be a document id. */
export function getHashedRef<Name extends keyof Collections>(
  name: Name,
  key: string,
): DocumentReference<Collections[Name]> {
  return getCollection(name).doc(createHash('sha256').update(key).digest('hex'));
}
