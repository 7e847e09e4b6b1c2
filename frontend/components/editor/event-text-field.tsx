import type { EventContent } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import { t } from '@/locales/i18n';

/** Long text wraps, but Return closes the keyboard instead of adding a line. */
const PARAGRAPH_PROPS = {
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
  style: { minHeight: 50 },
} as const;

const TEXT_FIELDS = {
  title: { maxLength: LIMITS.eventTitleLength, props: { ...PARAGRAPH_PROPS, variant: 'heading' } },
  location: {
    maxLength: LIMITS.eventLocationLength,
    props: { ...PARAGRAPH_PROPS, icon: 'location-outline' },
  },
  notes: { maxLength: LIMITS.eventNotesLength, props: { icon: 'document-text-outline' } },
} as const;

type TextFieldName = keyof typeof TEXT_FIELDS;

interface EventTextFieldProps {
  name: TextFieldName;
  autoFocus?: boolean;
}

export function EventTextField({ name, autoFocus }: EventTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<EventContent, TextFieldName>({ name });
  const { maxLength, props } = TEXT_FIELDS[name];
  const text = value ?? '';

  function changeText(typedText: string): void {
    const nextText = name === 'notes' ? typedText : typedText.replace(/[\r\n]+/g, ' ');
    onChange(name === 'title' ? nextText : nextText || null);
  }

  function describeError(code?: string): string {
    return code === 'required'
      ? t('events.titleRequired')
      : t('events.tooLong', { max: maxLength, excess: text.length - maxLength });
  }

  return (
    <TextField
      {...props}
      ref={ref}
      multiline
      scrollEnabled={false}
      autoFocus={autoFocus}
      label={t(`events.fields.${name}`)}
      value={text}
      onChangeText={changeText}
      error={error && describeError(error.message)}
    />
  );
}
