import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAppStore, useServices } from '@/context/runtime';
import { usePalette } from '@/context/theme';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';
import type { ProviderName } from '@/services/account';
import { RADII } from '@/styles/tokens';

import { FailureBanner } from './failure-banner';
import { GoogleButton } from './google-button';

/** Renders nothing on a device that supports neither Apple nor Google. */
export function ProviderButtons({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { AppleButton } = useServices();
  const { colorScheme, link } = usePalette();
  const { providerNames, signInWithProvider } = useAppStore('account', (state) => state);
  const { isBusy, failure, runRequest } = useRequest('inline');

  function signIn(name: ProviderName): void {
    void runRequest(
      () => signInWithProvider(name),
      (outcome) => outcome === 'completed' && onSignedIn(),
    );
  }

  if (providerNames.length === 0) return null;
  return (
    <>
      {providerNames.map((name) => (
        <View key={name} aria-disabled={isBusy} style={[styles.button, isBusy && styles.busy]}>
          {name === 'apple' ? (
            <AppleButton
              appearance={colorScheme === 'dark' ? 'white' : 'black'}
              cornerRadius={RADII.button}
              onPress={() => signIn(name)}
            />
          ) : (
            <GoogleButton onPress={() => signIn(name)} />
          )}
        </View>
      ))}
      <FailureBanner failure={failure} />
      <View style={styles.separator}>
        {isBusy && <ActivityIndicator aria-hidden color={link} />}
        <AppText aria-live="polite" variant="secondary">
          {t(isBusy ? 'account.signIn.progress' : 'account.signIn.or')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { height: 50 },
  busy: { opacity: 0.45, pointerEvents: 'none' },
  separator: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
