import { createTombstone } from '@nofri/contracts/documents';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { ParsedRequest } from '../callable';
import { getEventCollection } from '../database';
import { assertOwner, readCalendar } from './access';

const PAGE_SIZE = 200;

export async function removeEvent(
  uid: string,
  { calendarId, eventId }: ParsedRequest<'removeEvent'>,
): Promise<void> {
  const eventRef = getEventCollection(calendarId).doc(eventId);
  await getFirestore().runTransaction(async (transaction) => {
    assertOwner(await readCalendar(transaction, calendarId), uid);
    const event = (await transaction.get(eventRef)).data();
    if (!event || event.deleted) return;
    transaction.set(eventRef, {
      ...createTombstone(event, new Date().toISOString()),
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
}

/** Removes `uid` from the assignees of every event in the calendar. */
export async function removeAssignee(calendarId: string, uid: string): Promise<void> {
  const pageQuery = getEventCollection(calendarId)
    .where('assigneeUids', 'array-contains', uid)
    .select()
    .limit(PAGE_SIZE);
  let updatedCount: number;
  do {
    updatedCount = await getFirestore().runTransaction(async (transaction) => {
      const page = await transaction.get(pageQuery);
      for (const { ref } of page.docs) {
        transaction.update(ref, {
          assigneeUids: FieldValue.arrayRemove(uid),
          // One millisecond wins over every pulled copy, yet loses to an edit still queued offline.
          'fieldUpdatedAt.assigneeUids': FieldValue.increment(1),
          updatedAt: new Date().toISOString(),
          syncedAt: FieldValue.serverTimestamp(),
        });
      }
      return page.size;
    });
  } while (updatedCount === PAGE_SIZE);
}
