import type { CallableName } from '@nofri/contracts/callables';
import { eventDocumentSchema } from '@nofri/contracts/documents';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';

import { deleteAccount } from './accounts/delete-account';
import { requestEmailCode, verifyEmailCode } from './accounts/email-codes';
import { updateDisplayName } from './accounts/profiles';
import { removeEvent } from './calendars/events';
import { issueInviteCode, revokeInviteCode } from './calendars/invites';
import { joinCalendar } from './calendars/join-calendar';
import { registerCalendar, removeCalendar } from './calendars/lifecycle';
import { removeMember } from './calendars/members';
import { definePublicCallable, defineSignedInCallable } from './callable';
import { notifyEventAdded } from './push/notify-event-added';
import { createPushService } from './push/push-service';
import { registerPushToken, unregisterPushToken } from './push/tokens';
import type { Services } from './services';

type Functions = Record<CallableName, HttpsFunction> & {
  notifyEventAdded: ReturnType<typeof onDocumentCreated<typeof EVENT_PATH>>;
};

/** The secrets that each function may read. */
type Secrets = Partial<
  Record<
    'deleteAccount' | 'requestEmailCode' | 'verifyEmailCode' | 'notifyEventAdded',
    CallableOptions['secrets']
  >
>;

const EVENT_PATH = 'calendars/{calendarId}/events/{eventId}';

/** For callables that may rewrite or delete every event of a calendar. */
const BULK_OPTIONS = { timeoutSeconds: 540 };

export function createFunctions(services: Services, secrets: Secrets = {}): Functions {
  const pushService = createPushService(services.pushSender);
  return {
    registerCalendar: defineSignedInCallable('registerCalendar', registerCalendar),
    removeCalendar: defineSignedInCallable('removeCalendar', removeCalendar, BULK_OPTIONS),
    issueInviteCode: defineSignedInCallable('issueInviteCode', issueInviteCode),
    revokeInviteCode: defineSignedInCallable('revokeInviteCode', revokeInviteCode),
    joinCalendar: defineSignedInCallable('joinCalendar', joinCalendar),
    removeMember: defineSignedInCallable('removeMember', removeMember, BULK_OPTIONS),
    removeEvent: defineSignedInCallable('removeEvent', removeEvent),
    updateDisplayName: defineSignedInCallable('updateDisplayName', updateDisplayName),
    deleteAccount: defineSignedInCallable(
      'deleteAccount',
      (uid, request) => deleteAccount(uid, request, services.appleTokenRevoker),
      { ...BULK_OPTIONS, secrets: secrets.deleteAccount ?? [] },
    ),
    registerPushToken: defineSignedInCallable('registerPushToken', registerPushToken),
    unregisterPushToken: defineSignedInCallable('unregisterPushToken', unregisterPushToken),
    requestEmailCode: definePublicCallable(
      'requestEmailCode',
      (ipAddress, request) => requestEmailCode(ipAddress, request, services),
      { secrets: secrets.requestEmailCode ?? [] },
    ),
    verifyEmailCode: definePublicCallable(
      'verifyEmailCode',
      (ipAddress, request) => verifyEmailCode(ipAddress, request, services),
      { secrets: secrets.verifyEmailCode ?? [] },
    ),
    notifyEventAdded: onDocumentCreated(
      { document: EVENT_PATH, secrets: secrets.notifyEventAdded ?? [] },
      ({ data }) => notifyEventAdded(eventDocumentSchema.parse(data?.data()), pushService),
    ),
  };
}
