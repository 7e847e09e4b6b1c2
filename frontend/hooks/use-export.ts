import { useState } from 'react';

import { t } from '@/locales/i18n';

import { useOverlay } from './use-overlay';

/** Runs `exportFile` on demand, and reports a failure in a toast. */
export function useExport(exportFile: () => Promise<void>): {
  isExporting: boolean;
  startExport: () => void;
} {
  const { showToast } = useOverlay();
  const [isExporting, setIsExporting] = useState(false);

  function startExport(): void {
    setIsExporting(true);
    exportFile()
      .catch(() => showToast({ message: t('transfer.export.failed') }))
      .finally(() => setIsExporting(false));
  }

  return { isExporting, startExport };
}
