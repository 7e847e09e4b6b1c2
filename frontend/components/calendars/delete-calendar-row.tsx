import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useEventCount } from '@/hooks/use-event-count';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

function describeDeletionScope({ kind, memberUids }: CalendarRecord): string | null {
  if (kind === 'local') return null;
  const count = memberUids.length;
  return count > 1 ? t('calendars.delete.shared', { count }) : t('calendars.delete.synced');
}

export function DeleteCalendarRow({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const { id, name } = calendar;
  const { calendars, deleteCalendar } = useAppStore('calendars', (state) => state);
  const { requestConfirmation, showToast, showSaveError } = useOverlay();
  const eventCount = useEventCount(id);

  async function confirmDeletion(): Promise<void> {
    const sentences = [
      describeDeletionScope(calendar),
      t('calendars.delete.events', { count: eventCount }),
      calendars.length === 1 && t('calendars.delete.last'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('calendars.delete.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCalendar(id);
    showToast({ message: t('calendars.delete.done', { name }) });
  }

  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t('calendars.delete.action')}
      onPress={() => confirmDeletion().catch(showSaveError)}
    />
  );
}
