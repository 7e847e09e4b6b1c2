import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import { t } from '@/locales/i18n';

interface NameFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The schema's length limit, for the error message. */
  limit: number;
}

/** A required single-line name, of a calendar or a person. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  limit,
  ...inputProps
}: NameFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage =
    error?.message === 'required'
      ? t('calendars.nameRequired')
      : t('events.tooLong', { max: limit, excess: value.trim().length - limit });
  return (
    <TextField
      {...inputProps}
      ref={ref}
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
      error={error && errorMessage}
    />
  );
}
