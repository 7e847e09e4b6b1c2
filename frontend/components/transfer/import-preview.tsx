import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppStore } from '@/context/runtime';
import { planImport } from '@/domain/ics/import-plan';
import type { ImportForm } from '@/hooks/use-import-form';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';
import type { CalendarFile } from '@/stores/transfer/import-calendar';

import { CountRow } from './count-row';
import { ImportDestination } from './import-destination';
import { ReportList } from './report-list';

interface ImportPreviewProps {
  header: ReactNode;
  file: CalendarFile;
  form: ImportForm;
}

function SkippedEventsRow({ file }: { file: CalendarFile }): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        iconColor="feast"
        title={t('transfer.import.skippedCount', { count: file.skippedEvents.length })}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet isScrollable={false} title={t('transfer.import.skippedTitle')} onClose={closeSheet}>
          <ReportList file={{ ...file, adjustedEvents: [] }} />
        </Sheet>
      )}
    </>
  );
}

export function ImportPreview({ header, file, form }: ImportPreviewProps): ReactNode {
  const storedEvents = useAppStore('events', (state) => state.events);
  const { additions, updates, seriesUpdates, otherCalendarCount } = planImport(
    file.events,
    storedEvents,
    form.options,
  );
  const changedCount = additions.length + updates.length;
  const unchangedCount = file.events.length - changedCount;
  // After a failed write, only the series of a moved occurrence may be left to update.
  const writeCount = changedCount || seriesUpdates.length;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('transfer.import.confirm', { count: writeCount })}
          disabled={writeCount === 0}
          onPress={form.submitImport}
        />
      }
    >
      {file.isTruncated && <Banner {...t('transfer.import.truncated', { returnObjects: true })} />}
      <Card>
        <ListRow
          leading={<IconBadge icon="calendar-outline" size={44} />}
          title={t('transfer.eventCount', { count: file.events.length })}
          subtitle={file.dateSpan ?? undefined}
        />
        {unchangedCount > 0 && <CountRow outcome="unchanged" count={unchangedCount} />}
        {file.skippedEvents.length > 0 && <SkippedEventsRow file={file} />}
      </Card>
      <ImportDestination form={form} />
      {otherCalendarCount > 0 && (
        <Card>
          <ToggleRow
            icon="copy-outline"
            label={t('transfer.import.copies.label')}
            subtitle={t('transfer.import.copies.message', { count: otherCalendarCount })}
            value={form.options.allowsCopies}
            onChange={form.setAllowsCopies}
          />
        </Card>
      )}
    </Screen>
  );
}
