import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useStores } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

export function DeleteCalendarRow({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const navigation = useNavigation();
  const { calendars, events } = useStores();
  const { requestConfirmation, showToast, showSaveError } = useOverlay();
  const { id, name } = calendar;

  async function deleteCalendar(): Promise<void> {
    const count = events.getState().events.filter(({ calendarId }) => calendarId === id).length;
    const isLast = calendars.getState().calendars.length === 1;
    const isConfirmed = await requestConfirmation({
      title: t('calendars.delete.title', { name }),
      message: [t('calendars.delete.events', { count }), isLast && t('calendars.delete.last')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await calendars.getState().deleteCalendar(id);
    showToast({ message: t('calendars.delete.done', { name }) });
  }

  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t('calendars.delete.action')}
      onPress={() => deleteCalendar().catch(showSaveError)}
    />
  );
}
