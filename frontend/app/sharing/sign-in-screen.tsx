import { type ReactNode, useState } from 'react';

import { DisplayNameForm } from '@/components/account/display-name-form';
import { EmailCodeStep } from '@/components/account/email-code-step';
import { EmailForm } from '@/components/account/email-form';
import { FormIntro } from '@/components/account/form-intro';
import { ProviderButtons } from '@/components/account/provider-buttons';
import { UploadStep } from '@/components/account/upload-step';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/context/runtime';
import { useAutoClose } from '@/hooks/use-auto-close';
import { t } from '@/locales/i18n';
import type { Stores } from '@/stores/app-runtime';

import type { ScreenProps } from '../stack';

type Step = 'unavailable' | 'method' | 'emailCode' | 'displayName' | 'upload' | 'done';

function getInitialStep({ account, session, sync }: Stores): Step {
  if (!account.getState().isAvailable) return 'unavailable';
  const isSignedIn = session.getState().account && sync.getState().status !== 'signInRequired';
  return isSignedIn ? 'displayName' : 'method';
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const stores = useStores();
  const [step, setStep] = useState(() => getInitialStep(stores));
  const [email, setEmail] = useState(() => stores.session.getState().account?.email ?? '');
  const [localCalendars] = useState(() =>
    stores.calendars
      .getState()
      .calendars.filter(
        ({ id, kind }) => kind === 'local' && id !== route.params?.targetCalendarId,
      ),
  );
  useAutoClose(step === 'done');

  function showNextStep(): void {
    if (!stores.session.getState().account?.displayName) setStep('displayName');
    else setStep(localCalendars.length > 0 ? 'upload' : 'done');
  }

  function showCodeStep(address: string): void {
    setEmail(address);
    // The user may have signed in with Apple or Google while the code was being sent.
    setStep((currentStep) => (currentStep === 'method' ? 'emailCode' : currentStep));
  }

  return (
    <Screen key={step} header={<StackHeader dismissal="close" />}>
      {step === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
        />
      )}
      {step === 'method' && (
        <>
          <FormIntro
            icon="coptic-cross"
            title={t('account.signIn.title')}
            message={t('account.signIn.message')}
          />
          <ProviderButtons onSignedIn={showNextStep} />
          <EmailForm initialEmail={email} onCodeSent={showCodeStep} />
          <Button variant="text" label={t('account.notNow')} onPress={navigation.goBack} />
        </>
      )}
      {step === 'emailCode' && (
        <EmailCodeStep
          email={email}
          onChangeAddress={() => setStep('method')}
          onSignedIn={showNextStep}
        />
      )}
      {step === 'displayName' && (
        <DisplayNameForm submitLabel={t('account.continue')} onSaved={showNextStep} />
      )}
      {step === 'upload' && <UploadStep calendars={localCalendars} onDone={navigation.goBack} />}
    </Screen>
  );
}
