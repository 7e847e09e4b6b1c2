import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAppStore } from '@/context/runtime';
import { formatEmail } from '@/domain/sharing/email-text';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import { CodeForm } from './code-form';
import { FailureBanner } from './failure-banner';
import { FormIntro } from './form-intro';

interface EmailCodeStepProps {
  email: string;
  onChangeAddress: () => void;
  onSignedIn: () => void;
}

export function EmailCodeStep({
  email,
  onChangeAddress,
  onSignedIn,
}: EmailCodeStepProps): ReactNode {
  const { requestEmailCode, signInWithEmailCode } = useAppStore('account', (state) => state);
  const { showToast } = useOverlay();
  const signIn = useRequest('inline');
  const resend = useRequest('inline');
  const [resendCount, setResendCount] = useState(0);

  function handleCodeResent(): void {
    signIn.clearFailure();
    setResendCount((count) => count + 1);
    showToast({ message: t('account.emailCode.resent') });
  }

  return (
    <>
      <FormIntro
        icon="mail-outline"
        title={t('account.emailCode.title')}
        message={t('account.emailCode.message', { email: formatEmail(email) })}
      />
      <CodeForm
        key={resendCount}
        label={t('account.emailCode.label')}
        submitLabel={t('account.signIn.action')}
        isBusy={signIn.isBusy}
        failure={signIn.failure}
        onEdit={signIn.clearFailure}
        onSubmit={(code) => signIn.runRequest(() => signInWithEmailCode(email, code), onSignedIn)}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('account.emailCode.resend')}
          isBusy={resend.isBusy}
          disabled={signIn.isBusy}
          onPress={() => resend.runRequest(() => requestEmailCode(email), handleCodeResent)}
        />
        <Button
          variant="text"
          label={t('account.emailCode.changeAddress')}
          disabled={signIn.isBusy}
          onPress={onChangeAddress}
        />
      </View>
      <FailureBanner failure={resend.failure} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
