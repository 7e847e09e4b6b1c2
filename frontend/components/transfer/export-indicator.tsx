import type { ReactNode } from 'react';

import { BusyIndicator } from '@/components/ui/busy-indicator';
import { t } from '@/locales/i18n';
import { TOUCH_TARGET } from '@/styles/tokens';

export function ExportIndicator(): ReactNode {
  return (
    <BusyIndicator
      label={t('transfer.export.preparing')}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
    />
  );
}
