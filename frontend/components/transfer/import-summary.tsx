import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCalendar } from '@/hooks/use-calendar';
import { t } from '@/locales/i18n';
import type { CalendarFile, ImportResult } from '@/stores/transfer/import-calendar';

import { CountRow } from './count-row';
import { ReportList } from './report-list';

interface ImportSummaryProps {
  header: ReactNode;
  file: CalendarFile;
  calendarId: string;
  result: ImportResult;
  onRetry: () => void;
}

export function ImportSummary({
  header,
  file,
  calendarId,
  result,
  onRetry,
}: ImportSummaryProps): ReactNode {
  const navigation = useNavigation();
  const calendar = useCalendar(calendarId);
  const { addedCount, updatedCount, unchangedCount, unsavedCount } = result;
  const savedCount = addedCount + updatedCount;
  const hasFailed = unsavedCount > 0;
  const title = t(`transfer.import.summary.${hasFailed ? 'failedTitle' : 'title'}`);
  const message = hasFailed
    ? t('transfer.import.summary.failedMessage', {
        savedCount,
        totalCount: savedCount + unsavedCount,
      })
    : t(`transfer.import.summary.${calendar?.hidden ? 'hiddenMessage' : 'message'}`, {
        calendar: calendar?.name ?? '',
      });
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        hasFailed ? (
          <Button label={t('transfer.import.summary.retry')} onPress={onRetry} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <ReportList file={file}>
        <EmptyState
          icon={hasFailed ? 'alert-outline' : 'checkmark'}
          title={title}
          message={message}
        />
        <Card>
          <CountRow outcome="added" count={addedCount} />
          {updatedCount > 0 && <CountRow outcome="updated" count={updatedCount} />}
          {unchangedCount > 0 && <CountRow outcome="unchanged" count={unchangedCount} />}
          {hasFailed && <CountRow outcome="unsaved" count={unsavedCount} />}
        </Card>
      </ReportList>
    </Screen>
  );
}
