import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, formatCode } from '@nofri/contracts/invite-code';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import type { RequestFailure } from '@/hooks/use-request';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, FONTS } from '@/styles/tokens';

import { FailureBanner } from './failure-banner';

const formSchema = z.object({ code: codeSchema });

interface CodeFormProps {
  label: string;
  submitLabel: string;
  initialCode?: string;
  isBusy: boolean;
  failure: RequestFailure | null;
  onEdit: () => void;
  onSubmit: (code: string) => void;
}

/** Returns the formatted code that `text` holds, if it holds exactly one. */
function extractCode(text: string): string | undefined {
  const { data: code } = codeSchema.safeParse(text);
  return code && formatCode(code);
}

/** The field and button for a sign-in code or an invite code. */
export function CodeForm({
  label,
  submitLabel,
  initialCode = '',
  isBusy,
  failure,
  onEdit,
  onSubmit,
}: CodeFormProps): ReactNode {
  const { control, handleSubmit, setError, clearErrors } = useForm({
    defaultValues: { code: extractCode(initialCode) ?? initialCode },
    resolver: zodResolver(formSchema),
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));

  // A pasted message or link is reduced to its code. Typed text is left alone, to keep the caret.
  function changeText(text: string): void {
    const code = extractCode(text);
    clearErrors();
    onChange(code && text.length > code.length ? code : text);
    onEdit();
  }

  async function pasteCode(): Promise<void> {
    const code = extractCode(await getStringAsync().catch(() => ''));
    if (code) changeText(code);
    else setError('code', { type: 'paste' });
  }

  function describeError(): string | undefined {
    if (!error) return undefined;
    if (error.type === 'paste') return t('account.code.nothingToPaste');
    return t(error.message === 'required' ? 'account.code.required' : 'account.code.invalid');
  }

  return (
    <>
      <Card>
        <TextField
          ref={ref}
          icon="key-outline"
          label={label}
          autoFocus={!initialCode}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          enterKeyHint="go"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          value={value}
          onChangeText={changeText}
          onSubmitEditing={() => submitForm()}
          error={describeError()}
          style={value ? styles.code : undefined}
          trailing={<Chip label={t('account.code.paste')} onPress={pasteCode} />}
        />
        {failure && <FailureBanner isInCard failure={failure} />}
      </Card>
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: FONTS.bold, letterSpacing: 1.5 } });
