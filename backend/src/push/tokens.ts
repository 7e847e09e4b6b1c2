import type { PushToken } from '@nofri/contracts/push';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { assertAccountExists } from '../accounts/auth-users';
import { assertNotDeleting } from '../accounts/profiles';
import type { ParsedRequest } from '../callable';
import { getCollection, getHashedRef, getProfileRef } from '../database';

/** Keeps the recipients of one event within FCM's limit of 500 tokens a call. */
const MAX_TOKENS_PER_USER = 10;

function queryTokensOfUser(uid: string): Query<PushToken & { registeredAt: number }> {
  return getCollection('pushTokens').where('uid', '==', uid);
}

export async function registerPushToken(
  uid: string,
  { token, platform }: ParsedRequest<'registerPushToken'>,
): Promise<void> {
  await assertAccountExists(uid);
  const tokenRef = getHashedRef('pushTokens', token);
  await getFirestore().runTransaction(async (transaction) => {
    assertNotDeleting((await transaction.get(getProfileRef(uid))).data());
    const { docs } = await transaction.get(queryTokensOfUser(uid));
    const surplusDocuments = docs
      .filter(({ id }) => id !== tokenRef.id)
      .sort((left, right) => right.data().registeredAt - left.data().registeredAt)
      .slice(MAX_TOKENS_PER_USER - 1);
    for (const { ref } of surplusDocuments) transaction.delete(ref);
    transaction.set(tokenRef, { token, platform, uid, registeredAt: Date.now() });
  });
}

export async function unregisterPushToken(
  uid: string,
  { token }: ParsedRequest<'unregisterPushToken'>,
): Promise<void> {
  const tokenRef = getHashedRef('pushTokens', token);
  await getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(tokenRef)).data()?.uid === uid) transaction.delete(tokenRef);
  });
}

export async function listPushTokens(uid: string): Promise<PushToken[]> {
  return (await queryTokensOfUser(uid).get()).docs.map((document) => document.data());
}

export async function deletePushTokens(tokens: string[]): Promise<void> {
  await Promise.all(tokens.map((token) => getHashedRef('pushTokens', token).delete()));
}

export async function deletePushTokensOfUser(uid: string): Promise<void> {
  await deletePushTokens((await listPushTokens(uid)).map(({ token }) => token));
}
