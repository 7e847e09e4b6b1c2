import type { ReactNode } from 'react';

import { ChooseFileButton } from '@/components/transfer/choose-file-button';
import { ImportPreview } from '@/components/transfer/import-preview';
import { ImportSummary } from '@/components/transfer/import-summary';
import { RefusalBanner } from '@/components/transfer/refusal-banner';
import { ReportList } from '@/components/transfer/report-list';
import { TransferProgress } from '@/components/transfer/transfer-progress';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/runtime';
import { truncateText } from '@/domain/ics/truncate-text';
import { useFileReader } from '@/hooks/use-file-reader';
import { useImportForm } from '@/hooks/use-import-form';
import { t } from '@/locales/i18n';
import { type CalendarFile, readCalendarFile } from '@/stores/transfer/import-calendar';

const MAX_FILE_NAME_LENGTH = 32;

const SOURCE_APPS = [
  { name: 'google', icon: 'logo-google' },
  { name: 'apple', icon: 'logo-apple' },
  { name: 'outlook', icon: 'logo-microsoft' },
] as const;

function FileImport({ file }: { file: CalendarFile }): ReactNode {
  const form = useImportForm(file);
  const header = (
    <StackHeader
      title={t('transfer.import.title')}
      subtitle={truncateText(file.fileName, MAX_FILE_NAME_LENGTH)}
    />
  );
  if (form.fraction !== null) {
    return (
      <TransferProgress
        header={header}
        title={t('transfer.import.saving')}
        message={t('transfer.keepOpen')}
        fraction={form.fraction}
      />
    );
  }
  if (!form.result) return <ImportPreview header={header} file={file} form={form} />;
  return (
    <ImportSummary
      header={header}
      file={file}
      calendarId={form.options.calendarId}
      result={form.result}
      onRetry={form.submitImport}
    />
  );
}

export function ImportScreen(): ReactNode {
  const services = useServices();
  const { state, pickFile } = useFileReader((file, onProgress) =>
    readCalendarFile(services, file, onProgress),
  );
  const header = (
    <StackHeader
      title={t('transfer.import.title')}
      subtitle={t('transfer.import.privacy')}
      subtitleIcon="lock-closed"
    />
  );

  if (state.status === 'reading') {
    return (
      <TransferProgress
        header={header}
        {...t('transfer.reading', { returnObjects: true })}
        fraction={state.fraction}
      />
    );
  }
  if (state.status === 'ready') {
    const file = state.content;
    if (file.events.length > 0) return <FileImport file={file} />;
    return (
      <Screen
        header={header}
        isScrollable={false}
        footer={<Button label={t('transfer.chooseAnotherFile')} onPress={pickFile} />}
      >
        <ReportList file={file}>
          <EmptyState
            icon="calendar-clear-outline"
            title={t('transfer.import.summary.emptyTitle')}
            message={t('transfer.import.summary.emptyMessage')}
          />
        </ReportList>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<ChooseFileButton isBusy={state.status === 'picking'} onPress={pickFile} />}
    >
      {state.status === 'failed' ? (
        <RefusalBanner error={state.error} />
      ) : (
        <EmptyState
          icon="download-outline"
          {...t('transfer.import.intro', { returnObjects: true })}
        />
      )}
      <Section title={t('transfer.import.help.title')}>
        {SOURCE_APPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`transfer.import.help.${name}.name`)}
            subtitle={t(`transfer.import.help.${name}.steps`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
