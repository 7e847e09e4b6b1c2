import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { linkWithCredential, OAuthProvider } from 'firebase/auth';

import { deleteAccount } from '../../src/accounts/delete-account';
import { getHashedRef } from '../../src/database';
import { listPushTokens } from '../../src/push/tokens';
import {
  addEvent,
  buildCalendarRequest,
  createSharedCalendar,
  createUser,
  getOutcome,
  readCalendar,
  readDocument,
  readEvent,
} from '../support/backend';

jest.mock('firebase-functions/logger');

async function hasAuthUser(uid) {
  return (await getAuth().getUsers([{ uid }])).users.length === 1;
}

async function createAppleUser() {
  const user = await createUser();
  // The Auth emulator accepts JSON claims in place of a signed ID token.
  const idToken = JSON.stringify({ sub: randomUUID() });
  await linkWithCredential(
    user.auth.currentUser,
    new OAuthProvider('apple.com').credential({ idToken }),
  );
  return user;
}

test('updateDisplayName renames the profile and the member, and keeps the muted calendars', async () => {
  const { calendarId, members } = await createSharedCalendar('Mina');
  const { uid, call } = members[0];
  await getFirestore()
    .doc(`users/${uid}`)
    .update({ mutedCalendarIds: [calendarId] });

  await call('updateDisplayName', { displayName: ' مينا ' });

  expect(await readDocument(`users/${uid}`)).toEqual({
    displayName: 'مينا',
    mutedCalendarIds: [calendarId],
  });
  expect((await readCalendar(calendarId)).members[uid]).toMatchObject({
    displayName: 'مينا',
    role: 'member',
  });
});

describe('deleteAccount', () => {
  test('deletes the Auth user, profile, push tokens and email code, and can be repeated', async () => {
    const { uid, email, call } = await createUser();
    await call('registerPushToken', { token: randomUUID(), platform: 'ios' });
    await call('requestEmailCode', { email });

    await call('deleteAccount', {});
    await call('deleteAccount', {});

    expect(await hasAuthUser(uid)).toBe(false);
    expect(await readDocument(`users/${uid}`)).toBeUndefined();
    expect(await listPushTokens(uid)).toEqual([]);
    expect((await getHashedRef('emailChallenges', email).get()).exists).toBe(false);
  });

  test('passes an owned calendar to the oldest member and voids its code', async () => {
    const { calendarId, code, owner, members } = await createSharedCalendar('Mina', 'Bishoy');

    await owner.call('deleteAccount', {});

    expect(await readCalendar(calendarId)).toMatchObject({
      ownerUid: members[0].uid,
      memberUids: members.map(({ uid }) => uid),
    });
    expect(await readDocument(`inviteCodes/${code}`)).toBeUndefined();
  });

  test('leaves a joined calendar and its assignees, and keeps the events', async () => {
    const { calendarId, owner, members } = await createSharedCalendar('Mina');
    const event = await addEvent(calendarId, members[0], { assigneeUids: [members[0].uid] });

    await members[0].call('deleteAccount', {});

    expect((await readCalendar(calendarId)).memberUids).toEqual([owner.uid]);
    expect(await readEvent(event)).toMatchObject({ createdByName: 'Mina', assigneeUids: [] });
  });

  test('deletes a calendar without other members', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const event = await addEvent(calendarId, owner);

    await owner.call('deleteAccount', {});

    expect(await readCalendar(calendarId)).toBeUndefined();
    expect(await readEvent(event)).toBeUndefined();
    expect(await readDocument(`inviteCodes/${code}`)).toBeUndefined();
  });

  test('finishes an interrupted deletion when repeated', async () => {
    const { calendarId, owner } = await createSharedCalendar();
    const event = await addEvent(calendarId, owner);
    jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('Timeout'));
    await expect(deleteAccount(owner.uid, {}, {})).rejects.toThrow('Timeout');
    expect(await hasAuthUser(owner.uid)).toBe(true);

    await owner.call('deleteAccount', {});

    expect(await readEvent(event)).toBeUndefined();
    expect(await hasAuthUser(owner.uid)).toBe(false);
  });

  test('revokes the token of an account linked to Apple', async () => {
    const { uid } = await createAppleUser();
    const revokeToken = jest.fn();

    await deleteAccount(uid, { appleAuthorizationCode: 'fresh-code' }, { revokeToken });

    expect(revokeToken.mock.calls).toEqual([['fresh-code']]);
    expect(await hasAuthUser(uid)).toBe(false);
  });

  test('deletes an account linked to Apple from a phone without Apple sign-in', async () => {
    const { uid, call } = await createAppleUser();
    await call('deleteAccount', { appleAuthorizationCode: null });
    expect(await hasAuthUser(uid)).toBe(false);
  });

  test('leaves the account usable if Apple refuses the revocation', async () => {
    const { uid, call } = await createAppleUser();
    const revokeToken = jest.fn().mockRejectedValue(new Error('invalid_grant'));

    const deletion = deleteAccount(uid, { appleAuthorizationCode: 'used-code' }, { revokeToken });

    expect(await getOutcome(deletion)).toBe('appleRevocationFailed');
    expect(await getOutcome(call('registerCalendar', buildCalendarRequest()))).toBe('success');
  });
});

describe.each([
  ['a deleted account', (user) => user.call('deleteAccount', {})],
  [
    'an account being deleted',
    ({ uid }) => getFirestore().doc(`users/${uid}`).update({ isDeleting: true }),
  ],
])('the ID token of %s', (_name, startDeletion) => {
  test.each(['registerCalendar', 'joinCalendar', 'updateDisplayName', 'registerPushToken'])(
    'is refused by %s',
    async (name) => {
      const { code } = await createSharedCalendar();
      const user = await createUser();
      await startDeletion(user);
      const request = buildCalendarRequest({
        code,
        displayName: 'Mina',
        token: 'abc',
        platform: 'ios',
      });

      expect(await getOutcome(user.call(name, request))).toBe('accountDeleted');
    },
  );
});
