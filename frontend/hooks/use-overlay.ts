import { useStores } from '@/context/runtime';
import { t } from '@/locales/i18n';
import type { OverlayActions } from '@/stores/overlay-store';

interface Overlay extends OverlayActions {
  /** The rejection handler of a storage write that has no form to show its error. */
  showSaveError: () => void;
}

export function useOverlay(): Overlay {
  const { showToast, requestChoice, requestConfirmation } = useStores().overlay.getState();
  return {
    showToast,
    requestChoice,
    requestConfirmation,
    showSaveError: () => showToast({ message: t('common.saveFailed') }),
  };
}
