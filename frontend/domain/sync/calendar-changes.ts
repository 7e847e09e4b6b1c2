import type { CalendarDocument } from '@nofri/contracts/documents';

import type { CalendarRecord } from '../calendars/calendar-record';

type PendingChange = NonNullable<CalendarRecord['pendingChange']>;

/** False for another account's calendar, and for one that the user has left or deleted. */
export function isAccessible(calendar: CalendarRecord, uid: string | undefined): boolean {
  const { accountUid = uid, pendingChange } = calendar;
  return accountUid === uid && !pendingChange?.removal;
}

/** True once the server is known to have the calendar. */
export function isRegistered({ accountUid, pendingChange }: CalendarRecord): boolean {
  return accountUid !== undefined && pendingChange?.registration !== 'create';
}

/** An undefined value clears that part. `pendingChange` is omitted when no part remains. */
export function updatePendingChange(
  { pendingChange, ...calendar }: CalendarRecord,
  changes: PendingChange,
): CalendarRecord {
  const entries = Object.entries({ ...pendingChange, ...changes }).filter(([, value]) => value);
  return entries.length > 0
    ? { ...calendar, pendingChange: Object.fromEntries(entries) }
    : calendar;
}

/** Queues the upload of a local calendar, or the sharing of a synced one. */
export function queueRegistration(
  calendar: CalendarRecord,
  kind: CalendarDocument['kind'],
  { uid, displayName }: { uid: string; displayName: string },
  joinedAt: string,
): CalendarRecord {
  if (calendar.kind === kind || calendar.kind === 'shared') return calendar;
  const registration = isRegistered(calendar) ? 'share' : 'create';
  const members = { [uid]: { displayName, role: 'owner' as const, joinedAt } };
  return updatePendingChange(
    { ...calendar, kind, accountUid: uid, ownerUid: uid, memberUids: [uid], members },
    { registration },
  );
}

/** Applies the server's document, keeping `hidden` and every change that is still to be sent. */
export function mergeServerCalendar(
  stored: CalendarRecord | undefined,
  document: CalendarDocument & { id: string },
  accountUid: string,
): CalendarRecord {
  if (!stored) return { ...document, hidden: false, updatedAt: document.createdAt, accountUid };
  const { name = document.name, color = document.color, registration } = stored.pendingChange ?? {};
  // A shared calendar never becomes a synced one again, so such a document is out of date.
  const kind = stored.kind === 'shared' ? stored.kind : document.kind;
  return updatePendingChange(
    { ...stored, ...document, name, color, kind },
    { registration: registration && kind !== document.kind ? 'share' : undefined },
  );
}

export function omitMember(calendar: CalendarRecord, uid: string): CalendarRecord {
  const memberUids = calendar.memberUids.filter((memberUid) => memberUid !== uid);
  const members = memberUids.map((memberUid) => [memberUid, calendar.members[memberUid]]);
  return { ...calendar, memberUids, members: Object.fromEntries(members) };
}
