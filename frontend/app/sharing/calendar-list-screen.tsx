import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountBanners } from '@/components/account/account-banners';
import { SyncButton } from '@/components/account/sync-button';
import { CalendarRow } from '@/components/calendars/calendar-row';
import { Card } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useSyncText } from '@/hooks/use-sync-text';
import { t } from '@/locales/i18n';

function CalendarListHeader(): ReactNode {
  const navigation = useNavigation();
  const status = useAppStore('sync', (state) => state.status);
  const { lastSyncText, activityText } = useSyncText();
  return (
    <TabHeader
      title={t('calendars.title')}
      subtitle={status === 'signedOut' ? t('calendars.signedOut') : activityText || lastSyncText}
      subtitleIcon={status === 'offline' ? 'cloud-offline-outline' : undefined}
      actions={
        <>
          {status === 'failed' && <SyncButton />}
          <IconButton
            icon="add"
            label={t('calendars.form.new')}
            onPress={() => navigation.navigate('CalendarForm', {})}
          />
        </>
      }
    />
  );
}

function renderCalendar(calendar: CalendarRecord): ReactNode {
  return <CalendarRow key={calendar.id} calendar={calendar} />;
}

export function CalendarListScreen(): ReactNode {
  const navigation = useNavigation();
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const ownCalendars = calendars.filter(({ kind }) => kind !== 'shared');
  const sharedCalendars = calendars.filter(({ kind }) => kind === 'shared');
  return (
    <Screen header={<CalendarListHeader />}>
      <AccountBanners />
      {ownCalendars.length > 0 && (
        <Section title={t('calendars.own')}>{ownCalendars.map(renderCalendar)}</Section>
      )}
      <Section title={t('calendars.shared')}>
        {sharedCalendars.map(renderCalendar)}
        {sharedCalendars.length === 0 && (
          <ListRow
            icon="people-outline"
            iconColor="textSecondary"
            title={t('calendars.noShared.title')}
            subtitle={t('calendars.noShared.message')}
          />
        )}
      </Section>
      <Card>
        <ListRow
          icon="key-outline"
          title={t('sharing.join.action')}
          onPress={() => navigation.navigate('JoinCalendar', {})}
        />
        <ListRow
          icon="download-outline"
          title={t('calendars.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
    </Screen>
  );
}
