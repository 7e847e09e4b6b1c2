import { AccountError, type AccountFailure } from '@/services/account-error';

/** An account action never rejects. Show a failure with t(`sync.failures.${reason}`). */
export type Result<Value = void> =
  { ok: true; value: Value } | { ok: false; reason: AccountFailure };

/** The account services throw only `AccountError`, so any other error is a failed storage write. */
export function getFailureReason(error: unknown): AccountFailure {
  return error instanceof AccountError ? error.reason : 'storageFailed';
}

export async function captureResult<Value>(action: () => Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await action() };
  } catch (error) {
    return { ok: false, reason: getFailureReason(error) };
  }
}
