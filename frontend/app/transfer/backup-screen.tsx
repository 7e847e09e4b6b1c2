import type { ReactNode } from 'react';

import { BackupFileSection } from '@/components/transfer/backup-file-section';
import { RestoreOffer } from '@/components/transfer/restore-offer';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const hasSnapshotFailed = useAppStore('snapshot', (state) => state.hasFailed);
  const writeSnapshot = useAppStore('snapshot', (state) => state.writeSnapshot);
  return (
    <Screen header={<StackHeader title={t('transfer.backup.title')} />}>
      <RestoreOffer />
      {hasSnapshotFailed && (
        <Banner
          tone="error"
          title={t('transfer.backup.snapshot.failedTitle')}
          message={t('transfer.backup.snapshot.failedMessage')}
          action={{ label: t('common.retry'), onPress: writeSnapshot }}
        />
      )}
      <BackupFileSection />
      <Card>
        <ListRow
          icon="download-outline"
          title={t('transfer.backup.restore.title')}
          subtitle={t('transfer.backup.restore.message')}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </Card>
      <Section title={t('transfer.backup.snapshot.section')}>
        <ListRow
          icon="phone-portrait-outline"
          title={t('transfer.backup.snapshot.title')}
          subtitle={t('transfer.backup.snapshot.message')}
        />
      </Section>
    </Screen>
  );
}
