import type { ReactNode } from 'react';

import { BusyIndicator } from '@/components/ui/busy-indicator';
import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { canManageCalendar, listMembers } from '@/domain/sharing/members';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

/** `calendar` has at least two members. */
export function LeaveCalendarRow({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const { id, name } = calendar;
  const leaveCalendar = useAppStore('sharing', (state) => state.leaveCalendar);
  const { requestConfirmation, showToast } = useOverlay();
  const { isBusy, runRequest } = useRequest('toast');

  async function confirmLeaving(): Promise<void> {
    const [, successor] = listMembers(calendar);
    const sentences = [
      canManageCalendar(calendar) && t('sharing.leave.successor', { name: successor.displayName }),
      t('sharing.leave.message'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('sharing.leave.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('sharing.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(
      () => leaveCalendar(id),
      () => showToast({ message: t('sharing.leave.done', { name }) }),
    );
  }

  return (
    <ListRow
      isDestructive
      icon="exit-outline"
      title={t('sharing.leave.action')}
      disabled={isBusy}
      trailing={isBusy && <BusyIndicator />}
      onPress={confirmLeaving}
    />
  );
}
