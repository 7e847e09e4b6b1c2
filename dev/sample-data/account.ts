import type { CalendarDocument, InviteDocument } from '@nofri/contracts/documents';

import type { Account } from '@/domain/sync/session';

export const SAMPLE_ACCOUNT = {
  uid: 'mariam',
  email: 'mariam@example.test',
  displayName: 'Mariam',
  suggestedName: null,
  isLinkedToApple: false,
  mutedCalendarIds: [],
} satisfies Account;

export const SAMPLE_INVITE: InviteDocument = {
  code: 'K7QM4XTD',
  expiresAt: '2027-02-05T18:00:00.000Z',
};

/** The fields of a shared calendar. The first name is the owner's; a uid is its name in lower case. */
export function buildMembership(
  ...displayNames: string[]
): Pick<CalendarDocument, 'kind' | 'ownerUid' | 'memberUids' | 'members'> {
  const memberUids = displayNames.map((name) => name.toLowerCase());
  const members = displayNames.map((displayName, index) => [
    memberUids[index],
    {
      displayName,
      role: index === 0 ? 'owner' : 'member',
      joinedAt: new Date(Date.UTC(2027, 0, 2, index)).toISOString(),
    },
  ]);
  return {
    kind: 'shared',
    ownerUid: memberUids[0],
    memberUids,
    members: Object.fromEntries(members),
  };
}

export const SAMPLE_JOINED_CALENDAR: CalendarDocument = {
  ...buildMembership('Kirollos', 'Mariam'),
  name: 'Choir',
  color: '#7654B5',
  createdAt: '2027-01-20T00:00:00.000Z',
};
