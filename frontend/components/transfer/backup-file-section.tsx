import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppStore, useServices, useStores } from '@/context/runtime';
import { selectLocalRecords } from '@/domain/backup/backup-file';
import { useToday } from '@/hooks/use-device';
import { useExport } from '@/hooks/use-export';
import { t } from '@/locales/i18n';
import { captureBackup } from '@/stores/transfer/backup';
import { exportBackup } from '@/stores/transfer/export-files';

export function BackupFileSection(): ReactNode {
  const services = useServices();
  const stores = useStores();
  const today = useToday();
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const events = useAppStore('events', (state) => state.events);
  const hasUnreadableData = useAppStore('database', (state) => state.unreadableValueCount > 0);
  const [includesPractices, setIncludesPractices] = useState(false);
  const local = selectLocalRecords(calendars, events);
  const { isExporting, startExport } = useExport(async () => {
    const practiceData = includesPractices ? stores.practices.getState().exportData() : undefined;
    await exportBackup(services, { ...captureBackup(services.clock, stores), practiceData }, today);
    setIncludesPractices(false);
  });
  return (
    <>
      <Section title={t('transfer.backup.file.section')}>
        <ListRow
          icon="calendar-outline"
          title={t('transfer.backup.file.title')}
          subtitle={t('transfer.backup.file.calendarCount', {
            count: local.calendars.length,
            events: t('transfer.eventCount', { count: local.events.length }),
          })}
        />
        {local.calendars.length < calendars.length && (
          <ListRow
            icon="cloud-outline"
            title={t('transfer.backup.file.accountTitle')}
            subtitle={t('transfer.backup.file.accountMessage')}
          />
        )}
        <ToggleRow
          icon="flame-outline"
          label={t('transfer.backup.practices.title')}
          subtitle={t('transfer.backup.practices.message')}
          value={includesPractices}
          onChange={setIncludesPractices}
        />
        {hasUnreadableData && (
          <Banner
            isInCard
            title={t('app.unreadableData.title')}
            message={t('transfer.backup.file.unreadableMessage')}
          />
        )}
      </Section>
      <Button
        icon="share-outline"
        label={t('transfer.backup.file.save')}
        isBusy={isExporting}
        onPress={startExport}
      />
    </>
  );
}
