import { zodResolver } from '@hookform/resolvers/zod';
import { type CalendarContent, calendarContentSchema } from '@nofri/contracts/calendar';
import { LIMITS } from '@nofri/contracts/limits';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { ColorPicker } from '@/components/calendars/color-picker';
import { NameField } from '@/components/calendars/name-field';
import { Card } from '@/components/ui/card';
import { FormHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppStore } from '@/context/runtime';
import { suggestCalendarColor } from '@/domain/calendars/suggest-color';
import { useRequireAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';
import { captureResult } from '@/stores/account/result';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

import type { ScreenProps } from '../stack';

export function CalendarFormScreen({ navigation, route }: ScreenProps<'CalendarForm'>): ReactNode {
  const { calendarId } = route.params;
  const { calendars, createCalendar, updateCalendar } = useAppStore('calendars', (state) => state);
  const requireAccount = useRequireAccount();
  const { isBusy, runRequest } = useRequest('toast');
  const [shouldShare, setShouldShare] = useState(false);
  const calendar = calendars.find(({ id }) => id === calendarId);
  const { control, handleSubmit } = useForm<CalendarContent>({
    defaultValues: {
      name: calendar?.name ?? '',
      color: calendar?.color ?? suggestCalendarColor(calendars),
    },
    resolver: zodResolver(calendarContentSchema),
    mode: 'onChange',
  });
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const closeForm = useDiscardGuard(useFormState({ control }).isDirty);

  async function saveCalendar(content: CalendarContent): Promise<void> {
    if (calendarId) return updateCalendar(calendarId, content).then(closeForm);
    if (shouldShare && !(await requireAccount())) return;
    const { id } = await createCalendar(content);
    closeForm();
    if (shouldShare) navigation.navigate('CalendarSettings', { calendarId: id, shouldShare });
  }

  const header = (
    <FormHeader
      title={t(calendarId ? 'calendars.form.edit' : 'calendars.form.new')}
      isSaving={isBusy}
      onSave={handleSubmit((content) =>
        runRequest(() => captureResult(() => saveCalendar(content))),
      )}
    />
  );
  return (
    <Screen header={header}>
      <Card>
        <NameField
          autoFocus
          control={control}
          name="name"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          label={t('calendars.form.name')}
          limit={LIMITS.calendarNameLength}
        />
        <ColorPicker value={color} onChange={setColor} />
      </Card>
      {!calendarId && (
        <Card>
          <ToggleRow
            icon="people-outline"
            subtitle={t('sharing.share.hint')}
            label={t('calendars.form.shared')}
            value={shouldShare}
            onChange={setShouldShare}
          />
        </Card>
      )}
    </Screen>
  );
}
