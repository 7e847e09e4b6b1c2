import { zodResolver } from '@hookform/resolvers/zod';
import { requestSchemas } from '@nofri/contracts/callables';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { useAppStore } from '@/context/runtime';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

import { FailureBanner } from './failure-banner';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const requestEmailCode = useAppStore('account', (state) => state.requestEmailCode);
  const { isBusy, failure, clearFailure, runRequest } = useRequest('inline');
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(requestSchemas.requestEmailCode),
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) =>
    runRequest(
      () => requestEmailCode(email),
      () => onCodeSent(email),
    ),
  );

  return (
    <>
      <Card>
        <TextField
          ref={ref}
          icon="mail-outline"
          label={t('account.email.label')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            clearFailure();
          }}
          onSubmitEditing={() => submitForm()}
          error={
            error && t(`account.email.${error.message === 'required' ? 'required' : 'invalid'}`)
          }
        />
        {failure && <FailureBanner isInCard failure={failure} />}
      </Card>
      <Button label={t('account.email.submit')} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
