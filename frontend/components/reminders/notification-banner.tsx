import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useAppStore, useServices } from '@/context/runtime';
import { useNotificationProblem } from '@/hooks/use-notification-permission';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

/** Renders nothing unless permission is denied or scheduling has failed. */
export function NotificationBanner({ isInCard }: { isInCard?: boolean }): ReactNode {
  const { system } = useServices();
  const { showToast } = useOverlay();
  const problem = useNotificationProblem();
  const retryScheduling = useAppStore('reminders', (state) => state.retryScheduling);

  function openSettings(): void {
    system.openSettings().catch(() => showToast({ message: t('reminders.denied.openFailed') }));
  }

  if (!problem) return null;
  return problem === 'denied' ? (
    <Banner
      isInCard={isInCard}
      icon="notifications-off-outline"
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      action={{ label: t('reminders.denied.action'), onPress: openSettings }}
    />
  ) : (
    <Banner
      isInCard={isInCard}
      tone="error"
      title={t('reminders.failure.title')}
      message={t('reminders.failure.message')}
      action={{ label: t('common.retry'), onPress: retryScheduling }}
    />
  );
}
