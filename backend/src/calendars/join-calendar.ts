import { setTimeout as sleep } from 'node:timers/promises';

import type { CallableResponse } from '@nofri/contracts/callables';
import type { CalendarDocument } from '@nofri/contracts/documents';
import { LIMITS } from '@nofri/contracts/limits';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { assertAccountExists } from '../accounts/auth-users';
import { requireMemberName } from '../accounts/profiles';
import type { ParsedRequest } from '../callable';
import { getCalendarRef, getCollection, getProfileRef } from '../database';
import { createFailure, hasErrorCode } from '../failure';
import { enforceRateLimit } from '../rate-limit';

const HOURLY_JOINS_PER_USER = 10;
const MAX_COMMIT_ATTEMPTS = 60;
const BASE_BACKOFF_MS = 50;
const MAX_BACKOFF_MS = 1500;

type JoinResponse = CallableResponse<'joinCalendar'>;

/** Fails with FAILED_PRECONDITION if the calendar or the profile changes before the commit. */
async function addMember(uid: string, calendarId: string, code: string): Promise<JoinResponse> {
  const [profileSnapshot, calendarSnapshot] = await Promise.all([
    getProfileRef(uid).get(),
    getCalendarRef(calendarId).get(),
  ]);
  // Read after the calendar: a removal that this read misses fails the calendar's precondition.
  const invite = (await getCollection('inviteCodes').doc(code).get()).data();
  const calendar = calendarSnapshot.data();
  const displayName = requireMemberName(profileSnapshot.data());
  const now = new Date().toISOString();
  if (!invite || !calendar) throw createFailure('codeNotFound');
  if (calendar.memberUids.includes(uid)) throw createFailure('alreadyMember');
  if (invite.expiresAt <= now) throw createFailure('codeExpired');
  if (calendar.memberUids.length >= LIMITS.memberCount) throw createFailure('calendarFull');

  const membership: Pick<CalendarDocument, 'memberUids' | 'members'> = {
    memberUids: [...calendar.memberUids, uid],
    members: { ...calendar.members, [uid]: { displayName, role: 'member', joinedAt: now } },
  };
  await getFirestore()
    .batch()
    .update(calendarSnapshot.ref, membership, { lastUpdateTime: calendarSnapshot.updateTime })
    // Changes nothing; its precondition detects a concurrent rename or account deletion.
    .update(profileSnapshot.ref, { displayName }, { lastUpdateTime: profileSnapshot.updateTime })
    .commit();
  return { calendarId, calendar: { ...calendar, ...membership } };
}

/** Uses preconditions and backoff, because transactions on one calendar abort each other. */
export async function joinCalendar(
  uid: string,
  { code }: ParsedRequest<'joinCalendar'>,
): Promise<JoinResponse> {
  await assertAccountExists(uid);
  await enforceRateLimit(`joinCalendar:${uid}`, HOURLY_JOINS_PER_USER);
  const invite = (await getCollection('inviteCodes').doc(code).get()).data();
  if (!invite) throw createFailure('codeNotFound');

  for (let attempt = 1; ; attempt += 1) {
    try {
      return await addMember(uid, invite.calendarId, code);
    } catch (error) {
      const isConflict = hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED);
      if (!isConflict || attempt === MAX_COMMIT_ATTEMPTS) throw error;
      await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt));
    }
  }
}
