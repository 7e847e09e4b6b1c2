import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { BackupContents } from '@/components/transfer/backup-contents';
import { ChooseFileButton } from '@/components/transfer/choose-file-button';
import { RefusalBanner } from '@/components/transfer/refusal-banner';
import { TransferProgress } from '@/components/transfer/transfer-progress';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import type { Backup } from '@/domain/backup/backup-file';
import type { RestorePlan } from '@/domain/backup/restore-plan';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFileReader } from '@/hooks/use-file-reader';
import { useRestore } from '@/hooks/use-restore';
import { t } from '@/locales/i18n';
import { readBackupFile } from '@/stores/transfer/backup';

import type { ScreenProps } from '../stack';

const header = <StackHeader title={t('transfer.restore.title')} />;

function RestoreSummary({ plan }: { plan: RestorePlan }): ReactNode {
  const navigation = useNavigation();
  const title = t('transfer.restore.finished.title');
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="checkmark"
        title={title}
        message={t('transfer.restore.finished.message', { count: plan.events.length })}
      />
      {plan.uploadedCalendars.map(({ id, name }) => (
        <Banner
          key={id}
          title={t('transfer.restore.uploaded.title', { name })}
          message={t('transfer.restore.uploaded.message')}
        />
      ))}
    </Screen>
  );
}

function BackupRestore({ backup, isSnapshot }: { backup: Backup; isSnapshot: boolean }): ReactNode {
  const { startRestore, fraction, hasFailed, completedPlan } = useRestore(backup, isSnapshot);
  if (fraction !== null) {
    return (
      <TransferProgress
        header={header}
        title={t('transfer.restore.saving')}
        message={t('transfer.keepOpen')}
        fraction={fraction}
      />
    );
  }
  if (completedPlan) return <RestoreSummary plan={completedPlan} />;
  return (
    <Screen
      header={header}
      footer={<Button label={t('transfer.restore.confirm')} onPress={startRestore} />}
    >
      {hasFailed && (
        <Banner tone="error" {...t('transfer.restore.failed', { returnObjects: true })} />
      )}
      <BackupContents backup={backup} />
    </Screen>
  );
}

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const isSnapshot = route.params.source === 'snapshot';
  const readSnapshot = useAppStore('snapshot', (state) => state.readSnapshot);
  const { state, pickFile, readContent } = useFileReader(readBackupFile);
  const openSnapshot = (): void => readContent(readSnapshot);
  const openSnapshotOnMount = useEffectEvent(openSnapshot);
  useEffect(() => {
    if (isSnapshot) openSnapshotOnMount();
  }, [isSnapshot]);

  if (state.status === 'ready')
    return <BackupRestore backup={state.content} isSnapshot={isSnapshot} />;
  if (state.status === 'reading' || (isSnapshot && state.status === 'idle')) {
    const fraction = state.status === 'reading' ? state.fraction : 0;
    return (
      <TransferProgress
        header={header}
        {...t('transfer.reading', { returnObjects: true })}
        fraction={fraction}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        isSnapshot ? (
          <Button label={t('common.retry')} onPress={openSnapshot} />
        ) : (
          <ChooseFileButton isBusy={state.status === 'picking'} onPress={pickFile} />
        )
      }
    >
      {state.status === 'failed' && <RefusalBanner error={state.error} />}
      {!isSnapshot && (
        <EmptyState
          icon="archive-outline"
          {...t('transfer.restore.intro', { returnObjects: true })}
        />
      )}
    </Screen>
  );
}
