import { type ReactNode, useState } from 'react';

import { NotificationBanner } from '@/components/reminders/notification-banner';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppStore } from '@/context/runtime';
import { useAccount } from '@/hooks/use-account';
import { useRequestNotificationPermission } from '@/hooks/use-notification-permission';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

export function MuteRow({ calendarId }: { calendarId: string }): ReactNode {
  const setCalendarMuted = useAppStore('sharing', (state) => state.setCalendarMuted);
  const pushStatus = useAppStore('push', (state) => state.status);
  const requestPermission = useRequestNotificationPermission();
  const { isBusy, runRequest } = useRequest('toast');
  const isMuted = useAccount()?.mutedCalendarIds.includes(calendarId);
  const [requestedValue, setRequestedValue] = useState(false);
  const isEnabled = isBusy ? requestedValue : !isMuted;
  const hasPushProblem = isEnabled && (pushStatus === 'unavailable' || pushStatus === 'failed');

  function setEnabled(value: boolean): void {
    setRequestedValue(value);
    if (value) requestPermission();
    void runRequest(() => setCalendarMuted(calendarId, !value));
  }

  return (
    <>
      <ToggleRow
        icon={isEnabled ? 'notifications-outline' : 'notifications-off-outline'}
        subtitle={hasPushProblem ? t(`sharing.pushStatus.${pushStatus}`) : undefined}
        label={t('sharing.notify')}
        value={isEnabled}
        disabled={isBusy}
        onChange={setEnabled}
      />
      {isEnabled && <NotificationBanner isInCard />}
    </>
  );
}
