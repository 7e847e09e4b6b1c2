import { z } from 'zod';

import { calendarContentSchema, displayNameSchema } from './calendar';
import {
  calendarDocumentSchema,
  documentIdSchema,
  type CalendarDocument,
  type InviteDocument,
} from './documents';
import { codeSchema } from './invite-code';
import { pushTokenSchema } from './push';

/** Trims and lower-cases. Issue messages are `required` and `invalidEmail`. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

const calendarRequestSchema = z.object({ calendarId: documentIdSchema });

/** Every callable but the two email ones needs a signed-in caller. */
export const requestSchemas = {
  /**
   * Creates the calendar with the caller as owner. Its owner may repeat the call: that changes
   * nothing, except that `kind: 'shared'` turns a synced calendar into a shared one.
   */
  registerCalendar: calendarRequestSchema.extend({
    ...calendarContentSchema.shape,
    kind: calendarDocumentSchema.shape.kind,
    /** Defaults to server time. */
    createdAt: z.iso.datetime().max(30).optional(),
  }),
  /** Deletes the calendar for all members and retires its id. Idempotent. */
  removeCalendar: calendarRequestSchema,
  /** Issues a code that is valid for seven days and voids the previous one. */
  issueInviteCode: calendarRequestSchema,
  /** Idempotent. */
  revokeInviteCode: calendarRequestSchema,
  joinCalendar: z.object({ code: codeSchema }),
  /**
   * The owner removes `uid`, or the caller leaves by passing their own. When the owner leaves,
   * the oldest member takes over; without one, the calendar is deleted. Idempotent.
   */
  removeMember: calendarRequestSchema.extend({ uid: documentIdSchema }),
  /** The calendar's owner replaces any member's event with a tombstone. Idempotent. */
  removeEvent: calendarRequestSchema.extend({ eventId: documentIdSchema }),
  /** Creates or updates the profile, and the member entry in each of the caller's calendars. */
  updateDisplayName: z.object({ displayName: displayNameSchema }),
  /** Idempotent. Pass a fresh authorization code when the account is linked to Apple. */
  deleteAccount: z.object({ appleAuthorizationCode: z.string().min(1).max(1000).nullish() }),
  /** Assigns the token to the caller, taking it from any account that used the phone before. */
  registerPushToken: pushTokenSchema,
  /** Deletes the token if it is the caller's. Idempotent. */
  unregisterPushToken: pushTokenSchema.pick({ token: true }),
  /** Mails a code that is valid for ten minutes and voids the previous one. */
  requestEmailCode: z.object({ email: emailSchema }),
  verifyEmailCode: z.object({ email: emailSchema, code: codeSchema }),
};

export type CallableName = keyof typeof requestSchemas;

export type CallableRequest<Name extends CallableName> = z.input<(typeof requestSchemas)[Name]>;

interface Responses {
  registerCalendar: CalendarDocument;
  issueInviteCode: InviteDocument;
  joinCalendar: { calendarId: string; calendar: CalendarDocument };
  /** For `signInWithCustomToken`. */
  verifyEmailCode: { customToken: string };
}

export type CallableResponse<Name extends CallableName> = Name extends keyof Responses
  ? Responses[Name]
  : void;

/** `notOwner` also covers a calendar that does not exist, unless the caller deletes or leaves it. */
interface FailureReasons {
  /** `calendarIdTaken`: the id is another user's, or that of a deleted calendar. */
  registerCalendar: 'calendarIdTaken' | 'displayNameRequired' | 'accountDeleted';
  removeCalendar: 'notOwner';
  issueInviteCode: 'notOwner' | 'notShared' | 'accountDeleted';
  revokeInviteCode: 'notOwner';
  joinCalendar:
    | 'codeNotFound'
    | 'codeExpired'
    | 'alreadyMember'
    | 'calendarFull'
    | 'tooManyAttempts'
    | 'displayNameRequired'
    | 'accountDeleted';
  removeMember: 'notOwner';
  removeEvent: 'notOwner';
  updateDisplayName: 'accountDeleted';
  deleteAccount: 'appleRevocationFailed';
  registerPushToken: 'accountDeleted';
  unregisterPushToken: never;
  requestEmailCode: 'tooManyAttempts' | 'mailFailed';
  /** `invalidCode`: the code is wrong, expired, used or out of attempts. */
  verifyEmailCode: 'invalidCode' | 'tooManyAttempts';
}

export type FailureReason<Name extends CallableName = CallableName> =
  'invalidRequest' | 'unauthenticated' | FailureReasons[Name];

/** `FunctionsError.details` of a refused call. A network or server fault has no details. */
export interface FailureDetails<Name extends CallableName = CallableName> {
  reason: FailureReason<Name>;
}
