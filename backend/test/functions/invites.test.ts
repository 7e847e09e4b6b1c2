import { getFirestore } from 'firebase-admin/firestore';

import { joinCalendar } from '../../src/calendars/join-calendar';
import { getHashedRef } from '../../src/database';
import {
  buildCalendarRequest,
  createSharedCalendar,
  createUser,
  getOutcome,
  readCalendar,
  readDocument,
} from '../support/backend';

const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;

async function joinAsNewUser(code) {
  const user = await createUser();
  return getOutcome(user.call('joinCalendar', { code }));
}

describe('issueInviteCode', () => {
  test('stores an eight-character code that expires after seven days', async () => {
    const { calendarId, owner } = await createSharedCalendar();
    const startTime = Date.now();

    const invite = await owner.call('issueInviteCode', { calendarId });

    expect(invite.code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect(Date.parse(invite.expiresAt)).toBeGreaterThanOrEqual(startTime + WEEK_MS);
    expect(Date.parse(invite.expiresAt)).toBeLessThanOrEqual(Date.now() + WEEK_MS);
    expect(await readDocument(`calendars/${calendarId}/private/invite`)).toEqual(invite);
  });

  test('voids the previous code', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const invite = await owner.call('issueInviteCode', { calendarId });
    expect(await joinAsNewUser(code)).toBe('codeNotFound');
    expect(await joinAsNewUser(invite.code)).toBe('success');
  });

  test('refuses a synced calendar', async () => {
    const user = await createUser();
    const request = buildCalendarRequest({ kind: 'synced' });
    await user.call('registerCalendar', request);
    expect(await getOutcome(user.call('issueInviteCode', request))).toBe('notShared');
  });
});

test('revokeInviteCode voids the code and can be repeated', async () => {
  const { calendarId, code, owner } = await createSharedCalendar();

  await owner.call('revokeInviteCode', { calendarId });
  await owner.call('revokeInviteCode', { calendarId });

  expect(await joinAsNewUser(code)).toBe('codeNotFound');
  expect(await readDocument(`calendars/${calendarId}/private/invite`)).toBeUndefined();
});

describe('joinCalendar', () => {
  test('acceptance check 8: adds the caller to the members', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const user = await createUser('Mina');

    const response = await user.call('joinCalendar', { code });

    expect(response).toEqual({ calendarId, calendar: await readCalendar(calendarId) });
    expect(response.calendar).toMatchObject({
      ownerUid: owner.uid,
      memberUids: [owner.uid, user.uid],
      members: { [user.uid]: { displayName: 'Mina', role: 'member' } },
    });
  });

  test.each([
    ['lower case with a hyphen', (code) => ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()],
    ['a pasted message', (code) => `Join “Family” on Nofri: nofri://join/${code}`],
  ])('accepts %s', async (_name, formatInput) => {
    const { code } = await createSharedCalendar();
    expect(await joinAsNewUser(formatInput(code))).toBe('success');
  });

  test('acceptance check 9: refuses an expired code and creates no membership', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    await getFirestore().doc(`inviteCodes/${code}`).update({ expiresAt: new Date().toISOString() });

    expect(await joinAsNewUser(code)).toBe('codeExpired');
    expect((await readCalendar(calendarId)).memberUids).toEqual([owner.uid]);
  });

  test('refuses an unknown code', async () => {
    expect(await joinAsNewUser('ZZZZ2222')).toBe('codeNotFound');
  });

  test('refuses a member', async () => {
    const { code, owner } = await createSharedCalendar();
    expect(await getOutcome(owner.call('joinCalendar', { code }))).toBe('alreadyMember');
  });

  test('refuses a caller without a display name', async () => {
    const { code } = await createSharedCalendar();
    const user = await createUser(null);
    expect(await getOutcome(user.call('joinCalendar', { code }))).toBe('displayNameRequired');
  });

  test('refuses the eleventh attempt until an hour has passed', async () => {
    const { code } = await createSharedCalendar();
    const { uid } = await createUser();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      expect(await getOutcome(joinCalendar(uid, { code: 'ZZZZ2222' }))).toBe('codeNotFound');
    }

    expect(await getOutcome(joinCalendar(uid, { code }))).toBe('tooManyAttempts');

    const attemptTimes = Array(10).fill(Date.now() - HOUR_MS);
    await getHashedRef('rateLimits', `joinCalendar:${uid}`).update({ attemptTimes });
    expect(await getOutcome(joinCalendar(uid, { code }))).toBe('success');
  });

  test('adds one membership for two simultaneous calls of one user', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const { uid } = await createUser();

    const calls = [joinCalendar(uid, { code }), joinCalendar(uid, { code })];

    expect((await Promise.all(calls.map(getOutcome))).sort()).toEqual(['alreadyMember', 'success']);
    expect((await readCalendar(calendarId)).memberUids).toEqual([owner.uid, uid]);
  });

  // Calls the handler, because 60 simultaneous requests overload the Functions emulator.
  test('ends with 50 members and an answer for each of 60 simultaneous callers', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const uids = [];
    while (uids.length < 60) uids.push((await createUser()).uid);

    const outcomes = await Promise.all(uids.map((uid) => getOutcome(joinCalendar(uid, { code }))));

    const joinedUids = uids.filter((_uid, index) => outcomes[index] === 'success');
    const expectedUids = [owner.uid, ...joinedUids].sort();
    const { memberUids, members } = await readCalendar(calendarId);
    expect(joinedUids).toHaveLength(49);
    expect(outcomes.filter((outcome) => outcome === 'calendarFull')).toHaveLength(11);
    expect(memberUids.sort()).toEqual(expectedUids);
    expect(Object.keys(members).sort()).toEqual(expectedUids);
  });
});
