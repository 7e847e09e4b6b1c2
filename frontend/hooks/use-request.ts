import { useEffect, useRef, useState } from 'react';

import { t } from '@/locales/i18n';
import type { AccountFailure } from '@/services/account-error';
import type { Result } from '@/stores/account/result';

import { useOverlay } from './use-overlay';

export interface RequestFailure {
  reason: AccountFailure;
  retry: () => void;
}

interface RequestState {
  isBusy: boolean;
  /** The last request's failure, when `failureDisplay` is `inline`. */
  failure: RequestFailure | null;
  clearFailure: () => void;
  /** Does nothing while an earlier request is running. */
  runRequest: <Value>(
    request: () => Promise<Result<Value>>,
    onSuccess?: (value: Value) => void,
  ) => Promise<void>;
}

/** Runs account actions one at a time. A failure that arrives after unmounting is always a toast. */
export function useRequest(failureDisplay: 'inline' | 'toast'): RequestState {
  const { showToast } = useOverlay();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  // A second press can arrive before `isBusy` has rendered.
  const isLocked = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const runRequest: RequestState['runRequest'] = async function sendRequest(request, onSuccess) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    setFailure(null);
    const result = await request();
    isLocked.current = false;
    setIsBusy(false);
    if (result.ok) {
      onSuccess?.(result.value);
    } else if (failureDisplay === 'inline' && isMounted.current) {
      setFailure({ reason: result.reason, retry: () => sendRequest(request, onSuccess) });
    } else {
      showToast({ message: t(`sync.failures.${result.reason}`) });
    }
  };

  return { isBusy, failure, clearFailure: () => setFailure(null), runRequest };
}
