import type { CalendarDocument } from '@nofri/contracts/documents';
import { getFirestore } from 'firebase-admin/firestore';

import type { ParsedRequest } from '../callable';
import { getCalendarRef } from '../database';
import { assertOwner, queryCalendarsOfMember, readCalendar } from './access';
import { removeAssignee } from './events';
import { voidInvite } from './invites';
import { markCalendarDeleted, purgeDeletedCalendars } from './lifecycle';

/** If `uid` is the owner, the member who joined first takes over. One other member must exist. */
function omitMember(calendar: CalendarDocument, uid: string): CalendarDocument {
  const { [uid]: _removedMember, ...members } = calendar.members;
  const memberUids = calendar.memberUids.filter((memberUid) => memberUid !== uid);
  if (calendar.ownerUid !== uid) return { ...calendar, memberUids, members };

  const ownerUid = memberUids.reduce((oldestUid, memberUid) =>
    members[memberUid].joinedAt < members[oldestUid].joinedAt ? memberUid : oldestUid,
  );
  members[ownerUid] = { ...members[ownerUid], role: 'owner' };
  return { ...calendar, ownerUid, memberUids, members };
}

export async function removeMember(
  callerUid: string,
  { calendarId, uid }: ParsedRequest<'removeMember'>,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const calendar = await readCalendar(transaction, calendarId);
    if (uid !== callerUid) assertOwner(calendar, callerUid);
    if (!calendar?.memberUids.includes(uid)) return;
    if (calendar.memberUids.length === 1) {
      await markCalendarDeleted(transaction, calendarId, uid);
      return;
    }
    // Neither a removed member nor a former owner keeps a working code.
    if (calendar.ownerUid === callerUid) await voidInvite(transaction, calendarId);
    transaction.set(getCalendarRef(calendarId), omitMember(calendar, uid));
  });
  // These also run when `uid` has already left, so that a repeated call finishes the clean-up.
  await purgeDeletedCalendars(callerUid);
  await removeAssignee(calendarId, uid);
}

export async function leaveAllCalendars(uid: string): Promise<void> {
  const calendars = await queryCalendarsOfMember(uid).get();
  for (const { id: calendarId } of calendars.docs) {
    // First, because a repeated call would not find a calendar that `uid` has left.
    await removeAssignee(calendarId, uid);
    await removeMember(uid, { calendarId, uid });
  }
  await purgeDeletedCalendars(uid);
}
