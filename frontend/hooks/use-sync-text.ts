import { useAppStore } from '@/context/runtime';
import { describeLastSync } from '@/domain/sharing/status-text';
import { t } from '@/locales/i18n';

import { useCurrentInstant } from './use-current-instant';

interface SyncText {
  lastSyncText: string;
  /** For example "Offline · 1 change pending". Empty when everything is synced. */
  activityText: string;
}

export function useSyncText(): SyncText {
  const { status, pendingCount, lastSyncAt } = useAppStore('sync', (state) => state);
  const activities = [
    status !== 'synced' && status !== 'signedOut' && t(`account.sync.status.${status}`),
    pendingCount > 0 && t('account.sync.pendingCount', { count: pendingCount }),
  ];
  return {
    lastSyncText: describeLastSync(lastSyncAt, useCurrentInstant()),
    activityText: activities.filter(Boolean).join(' · '),
  };
}
