import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { queryCalendarsOfMember } from '../calendars/access';
import type { ParsedRequest } from '../callable';
import { getProfileRef, type Profile } from '../database';
import { createFailure } from '../failure';
import { assertAccountExists } from './auth-users';

export function assertNotDeleting(profile: Profile | undefined): void {
  if (profile?.isDeleting) throw createFailure('accountDeleted');
}

/** Returns the name for a new member entry, or throws if the account cannot become a member. */
export function requireMemberName(profile: Profile | undefined): string {
  assertNotDeleting(profile);
  if (!profile?.displayName) throw createFailure('displayNameRequired');
  return profile.displayName;
}

export async function updateDisplayName(
  uid: string,
  { displayName }: ParsedRequest<'updateDisplayName'>,
): Promise<void> {
  await assertAccountExists(uid);
  const profileRef = getProfileRef(uid);
  await getFirestore().runTransaction(async (transaction) => {
    const profile = (await transaction.get(profileRef)).data();
    assertNotDeleting(profile);
    const calendars = await transaction.get(queryCalendarsOfMember(uid));
    transaction.set(profileRef, { mutedCalendarIds: [], ...profile, displayName });
    for (const { ref } of calendars.docs) {
      transaction.update(ref, new FieldPath('members', uid, 'displayName'), displayName);
    }
  });
}
