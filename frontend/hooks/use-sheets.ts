import { useEffect, useEffectEvent } from 'react';

import { useStores } from '@/context/runtime';

/** Long enough for a closed sheet to render and for iOS to dismiss its modal. */
const DISMISSAL_DELAY_MS = 100;

export function useSheetRegistration(onClose: () => void): void {
  const { overlay } = useStores();
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => overlay.getState().registerSheet(() => closeSheet()), [overlay]);
}

/**
 * Returns a function that closes every open sheet, innermost first. Navigation that starts outside
 * the app awaits it: a sheet would cover the new screen, and on iOS block a dialog.
 */
export function useCloseSheets(): () => Promise<void> {
  const { overlay } = useStores();
  return async () => {
    for (const closeSheet of [...overlay.getState().sheetCloseHandlers].reverse()) {
      closeSheet();
      await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
    }
  };
}
