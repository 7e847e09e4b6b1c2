import {
  type Backup,
  BackupFileError,
  type CalendarData,
  parseBackup,
  selectLocalRecords,
} from '@/domain/backup/backup-file';
import {
  findUnusedDefaultCalendar,
  planRestore,
  type RestorePlan,
} from '@/domain/backup/restore-plan';
import type { PickedFile } from '@/services/files';
import type { Clock } from '@/services/system';

import type { CoreStores } from '../core-stores';
import { getTimestamp } from '../timestamp';
import { type ProgressListener, runStepsAsync } from './run-steps-async';
import { writeEvents } from './write-events';

/** Enough for about 200,000 events. A larger file, such as a video, is refused unread. */
const MAX_BACKUP_BYTES = 128 * 1024 * 1024;

function readCalendarData({ calendars, events, settings }: CoreStores): CalendarData {
  return {
    calendars: calendars.getState().calendars,
    events: events.getState().events,
    settings: settings.getState().settings,
  };
}

/** The result has no practices. */
export function captureBackup(clock: Clock, stores: CoreStores): Backup {
  const { calendars, events, settings } = readCalendarData(stores);
  const createdAt = getTimestamp(clock);
  return { createdAt, settings, ...selectLocalRecords(calendars, events) };
}

/** Writes nothing. Rejects with `BackupFileError` when the file is refused. */
export async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupFileError('notBackup');
  return runStepsAsync(parseBackup(await file.readText()), onProgress);
}

/** Resolves with what it wrote. After a failed write it rejects, and a second call completes the rest. */
export async function restoreCalendarData(
  stores: CoreStores,
  backup: CalendarData,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  // Includes a signed-out account's calendars, whose unsent edits a restore must not replace.
  const calendars = stores.replica.getState().calendars.listRecords();
  const plan = planRestore(backup, { ...readCalendarData(stores), calendars });
  // Settings come first: their merge depends on which calendars the phone had before the restore.
  if (plan.settings) await stores.settings.getState().updateSettings(plan.settings);
  await stores.calendars.getState().restoreCalendars(plan.calendars);
  await writeEvents(stores.events, plan.events, onProgress);

  const unusedCalendar = findUnusedDefaultCalendar(backup, readCalendarData(stores));
  // A calendar whose events are unreadable also appears empty.
  if (unusedCalendar && stores.database.getState().unreadableValueCount === 0) {
    await stores.calendars.getState().deleteCalendar(unusedCalendar.id);
  }
  return plan;
}
