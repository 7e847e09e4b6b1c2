import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountSection } from '@/components/account/account-section';
import { DigestSection } from '@/components/reminders/digest-section';
import { ThemePicker } from '@/components/settings/theme-picker';
import { WeekStartRow } from '@/components/settings/week-start-row';
import { Card } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { t } from '@/locales/i18n';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />}>
      <AccountSection />
      <Section title={t('settings.theme.title')}>
        <ThemePicker />
      </Section>
      <DigestSection />
      <Card>
        <WeekStartRow />
        <ListRow
          icon="grid-outline"
          title={t('settings.widgets')}
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <ListRow
          icon="archive-outline"
          title={t('settings.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
