import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '@/locales/i18n';

import { useOverlay } from './use-overlay';

/** Asks before a screen with unsaved changes closes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isCloseAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return () => {
    isCloseAllowed.current = true;
    navigation.goBack();
  };
}
