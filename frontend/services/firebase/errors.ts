import type { FailureDetails } from '@nofri/contracts/callables';

import { AccountError, type AccountFailure } from '../account-error';
import { enforceTimeout } from '../request-timeout';

/** Firestore's codes have no prefix. */
const REASONS_BY_CODE: Partial<Record<string, AccountFailure>> = {
  'auth/account-exists-with-different-credential': 'accountConflict',
  'auth/invalid-credential': 'providerFailed',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/operation-not-allowed': 'providerFailed',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'timeout',
  'invalid-argument': 'invalidRequest',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
};

export type RequestRunner = <Value>(request: () => Promise<Value>) => Promise<Value>;

export function toAccountError(error: unknown): AccountError {
  if (error instanceof AccountError) return error;
  const { code = '', details } = error as { code?: string; details?: FailureDetails };
  return new AccountError(details?.reason ?? REASONS_BY_CODE[code] ?? 'unexpected', error);
}

export const runRequest: RequestRunner = async (request) => {
  try {
    return await enforceTimeout(request());
  } catch (error) {
    throw toAccountError(error);
  }
};
