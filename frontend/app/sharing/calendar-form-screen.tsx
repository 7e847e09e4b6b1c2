import { zodResolver } from '@hookform/resolvers/zod';
import { type CalendarContent, calendarContentSchema } from '@nofri/contracts/calendar';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { LIMITS } from '@nofri/contracts/limits';

import { ColorPicker } from '@/components/calendars/color-picker';
import { NameField } from '@/components/calendars/name-field';
import { Card } from '@/components/ui/card';
import { FormHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { suggestCalendarColor } from '@/domain/calendars/suggest-color';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function CalendarFormScreen({ route }: ScreenProps<'CalendarForm'>): ReactNode {
  const { calendarId } = route.params;
  const { calendars, createCalendar, updateCalendar } = useAppStore('calendars', (state) => state);
  const { showSaveError } = useOverlay();
  const calendar = calendars.find(({ id }) => id === calendarId);
  const { control, handleSubmit } = useForm<CalendarContent>({
    defaultValues: {
      name: calendar?.name ?? '',
      color: calendar?.color ?? suggestCalendarColor(calendars),
    },
    resolver: zodResolver(calendarContentSchema),
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const closeForm = useDiscardGuard(isDirty);

  const submitForm = handleSubmit((content) =>
    (calendarId ? updateCalendar(calendarId, content) : createCalendar(content)).then(
      closeForm,
      showSaveError,
    ),
  );

  const title = t(calendarId ? 'calendars.form.edit' : 'calendars.form.new');
  return (
    <Screen header={<FormHeader title={title} isSaving={isSubmitting} onSave={submitForm} />}>
      <Card>
        <NameField
          autoFocus
          control={control}
          name="name"
          variant="heading"
          label={t('calendars.form.name')}
          limit={LIMITS.calendarNameLength}
        />
        <ColorPicker value={color} onChange={setColor} />
      </Card>
    </Screen>
  );
}
