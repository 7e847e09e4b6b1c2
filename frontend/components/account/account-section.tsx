import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import { useAccount } from '@/hooks/use-account';
import { useSyncText } from '@/hooks/use-sync-text';
import { t } from '@/locales/i18n';

import { AccountBanners } from './account-banners';
import { SignOutRow } from './sign-out-row';
import { SyncButton } from './sync-button';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const isAvailable = useAppStore('account', (state) => state.isAvailable);
  const { lastSyncText, activityText } = useSyncText();

  if (!account) {
    return (
      <Card>
        <ListRow
          icon="person-circle-outline"
          title={t('account.signIn.action')}
          subtitle={t(isAvailable ? 'account.signIn.hint' : 'account.unavailable.hint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <>
      <AccountBanners />
      <Section title={t('account.title')}>
        <ListRow
          icon="person-circle-outline"
          title={t('account.displayName.label')}
          subtitle={account.displayName ?? t('account.displayName.missing')}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={activityText ? 'cloud-outline' : 'cloud-done-outline'}
          title={t('account.sync.label')}
          subtitle={activityText ? `${lastSyncText}\n${activityText}` : lastSyncText}
          trailing={<SyncButton />}
        />
        <SignOutRow email={account.email} />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.delete.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </>
  );
}
