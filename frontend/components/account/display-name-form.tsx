import { zodResolver } from '@hookform/resolvers/zod';
import { requestSchemas } from '@nofri/contracts/callables';
import { LIMITS } from '@nofri/contracts/limits';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { NameField } from '@/components/calendars/name-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useAppStore } from '@/context/runtime';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import { FailureBanner } from './failure-banner';
import { FormIntro } from './form-intro';

interface DisplayNameFormProps {
  submitLabel: string;
  /** Must unmount the form, which otherwise still guards the screen against closing. */
  onSaved: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactNode {
  const account = useAccount();
  const updateDisplayName = useAppStore('account', (state) => state.updateDisplayName);
  const { isBusy, failure, runRequest } = useRequest('inline');
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: account?.displayName ?? account?.suggestedName ?? '' },
    resolver: zodResolver(requestSchemas.updateDisplayName),
    mode: 'onChange',
  });
  useDiscardGuard(useFormState({ control }).isDirty);
  const submitForm = handleSubmit(({ displayName }) =>
    runRequest(() => updateDisplayName(displayName), onSaved),
  );

  return (
    <>
      <FormIntro
        icon="person-outline"
        title={t('account.displayName.title')}
        message={t('account.displayName.message')}
      />
      <Card>
        <NameField
          autoFocus
          control={control}
          name="displayName"
          icon="person-outline"
          label={t('account.displayName.label')}
          limit={LIMITS.displayNameLength}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          onSubmitEditing={() => submitForm()}
        />
        {failure && <FailureBanner isInCard failure={{ ...failure, retry: submitForm }} />}
      </Card>
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
