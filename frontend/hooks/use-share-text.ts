import { useServices } from '@/context/runtime';
import { t } from '@/locales/i18n';

import { useOverlay } from './use-overlay';

/** Returns a function that opens the system's share sheet, and reports a failure. */
export function useShareText(): (text: string) => void {
  const { system } = useServices();
  const { showToast } = useOverlay();
  return (text) =>
    void system.shareText(text).catch(() => showToast({ message: t('readings.shareFailed') }));
}
