import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/context/runtime';
import { useExport } from '@/hooks/use-export';
import { t } from '@/locales/i18n';
import { exportChurchYear } from '@/stores/transfer/export-files';

import { ExportIndicator } from './export-indicator';

export function ExportYearButton({ year }: { year: number }): ReactNode {
  const services = useServices();
  const { isExporting, startExport } = useExport(() => exportChurchYear(services, year));
  if (isExporting) return <ExportIndicator />;
  return (
    <IconButton
      icon="share-outline"
      label={t('transfer.export.year', { year })}
      onPress={startExport}
    />
  );
}
