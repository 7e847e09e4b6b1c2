import type { ReactNode } from 'react';

import { ColorPicker } from '@/components/calendars/color-picker';
import { DeleteCalendarRow } from '@/components/calendars/delete-calendar-row';
import { ExportCalendarRow } from '@/components/transfer/export-calendar-row';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { useCalendar } from '@/hooks/use-calendar';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function CalendarSettingsScreen({
  navigation,
  route,
}: ScreenProps<'CalendarSettings'>): ReactNode {
  const { calendarId } = route.params;
  const calendar = useCalendar(calendarId);
  const updateCalendar = useAppStore('calendars', (state) => state.updateCalendar);
  const { showSaveError } = useOverlay();

  if (!calendar) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="albums-outline"
          title={t('calendars.missing.title')}
          message={t('calendars.missing.message')}
        />
      </Screen>
    );
  }
  const header = (
    <StackHeader
      title={calendar.name}
      subtitle={t(`calendars.kind.${calendar.kind}`)}
      actions={
        <IconButton
          icon="pencil"
          label={t('calendars.form.edit')}
          onPress={() => navigation.navigate('CalendarForm', { calendarId })}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <Card>
        <ColorPicker
          value={calendar.color}
          onChange={(color) => updateCalendar(calendarId, { color }).catch(showSaveError)}
        />
      </Card>
      <Card>
        <ExportCalendarRow calendarId={calendarId} />
        <DeleteCalendarRow calendar={calendar} />
      </Card>
    </Screen>
  );
}
