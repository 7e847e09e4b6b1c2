import type { InviteDocument } from '@nofri/contracts/documents';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { assertAccountExists } from '../accounts/auth-users';
import type { ParsedRequest } from '../callable';
import { getCollection, getInviteRef } from '../database';
import { createFailure } from '../failure';
import { generateCode } from '../generate-code';
import { assertOwner, readCalendar } from './access';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Reads and then writes, so it must follow the transaction's other reads. */
export async function voidInvite(transaction: Transaction, calendarId: string): Promise<void> {
  const inviteRef = getInviteRef(calendarId);
  const invite = (await transaction.get(inviteRef)).data();
  if (!invite) return;
  transaction.delete(getCollection('inviteCodes').doc(invite.code));
  transaction.delete(inviteRef);
}

export async function issueInviteCode(
  uid: string,
  { calendarId }: ParsedRequest<'issueInviteCode'>,
): Promise<InviteDocument> {
  await assertAccountExists(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const calendar = await readCalendar(transaction, calendarId);
    assertOwner(calendar, uid);
    if (calendar.kind !== 'shared') throw createFailure('notShared');
    await voidInvite(transaction, calendarId);
    const code = generateCode();
    const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
    // On a collision among the 32^8 codes, create() fails instead of taking another calendar's code.
    transaction.create(getCollection('inviteCodes').doc(code), { calendarId, expiresAt });
    transaction.set(getInviteRef(calendarId), { code, expiresAt });
    return { code, expiresAt };
  });
}

export async function revokeInviteCode(
  uid: string,
  { calendarId }: ParsedRequest<'revokeInviteCode'>,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    assertOwner(await readCalendar(transaction, calendarId), uid);
    await voidInvite(transaction, calendarId);
  });
}
