import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { leaveAllCalendars } from '../calendars/members';
import type { ParsedRequest } from '../callable';
import { getHashedRef, getProfileRef } from '../database';
import { createFailure } from '../failure';
import { deletePushTokensOfUser } from '../push/tokens';
import type { AppleTokenRevoker } from '../services';
import { allowMissingUser } from './auth-users';

/** Every step is idempotent and the Auth user is deleted last, so a failed call can be repeated. */
export async function deleteAccount(
  uid: string,
  { appleAuthorizationCode }: ParsedRequest<'deleteAccount'>,
  appleTokenRevoker: AppleTokenRevoker,
): Promise<void> {
  const user = await allowMissingUser(getAuth().getUser(uid));
  const profileRef = getProfileRef(uid);
  await profileRef.set({ isDeleting: true }, { merge: true });

  const isLinkedToApple = user?.providerData.some(({ providerId }) => providerId === 'apple.com');
  if (isLinkedToApple && appleAuthorizationCode) {
    try {
      await appleTokenRevoker.revokeToken(appleAuthorizationCode);
    } catch (error) {
      logger.error('Apple token revocation failed', error);
      await profileRef.update({ isDeleting: FieldValue.delete() });
      throw createFailure('appleRevocationFailed');
    }
  }

  await leaveAllCalendars(uid);
  await deletePushTokensOfUser(uid);
  if (user?.email) await getHashedRef('emailChallenges', user.email).delete();
  await profileRef.delete();
  await allowMissingUser(getAuth().deleteUser(uid));
}
