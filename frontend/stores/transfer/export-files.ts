import type { EventRecord } from '@nofri/contracts/event';

import { type Backup, formatBackup } from '@/domain/backup/backup-file';
import type { IsoDate } from '@/domain/dates/iso-date';
import { buildIcsFileName } from '@/domain/ics/file-names';
import { formatIcs } from '@/domain/ics/format-ics';
import { listYearEvents } from '@/domain/ics/year-events';
import { t } from '@/locales/i18n';
import type { ExportMimeType, FileServices } from '@/services/files';
import type { Services } from '@/services/services';

import { getTimestamp } from '../timestamp';
import { runStepsAsync } from './run-steps-async';

/**
 * An export can hold practices, so it goes to the cache, which no backup includes. The file stays
 * after the sheet closes, because the receiving app may read it later.
 */
async function shareText(
  files: FileServices,
  fileName: string,
  text: string,
  mimeType: ExportMimeType,
): Promise<void> {
  const path = `exports/${fileName}`;
  await files.cache.put(path, new TextEncoder().encode(text));
  await files.shareFile(path, mimeType);
}

export async function exportCalendar(
  { files, clock }: Services,
  calendarName: string,
  events: readonly EventRecord[],
): Promise<void> {
  const text = await runStepsAsync(formatIcs(calendarName, events, getTimestamp(clock)));
  await shareText(files, buildIcsFileName(calendarName), text, 'text/calendar');
}

export function exportChurchYear(services: Services, year: number): Promise<void> {
  const events = listYearEvents(year, getTimestamp(services.clock));
  return exportCalendar(services, t('transfer.export.yearName', { year }), events);
}

export function exportBackup({ files }: Services, backup: Backup, today: IsoDate): Promise<void> {
  const fileName = `${t('transfer.backup.fileName', { date: today })}.json`;
  return shareText(files, fileName, formatBackup(backup), 'application/json');
}
