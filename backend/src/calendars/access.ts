import type { CalendarDocument } from '@nofri/contracts/documents';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { getCalendarRef, getCollection } from '../database';
import { createFailure } from '../failure';

export function queryCalendarsOfMember(uid: string): Query<CalendarDocument> {
  return getCollection('calendars').where('memberUids', 'array-contains', uid);
}

export async function readCalendar(
  transaction: Transaction,
  calendarId: string,
): Promise<CalendarDocument | undefined> {
  return (await transaction.get(getCalendarRef(calendarId))).data();
}

export function assertOwner(
  calendar: CalendarDocument | undefined,
  uid: string,
): asserts calendar is CalendarDocument {
  if (calendar?.ownerUid !== uid) throw createFailure('notOwner');
}
