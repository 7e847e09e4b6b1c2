import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '@/locales/i18n';
import type { ProgressListener } from '@/stores/transfer/run-steps-async';

import { useOverlay } from './use-overlay';

interface WriteProgress {
  /** Null while no write runs. */
  fraction: number | null;
  runWrite: (write: (onProgress: ProgressListener) => Promise<void>) => Promise<void>;
}

/** Tracks a long write. The screen stays open until it ends, so that the user sees a failure. */
export function useWriteProgress(): WriteProgress {
  const { showToast } = useOverlay();
  const [fraction, setFraction] = useState<number | null>(null);
  usePreventRemove(fraction !== null, () => showToast({ message: t('transfer.keepOpen') }));
  return {
    fraction,
    runWrite(write) {
      setFraction(0);
      return write(setFraction).finally(() => setFraction(null));
    },
  };
}
