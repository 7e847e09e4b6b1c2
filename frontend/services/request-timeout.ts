import { AccountError } from './account-error';

const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects with reason `timeout` after 30 seconds. `request` is not cancelled and may still succeed. */
export function enforceTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AccountError('timeout')), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
