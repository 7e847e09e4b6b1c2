import type { CalendarDocument } from '@nofri/contracts/documents';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { assertAccountExists } from '../accounts/auth-users';
import { requireMemberName } from '../accounts/profiles';
import type { ParsedRequest } from '../callable';
import { getCalendarRef, getCollection, getProfileRef } from '../database';
import { createFailure } from '../failure';
import { assertOwner, readCalendar } from './access';
import { voidInvite } from './invites';

export async function registerCalendar(
  uid: string,
  { calendarId, name, color, kind, createdAt }: ParsedRequest<'registerCalendar'>,
): Promise<CalendarDocument> {
  await assertAccountExists(uid);
  const calendarRef = getCalendarRef(calendarId);
  return getFirestore().runTransaction(async (transaction) => {
    const displayName = requireMemberName((await transaction.get(getProfileRef(uid))).data());
    const storedCalendar = await readCalendar(transaction, calendarId);
    if (storedCalendar?.ownerUid === uid) {
      if (kind === 'synced') return storedCalendar;
      transaction.update(calendarRef, { kind });
      return { ...storedCalendar, kind };
    }

    const marker = await transaction.get(getCollection('deletedCalendars').doc(calendarId));
    if (storedCalendar || marker.exists) throw createFailure('calendarIdTaken');
    const now = new Date().toISOString();
    const calendar: CalendarDocument = {
      name,
      color,
      kind,
      ownerUid: uid,
      memberUids: [uid],
      members: { [uid]: { displayName, role: 'owner', joinedAt: now } },
      createdAt: createdAt ?? now,
    };
    transaction.create(calendarRef, calendar);
    return calendar;
  });
}

/**
 * Ends all access to the calendar at once. Its events remain until `purgeDeletedCalendars` runs,
 * and the marker keeps anyone from registering the id again to read them.
 */
export async function markCalendarDeleted(
  transaction: Transaction,
  calendarId: string,
  ownerUid: string,
): Promise<void> {
  await voidInvite(transaction, calendarId);
  transaction.delete(getCalendarRef(calendarId));
  transaction.set(getCollection('deletedCalendars').doc(calendarId), { ownerUid });
}

/** Deletes the events of every calendar that `ownerUid` deleted, resuming an interrupted purge. */
export async function purgeDeletedCalendars(ownerUid: string): Promise<void> {
  const markers = await getCollection('deletedCalendars').where('ownerUid', '==', ownerUid).get();
  for (const marker of markers.docs) {
    await getFirestore().recursiveDelete(getCalendarRef(marker.id));
    await marker.ref.update({ ownerUid: null });
  }
}

export async function removeCalendar(
  uid: string,
  { calendarId }: ParsedRequest<'removeCalendar'>,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const calendar = await readCalendar(transaction, calendarId);
    if (!calendar) return;
    assertOwner(calendar, uid);
    await markCalendarDeleted(transaction, calendarId, uid);
  });
  await purgeDeletedCalendars(uid);
}
