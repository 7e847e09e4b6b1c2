import type { ReactNode } from 'react';

import { TimeChip } from '@/components/ui/date-time-chips';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ToggleRow } from '@/components/ui/toggle-row';
import type { TimeOfDay } from '@/domain/dates/wall-time';
import {
  useNotificationProblem,
  useRequestNotificationPermission,
} from '@/hooks/use-notification-permission';
import { t } from '@/locales/i18n';

import { NotificationBanner } from './notification-banner';

interface ReminderSectionProps {
  title: string;
  icon: IconName;
  switchLabel: string;
  timeLabel: string;
  /** Null while the notification is off. */
  time: TimeOfDay | null;
  onToggle: (isOn: boolean) => void;
  onTimeChange: (time: TimeOfDay) => void;
}

/** The switch and time of a recurring notification. Turning it on asks for permission. */
export function ReminderSection({
  title,
  icon,
  switchLabel,
  timeLabel,
  time,
  onToggle,
  onTimeChange,
}: ReminderSectionProps): ReactNode {
  const problem = useNotificationProblem();
  const requestPermission = useRequestNotificationPermission();

  function toggleReminder(isOn: boolean): void {
    onToggle(isOn);
    if (isOn) requestPermission();
  }

  return (
    <Section title={title}>
      <ToggleRow icon={icon} label={switchLabel} value={time !== null} onChange={toggleReminder} />
      {time !== null && (
        <ListRow
          icon="time-outline"
          title={t('reminders.time')}
          trailing={<TimeChip label={timeLabel} value={time} onChange={onTimeChange} />}
        />
      )}
      {problem && <NotificationBanner isInCard />}
    </Section>
  );
}
