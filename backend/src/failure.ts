import type { FailureDetails, FailureReason } from '@nofri/contracts/callables';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<FailureReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  displayNameRequired: 'failed-precondition',
  calendarIdTaken: 'already-exists',
  notOwner: 'permission-denied',
  notShared: 'failed-precondition',
  codeNotFound: 'not-found',
  codeExpired: 'failed-precondition',
  alreadyMember: 'already-exists',
  calendarFull: 'failed-precondition',
  tooManyAttempts: 'resource-exhausted',
  invalidCode: 'permission-denied',
  mailFailed: 'unavailable',
  appleRevocationFailed: 'unavailable',
};

/** Puts `reason` in `details`, because the client SDK appends the HTTP status to `message`. */
export function createFailure(reason: FailureReason, message: string = reason): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason } satisfies FailureDetails);
}

/** Tests the `code` of an Admin SDK error: a string from Auth, a gRPC status from Firestore. */
export function hasErrorCode(error: unknown, ...codes: (string | number)[]): boolean {
  return codes.some((code) => (error as { code?: unknown }).code === code);
}
