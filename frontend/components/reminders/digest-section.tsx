import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';

import { ReminderSection } from './reminder-section';

export function DigestSection(): ReactNode {
  const [isDigestOn, setIsDigestOn] = useSetting('digestOn');
  const [digestTime, setDigestTime] = useSetting('digestTime');
  return (
    <ReminderSection
      title={t('reminders.digest.title')}
      icon="sunny-outline"
      switchLabel={t('reminders.digest.switchLabel')}
      timeLabel={t('reminders.digest.timeLabel')}
      time={isDigestOn ? digestTime : null}
      onToggle={setIsDigestOn}
      onTimeChange={setDigestTime}
    />
  );
}
