import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalendarRow } from '@/components/calendars/calendar-row';
import { Card } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import { t } from '@/locales/i18n';

export function CalendarListScreen(): ReactNode {
  const navigation = useNavigation();
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const addButton = (
    <IconButton
      icon="add"
      label={t('calendars.form.new')}
      onPress={() => navigation.navigate('CalendarForm', {})}
    />
  );
  return (
    <Screen header={<TabHeader title={t('calendars.title')} actions={addButton} />}>
      <Section title={t('calendars.own')}>
        {calendars.map((calendar) => (
          <CalendarRow key={calendar.id} calendar={calendar} />
        ))}
      </Section>
      <Card>
        <ListRow
          icon="download-outline"
          title={t('calendars.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
    </Screen>
  );
}
