import type { FailureReason } from '@nofri/contracts/callables';

/** A callable's refusal or one of the client's own reasons. Its text is `sync.failures.<reason>`. */
export type AccountFailure =
  | FailureReason
  /** The build has no Firebase configuration. */
  | 'unavailable'
  | 'unreachable'
  | 'timeout'
  | 'permissionDenied'
  | 'providerFailed'
  /** The provider's email address belongs to an account with another sign-in method. */
  | 'accountConflict'
  | 'eventNotFound'
  | 'storageFailed'
  | 'unexpected';

export class AccountError extends Error {
  readonly reason: AccountFailure;

  constructor(reason: AccountFailure, cause?: unknown) {
    super(`The account operation failed with reason ${reason}.`, { cause });
    this.reason = reason;
  }
}

export function hasFailureReason(error: unknown, ...reasons: AccountFailure[]): boolean {
  return error instanceof AccountError && reasons.includes(error.reason);
}

/** Resolves with false if the server refuses `request`. Rejects if a retry could succeed. */
export async function checkAcceptance(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (hasFailureReason(error, 'permissionDenied', 'notOwner', 'invalidRequest')) return false;
    throw error;
  }
}
