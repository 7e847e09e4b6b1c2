import type { EventDocument } from '@nofri/contracts/documents';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { getCalendarRef, getCollection, getProfileRef } from '../database';
import { hasErrorCode } from '../failure';
import type { PushService } from './push-service';

/** Longer than the period in which a trigger can be redelivered. */
const RECEIPT_LIFETIME_MS = 8 * 24 * 60 * 60 * 1000;

/** Returns false if an earlier delivery of the trigger has already written the receipt. */
async function createReceipt({ calendarId, id }: EventDocument): Promise<boolean> {
  try {
    await getCollection('pushReceipts')
      .doc(`${calendarId}:${id}`)
      .create({ expiresAt: Timestamp.fromMillis(Date.now() + RECEIPT_LIFETIME_MS) });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

async function omitMutedUids(uids: string[], calendarId: string): Promise<string[]> {
  const profiles = await Promise.all(uids.map((uid) => getProfileRef(uid).get()));
  return profiles
    .filter((profile) => !profile.data()?.mutedCalendarIds?.includes(calendarId))
    .map(({ id }) => id);
}

export async function notifyEventAdded(
  event: EventDocument,
  pushService: PushService,
): Promise<void> {
  if (event.deleted || !event.shouldNotify) return;
  const { calendarId } = event;
  const calendar = (await getCalendarRef(calendarId).get()).data();
  if (!calendar) return;
  const otherUids = calendar.memberUids.filter((uid) => uid !== event.createdByUid);
  const recipientUids = await omitMutedUids(otherUids, calendarId);
  if (recipientUids.length === 0 || !(await createReceipt(event))) return;
  await pushService.send(recipientUids, {
    title: calendar.name,
    body: `${event.createdByName} added “${event.title}”`,
    data: { type: 'eventAdded', calendarId, eventId: event.id },
  });
}
