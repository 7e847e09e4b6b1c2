import type { ReactNode } from 'react';

import { ColorPicker } from '@/components/calendars/color-picker';
import { DeleteCalendarRow } from '@/components/calendars/delete-calendar-row';
import { LeaveCalendarRow } from '@/components/calendars/leave-calendar-row';
import { MuteRow } from '@/components/calendars/mute-row';
import { SharingSection } from '@/components/calendars/sharing-section';
import { UploadProgress } from '@/components/calendars/upload-progress';
import { ExportCalendarRow } from '@/components/transfer/export-calendar-row';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { canManageCalendar } from '@/domain/sharing/members';
import { useAutoClose } from '@/hooks/use-auto-close';
import { useCalendar } from '@/hooks/use-calendar';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function CalendarSettingsScreen({
  navigation,
  route,
}: ScreenProps<'CalendarSettings'>): ReactNode {
  const { calendarId, shouldShare = false } = route.params;
  const calendar = useCalendar(calendarId);
  const updateCalendar = useAppStore('calendars', (state) => state.updateCalendar);
  const isUploading = useAppStore('sync', ({ uploads }) =>
    Boolean(uploads[calendarId]?.totalCount),
  );
  const { showSaveError } = useOverlay();
  useAutoClose(!calendar);

  if (!calendar) return null;
  const canManage = canManageCalendar(calendar);
  const header = (
    <StackHeader
      title={calendar.name}
      subtitle={t(`calendars.kind.${calendar.kind}`)}
      actions={
        canManage && (
          <IconButton
            icon="pencil"
            label={t('calendars.form.edit')}
            onPress={() => navigation.navigate('CalendarForm', { calendarId })}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <Card>
        {canManage && (
          <ColorPicker
            value={calendar.color}
            onChange={(color) => updateCalendar(calendarId, { color }).catch(showSaveError)}
          />
        )}
        {calendar.kind === 'shared' && <MuteRow calendarId={calendarId} />}
        {isUploading && <UploadProgress calendar={calendar} />}
      </Card>
      <SharingSection calendar={calendar} shouldShare={shouldShare} />
      <Card>
        <ExportCalendarRow calendarId={calendarId} />
        {calendar.memberUids.length > 1 && <LeaveCalendarRow calendar={calendar} />}
        {canManage && <DeleteCalendarRow calendar={calendar} />}
      </Card>
    </Screen>
  );
}
