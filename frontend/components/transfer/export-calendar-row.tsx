import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useServices, useStores } from '@/context/runtime';
import { useCalendar } from '@/hooks/use-calendar';
import { useExport } from '@/hooks/use-export';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';
import { exportCalendar } from '@/stores/transfer/export-files';

import { ExportIndicator } from './export-indicator';

export function ExportCalendarRow({ calendarId }: { calendarId: string }): ReactNode {
  const services = useServices();
  const stores = useStores();
  const calendarName = useCalendar(calendarId)?.name ?? '';
  const { showToast } = useOverlay();
  const { isExporting, startExport } = useExport(async () => {
    const events = stores.events
      .getState()
      .events.filter((event) => event.calendarId === calendarId);
    if (events.length === 0) showToast({ message: t('transfer.export.emptyCalendar') });
    else await exportCalendar(services, calendarName, events);
  });
  return (
    <ListRow
      icon="share-outline"
      title={t('transfer.export.calendar')}
      disabled={isExporting}
      trailing={isExporting && <ExportIndicator />}
      onPress={startExport}
    />
  );
}
