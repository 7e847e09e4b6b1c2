import { type ReactNode, useState } from 'react';

import { UploadProgress } from '@/components/calendars/upload-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { OptionRow } from '@/components/ui/option-row';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useEventCount } from '@/hooks/use-event-count';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import { FailureBanner } from './failure-banner';
import { FormIntro } from './form-intro';

interface UploadStepProps {
  calendars: CalendarRecord[];
  onDone: () => void;
}

/** The choice of local calendars to upload, then its progress. */
export function UploadStep({ calendars, onDone }: UploadStepProps): ReactNode {
  const uploadCalendars = useAppStore('sharing', (state) => state.uploadCalendars);
  const { isBusy, failure, runRequest } = useRequest('inline');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [hasStarted, setHasStarted] = useState(false);

  function toggleCalendar(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    setSelectedIds(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  function startUpload(): void {
    if (selectedIds.length === 0) return onDone();
    void runRequest(
      () => uploadCalendars(selectedIds),
      () => setHasStarted(true),
    );
  }

  if (hasStarted) {
    const selectedCalendars = calendars.filter(({ id }) => selectedIds.includes(id));
    return <UploadStatus calendars={selectedCalendars} onDone={onDone} />;
  }
  return (
    <>
      <FormIntro
        icon="cloud-upload-outline"
        title={t('account.upload.title')}
        message={t('account.upload.message')}
      />
      <Card>
        {calendars.map((calendar) => (
          <CalendarOption
            key={calendar.id}
            calendar={calendar}
            isSelected={selectedIds.includes(calendar.id)}
            onPress={() => toggleCalendar(calendar.id)}
          />
        ))}
        {failure && <FailureBanner isInCard failure={{ ...failure, retry: startUpload }} />}
      </Card>
      <Button
        variant={selectedIds.length > 0 ? 'primary' : 'secondary'}
        label={t('account.upload.submit', { count: selectedIds.length })}
        isBusy={isBusy}
        onPress={startUpload}
      />
    </>
  );
}

interface CalendarOptionProps {
  calendar: CalendarRecord;
  isSelected: boolean;
  onPress: () => void;
}

function CalendarOption({ calendar, ...optionProps }: CalendarOptionProps): ReactNode {
  const count = useEventCount(calendar.id);
  return (
    <OptionRow
      {...optionProps}
      role="checkbox"
      leading={<ColorDot color={calendar.color} />}
      title={calendar.name}
      subtitle={t('account.upload.eventCount', { count })}
    />
  );
}

function UploadStatus({ calendars, onDone }: UploadStepProps): ReactNode {
  const isFinished = useAppStore('sync', ({ uploads }) => Object.keys(uploads).length === 0);
  const phase = isFinished ? 'finished' : 'running';
  return (
    <>
      <FormIntro
        icon={isFinished ? 'cloud-done-outline' : 'cloud-upload-outline'}
        title={t(`account.upload.${phase}.title`)}
        message={t(`account.upload.${phase}.message`)}
      />
      <Card>
        {calendars.map((calendar) => (
          <UploadProgress key={calendar.id} calendar={calendar} />
        ))}
      </Card>
      <Button label={t(isFinished ? 'common.done' : 'account.continue')} onPress={onDone} />
    </>
  );
}
