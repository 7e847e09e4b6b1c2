import type { EventRecord } from '@nofri/contracts/event';

import { describeDateSpan } from '@/domain/ics/date-span';
import { type ImportOptions, type ImportPlan, planImport } from '@/domain/ics/import-plan';
import { type ParsedIcs, parseIcsInSteps } from '@/domain/ics/parse-ics';
import { IcsFileError, MAX_ICS_BYTES } from '@/domain/ics/problems';
import type { PickedFile } from '@/services/files';
import type { CoreServices } from '@/services/services';

import type { EventsStore } from '../events-store';
import { getTimestamp } from '../timestamp';
import { type ProgressListener, runStepsAsync } from './run-steps-async';
import { writeEvents } from './write-events';

/** The user chooses the calendar after the file is read; `planImport` then assigns it. */
export const UNASSIGNED_CALENDAR_ID = 'unassigned';

export interface CalendarFile extends ParsedIcs {
  fileName: string;
  /** Null when the file has no importable event. */
  dateSpan: string | null;
}

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Above 0 after a failed write. */
  unsavedCount: number;
}

/** Writes nothing. Rejects with `IcsFileError` when the file is refused. */
export async function readCalendarFile(
  { clock, createId }: CoreServices,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<CalendarFile> {
  // iOS cannot read a zip archive as text, so its signature would not reach the parser.
  if (/\.zip$/i.test(file.name)) throw new IcsFileError('zipArchive');
  if (file.byteCount > MAX_ICS_BYTES) throw new IcsFileError('tooLarge');
  const steps = parseIcsInSteps(await file.readText(), {
    calendarId: UNASSIGNED_CALENDAR_ID,
    timeZone: clock.getTimeZone(),
    now: getTimestamp(clock),
    createId,
  });
  const parsed = await runStepsAsync(steps, onProgress);
  const dateSpan =
    parsed.events.length > 0 ? await runStepsAsync(describeDateSpan(parsed.events)) : null;
  return { ...parsed, fileName: file.name, dateSpan };
}

/** A failed write does not reject: the result counts the events that it left unsaved. */
export async function importEvents(
  events: EventsStore,
  fileEvents: readonly EventRecord[],
  options: ImportOptions,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const planWrites = (): ImportPlan => planImport(fileEvents, events.getState().events, options);
  const { additions, updates, seriesUpdates } = planWrites();
  const records = [...additions, ...updates, ...seriesUpdates];
  const unsaved = await writeEvents(events, records, onProgress).then(
    () => ({ additions: [], updates: [], seriesUpdates: [] }),
    planWrites,
  );
  return {
    addedCount: additions.length - unsaved.additions.length,
    updatedCount: updates.length - unsaved.updates.length,
    unchangedCount: fileEvents.length - additions.length - updates.length,
    unsavedCount: unsaved.additions.length + unsaved.updates.length + unsaved.seriesUpdates.length,
  };
}
