import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { ReminderSection } from '@/components/reminders/reminder-section';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { ToggleRow } from '@/components/ui/toggle-row';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { MAX_PRACTICE_NAME_LENGTH, type PracticeContent } from '@/domain/practices/practice';
import {
  changePracticeKind,
  getDefaultReminderTime,
  type PracticeKind,
} from '@/domain/practices/practice-defaults';
import { t } from '@/locales/i18n';

import { KindSection } from './kind-section';

function describeNameError(code: string | undefined): string | undefined {
  if (!code) return undefined;
  return code === 'tooLong'
    ? t('practices.form.nameTooLong', { maxLength: MAX_PRACTICE_NAME_LENGTH })
    : t('practices.form.nameRequired');
}

interface PracticeFieldsProps {
  form: UseFormReturn<PracticeContent>;
  isNew: boolean;
}

export function PracticeFields({ form, isNew }: PracticeFieldsProps): ReactNode {
  const { control, getValues, setValue } = form;
  const [type, agpeyaHour] = useWatch({ control, name: ['type', 'agpeyaHour'] });

  function setKind(kind: PracticeKind): void {
    const content = changePracticeKind(getValues(), kind);
    for (const fieldName of ['type', 'agpeyaHour', 'name', 'reminderTime'] as const) {
      setValue(fieldName, content[fieldName], {
        shouldDirty: true,
        shouldValidate: content.name !== '',
      });
    }
  }

  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Card>
            <TextField
              ref={ref}
              variant="heading"
              label={t('practices.form.name')}
              returnKeyType="done"
              value={value}
              onChangeText={onChange}
              error={describeNameError(fieldState.error?.message)}
            />
          </Card>
        )}
      />
      <KindSection type={type} agpeyaHour={agpeyaHour} onChange={setKind} />
      <Controller
        control={control}
        name="days"
        render={({ field: { value, onChange }, fieldState }) => (
          <Section title={t('practices.form.days')}>
            <>
              <WeekdayPicker value={value} onChange={onChange} />
              <FieldError message={fieldState.error && t('practices.form.daysRequired')} />
            </>
          </Section>
        )}
      />
      <Controller
        control={control}
        name="reminderTime"
        render={({ field: { value, onChange } }) => (
          <ReminderSection
            title={t('practices.form.reminder')}
            icon="notifications-outline"
            switchLabel={t('practices.form.remindMe')}
            timeLabel={t('practices.form.reminderTime')}
            time={value}
            onToggle={(isOn) =>
              onChange(isOn ? getDefaultReminderTime({ type, agpeyaHour }) : null)
            }
            onTimeChange={onChange}
          />
        )}
      />
      {!isNew && (
        <Controller
          control={control}
          name="active"
          render={({ field: { value, onChange } }) => (
            <Card>
              <ToggleRow
                icon="pause-circle-outline"
                label={t('practices.form.pause')}
                subtitle={t('practices.form.pauseNote')}
                value={!value}
                onChange={(isPaused) => onChange(!isPaused)}
              />
            </Card>
          )}
        />
      )}
    </>
  );
}
