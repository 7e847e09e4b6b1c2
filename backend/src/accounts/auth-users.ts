import { getAuth } from 'firebase-admin/auth';

import { createFailure, hasErrorCode } from '../failure';

/** Resolves with null if the Auth `operation` finds no such user. */
export async function allowMissingUser<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

/** An ID token outlives its account by up to an hour, so granting access needs this check. */
export async function assertAccountExists(uid: string): Promise<void> {
  const user = await allowMissingUser(getAuth().getUser(uid));
  if (!user || user.disabled) throw createFailure('accountDeleted');
}
