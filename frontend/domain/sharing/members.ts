import type { Member } from '@nofri/contracts/calendar';
import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import type { CalendarRecord } from '../calendars/calendar-record';

export type CalendarMember = Member & { uid: string };

/** True for a local calendar, and for one that the signed-in account owns. */
export function canManageCalendar({ kind, ownerUid, accountUid }: CalendarRecord): boolean {
  return kind === 'local' || ownerUid === accountUid;
}

/** The owner, then the others by `joinedAt`: the order in which ownership passes. */
export function listMembers({ members }: CalendarRecord): CalendarMember[] {
  const getSortKey = ({ role, joinedAt }: Member): number =>
    role === 'owner' ? 0 : Date.parse(joinedAt);
  return Object.entries(members)
    .map(([uid, member]) => ({ ...member, uid }))
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** Uses a member's current name and a former member's stored one. Null outside a shared calendar. */
export function describeCreator(
  { createdByUid, createdByName }: EventRecord,
  calendar: CalendarRecord | undefined,
): string | null {
  if (calendar?.kind !== 'shared') return null;
  if (createdByUid === null || createdByUid === calendar.accountUid)
    return t('sharing.event.addedBySelf');
  const name = calendar.members[createdByUid]?.displayName ?? createdByName;
  return t('events.addedBy', { name });
}

/** Omits an assignee who is no longer a member. */
export function listAssigneeNames(
  { assigneeUids }: EventRecord,
  calendar: CalendarRecord | undefined,
): string[] {
  return assigneeUids.flatMap((uid) => calendar?.members[uid]?.displayName ?? []);
}

export function describeAssignees(names: string[]): string | null {
  return names.length > 0 ? t('sharing.event.assignedTo', { names: names.join(', ') }) : null;
}
