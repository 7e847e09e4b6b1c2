import { randomUUID } from 'node:crypto';

import { listMail, readEmailCode } from '@nofri/dev/inbox';
import { Timestamp } from 'firebase-admin/firestore';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { requestEmailCode } from '../../src/accounts/email-codes';
import { createFunctions } from '../../src/create-functions';
import { getHashedRef } from '../../src/database';
import { createClient, createEmail, createUser, getOutcome } from '../support/backend';

jest.mock('firebase-functions/logger');

const WRONG_CODE = 'ZZZZ2222';

const client = createClient();

async function requestCode(email = createEmail()) {
  await client.call('requestEmailCode', { email });
  return { email, code: await readEmailCode(email) };
}

async function signIn(request) {
  const { customToken } = await client.call('verifyEmailCode', request);
  return (await signInWithCustomToken(createClient().auth, customToken)).user;
}

test('the mailed code signs in to a new verified account', async () => {
  const request = await requestCode();
  expect(await signIn(request)).toMatchObject({ email: request.email, emailVerified: true });
});

test('the address and the code are accepted in any case and with spaces', async () => {
  const { email, code } = await requestCode();
  const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
  const user = await signIn({ email: ` ${email.toUpperCase()} `, code: typedCode });
  expect(user.email).toBe(email);
});

test('a verified account with the address is reused', async () => {
  const { uid, email } = await createUser();
  expect((await signIn(await requestCode(email))).uid).toBe(uid);
});

test('an unverified account with the address is replaced, and its password stops working', async () => {
  const email = createEmail();
  const { auth } = createClient();
  const { user } = await createUserWithEmailAndPassword(auth, email, 'password');

  expect((await signIn(await requestCode(email))).uid).not.toBe(user.uid);
  await expect(signInWithEmailAndPassword(auth, email, 'password')).rejects.toMatchObject({
    code: 'auth/wrong-password',
  });
});

test('the response does not reveal whether an account exists', async () => {
  const { email } = await createUser();
  expect(await client.call('requestEmailCode', { email })).toBeNull();
  expect(await client.call('requestEmailCode', { email: createEmail() })).toBeNull();
});

test('the challenge holds an HMAC, not the code or address, and expires in ten minutes', async () => {
  const startTime = Date.now();
  const { email } = await requestCode();

  const challenge = (await getHashedRef('emailChallenges', email).get()).data();

  expect(Object.keys(challenge).sort()).toEqual(['attemptCount', 'codeHmac', 'expiresAt']);
  expect(challenge.codeHmac).toHaveLength(32);
  expect(challenge.expiresAt.toMillis()).toBeGreaterThanOrEqual(startTime + 600_000);
  expect(challenge.expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + 600_000);
});

test('a code works once', async () => {
  const request = await requestCode();
  await signIn(request);
  expect(await getOutcome(signIn(request))).toBe('invalidCode');
});

test('an expired code is refused', async () => {
  const request = await requestCode();
  await getHashedRef('emailChallenges', request.email).update({ expiresAt: Timestamp.now() });
  expect(await getOutcome(signIn(request))).toBe('invalidCode');
});

test('a code is refused for another address', async () => {
  const { code } = await requestCode();
  expect(await getOutcome(signIn({ email: createEmail(), code }))).toBe('invalidCode');
});

test('a resend voids the previous code', async () => {
  const firstRequest = await requestCode();
  const secondRequest = await requestCode(firstRequest.email);
  expect(await getOutcome(signIn(firstRequest))).toBe('invalidCode');
  expect(await getOutcome(signIn(secondRequest))).toBe('success');
});

test.each([
  [4, 'success'],
  [5, 'invalidCode'],
])('after %i wrong attempts, the correct code yields %s', async (wrongCount, expectedOutcome) => {
  const request = await requestCode();
  for (let attempt = 0; attempt < wrongCount; attempt += 1) {
    expect(await getOutcome(signIn({ ...request, code: WRONG_CODE }))).toBe('invalidCode');
  }
  expect(await getOutcome(signIn(request))).toBe(expectedOutcome);
});

test('an address receives five codes an hour', async () => {
  const email = createEmail();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) await requestCode(email);

  expect(await getOutcome(requestCode(email.toUpperCase()))).toBe('tooManyAttempts');
  expect(await listMail(email)).toHaveLength(5);
});

test('a caller requests 60 codes an hour, whatever it puts in X-Forwarded-For', async () => {
  const sendMail = jest.fn();
  const functions = createFunctions({ mailer: { sendMail }, getEmailCodeKey: () => 'key' });
  function requestFrom(ipAddress) {
    const rawRequest = { get: () => `${randomUUID()}, ${ipAddress}` };
    return functions.requestEmailCode.run({ rawRequest, data: { email: createEmail() } });
  }
  for (let sendCount = 0; sendCount < 60; sendCount += 1) await requestFrom('192.0.2.1');

  expect(await getOutcome(requestFrom('192.0.2.1'))).toBe('tooManyAttempts');
  expect(sendMail).toHaveBeenCalledTimes(60);
  expect(await getOutcome(requestFrom('192.0.2.2'))).toBe('success');
});

test('a failed resend is reported and leaves the previous code valid', async () => {
  const request = await requestCode();
  const mailer = { sendMail: jest.fn().mockRejectedValue(new Error('Connection timeout')) };

  expect(await getOutcome(requestEmailCode('192.0.2.3', request, { mailer }))).toBe('mailFailed');
  expect(await getOutcome(signIn(request))).toBe('success');
});
