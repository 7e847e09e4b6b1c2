import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getHashedRef } from './database';
import { createFailure } from './failure';

const WINDOW_MS = 60 * 60 * 1000;

/** Records an attempt, or throws if `key` has had `hourlyLimit` attempts within the last hour. */
export async function enforceRateLimit(key: string, hourlyLimit: number): Promise<void> {
  const reference = getHashedRef('rateLimits', key);
  await getFirestore().runTransaction(async (transaction) => {
    const attemptTimes = (await transaction.get(reference)).data()?.attemptTimes ?? [];
    const now = Date.now();
    const recentTimes = attemptTimes.filter((time) => time > now - WINDOW_MS);
    if (recentTimes.length >= hourlyLimit) throw createFailure('tooManyAttempts');
    transaction.set(reference, {
      attemptTimes: [...recentTimes, now],
      expiresAt: Timestamp.fromMillis(now + WINDOW_MS),
    });
  });
}
