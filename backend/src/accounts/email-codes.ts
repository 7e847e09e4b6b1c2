import { createHmac, timingSafeEqual } from 'node:crypto';

import type { CallableResponse } from '@nofri/contracts/callables';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ParsedRequest } from '../callable';
import { getHashedRef } from '../database';
import { createFailure } from '../failure';
import { generateCode } from '../generate-code';
import { enforceRateLimit } from '../rate-limit';
import type { Services } from '../services';
import { allowMissingUser } from './auth-users';
import { deleteAccount } from './delete-account';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const HOURLY_SENDS_PER_ADDRESS = 5;
// A congregation on one Wi-Fi network shares an IP address.
const HOURLY_SENDS_PER_CALLER = 60;
const HOURLY_ATTEMPTS_PER_CALLER = HOURLY_SENDS_PER_CALLER * MAX_ATTEMPTS_PER_CODE;

function computeCodeHmac(email: string, code: string, services: Services): Buffer {
  return createHmac('sha256', services.getEmailCodeKey()).update(`${email}:${code}`).digest();
}

export async function requestEmailCode(
  ipAddress: string,
  { email }: ParsedRequest<'requestEmailCode'>,
  services: Services,
): Promise<void> {
  await enforceRateLimit(`requestEmailCode:caller:${ipAddress}`, HOURLY_SENDS_PER_CALLER);
  await enforceRateLimit(`requestEmailCode:address:${email}`, HOURLY_SENDS_PER_ADDRESS);
  const code = generateCode();
  try {
    await services.mailer.sendMail({
      to: email,
      subject: `${code} is your Nofri sign-in code`,
      text: [
        'Enter this code in Nofri to sign in:',
        code,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (error) {
    logger.error('Sending the sign-in code failed', error);
    throw createFailure('mailFailed');
  }
  // Stored after the send, so that a failed resend leaves the previous code valid.
  await getHashedRef('emailChallenges', email).set({
    codeHmac: computeCodeHmac(email, code, services),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * 60 * 1000),
  });
}

/** Returns false instead of throwing, because a throw would roll back the attempt count. */
function consumeCode(email: string, codeHmac: Buffer): Promise<boolean> {
  const reference = getHashedRef('emailChallenges', email);
  return getFirestore().runTransaction(async (transaction) => {
    const challenge = (await transaction.get(reference)).data();
    if (
      !challenge ||
      challenge.expiresAt.toMillis() <= Date.now() ||
      challenge.attemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      return false;
    }
    const isMatch = timingSafeEqual(challenge.codeHmac, codeHmac);
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: challenge.attemptCount + 1 });
    return isMatch;
  });
}

async function findOrCreateUid(email: string, services: Services): Promise<string> {
  const user = await allowMissingUser(getAuth().getUserByEmail(email));
  if (user?.emailVerified) return user.uid;
  // Anyone can register an unverified account for this address, and its password would still work.
  if (user) await deleteAccount(user.uid, {}, services.appleTokenRevoker);
  return (await getAuth().createUser({ email, emailVerified: true })).uid;
}

export async function verifyEmailCode(
  ipAddress: string,
  { email, code }: ParsedRequest<'verifyEmailCode'>,
  services: Services,
): Promise<CallableResponse<'verifyEmailCode'>> {
  await enforceRateLimit(`verifyEmailCode:caller:${ipAddress}`, HOURLY_ATTEMPTS_PER_CALLER);
  const isValid = await consumeCode(email, computeCodeHmac(email, code, services));
  if (!isValid) throw createFailure('invalidCode');
  const uid = await findOrCreateUid(email, services);
  return { customToken: await getAuth().createCustomToken(uid) };
}
