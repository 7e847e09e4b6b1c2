import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useAppStore } from '@/context/runtime';
import { t } from '@/locales/i18n';

/** The sync problems that only the user can resolve. */
export function AccountBanners(): ReactNode {
  const navigation = useNavigation();
  const isSignInRequired = useAppStore('sync', (state) => state.status === 'signInRequired');
  const unsavedCount = useAppStore('unsaved', (state) => state.changes.length);
  return (
    <>
      {isSignInRequired && (
        <Banner
          icon="log-in-outline"
          title={t('account.expired.title')}
          message={t('account.expired.message')}
          action={{
            label: t('account.signIn.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {unsavedCount > 0 && (
        <Banner
          tone="error"
          title={t('sharing.unsaved.title')}
          message={t('sharing.unsaved.count', { count: unsavedCount })}
          action={{
            label: t('sharing.unsaved.review'),
            onPress: () => navigation.navigate('UnsavedChanges'),
          }}
        />
      )}
    </>
  );
}
