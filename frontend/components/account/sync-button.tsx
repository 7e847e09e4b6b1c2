import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/context/runtime';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

export function SyncButton(): ReactNode {
  const syncNow = useAppStore('sync', (state) => state.syncNow);
  const { isBusy, runRequest } = useRequest('toast');
  return (
    <IconButton
      icon="sync-outline"
      label={t('account.sync.action')}
      disabled={isBusy}
      onPress={() => runRequest(syncNow)}
    />
  );
}
