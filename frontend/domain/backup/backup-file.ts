import { type EventRecord, eventRecordSchema } from '@nofri/contracts/event';
import { z } from 'zod';

import { type CalendarRecord, calendarRecordSchema } from '../calendars/calendar-record';
import { type PracticeData, practiceDataSchema } from '../practices/practice-data';
import { type Settings, settingsSchema } from '../settings/settings';
import { mapInSteps, type Steps } from '../steps';

const BACKUP_FORMAT = 'nofri-backup';
const BACKUP_VERSION = 1;

/** `formatBackup` writes the format's name within this many characters. */
const HEADER_LENGTH = 64;

export type BackupRefusalReason = 'notBackup' | 'newerVersion' | 'damaged';

export class BackupFileError extends Error {
  readonly reason: BackupRefusalReason;

  constructor(reason: BackupRefusalReason) {
    super(`The backup file is refused: ${reason}.`);
    this.reason = reason;
  }
}

/** What a phone holds, apart from practices. */
export interface CalendarData {
  calendars: readonly CalendarRecord[];
  events: readonly EventRecord[];
  settings: Settings;
}

export interface Backup extends CalendarData {
  /** An ISO instant. */
  createdAt: string;
  /** Present only when the user asked for it, and never in a snapshot. */
  practiceData?: PracticeData;
}

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  calendars: z.array(calendarRecordSchema.extend({ kind: z.literal('local') })),
  /** Validated separately, in steps. */
  events: z.array(z.unknown()),
  settings: settingsSchema,
  practiceData: practiceDataSchema.optional(),
});

/** Leaves out synced and shared calendars, which belong to an account. */
export function selectLocalRecords(
  calendars: readonly CalendarRecord[],
  events: readonly EventRecord[],
): Omit<CalendarData, 'settings'> {
  const localCalendars = calendars.filter(({ kind }) => kind === 'local');
  const localIds = new Set(localCalendars.map(({ id }) => id));
  const localEvents = events.filter(({ calendarId }) => localIds.has(calendarId));
  return { calendars: localCalendars, events: localEvents };
}

export function formatBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const isBackup = text.slice(0, HEADER_LENGTH).includes(BACKUP_FORMAT);
    throw new BackupFileError(isBackup ? 'damaged' : 'notBackup');
  }
}

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  reason: BackupRefusalReason,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupFileError(reason);
  return result.data;
}

function hasConsistentIds({ calendars, events }: Backup): boolean {
  const calendarIds = new Set(calendars.map(({ id }) => id));
  return (
    calendarIds.size === calendars.length &&
    new Set(events.map(({ id }) => id)).size === events.length &&
    events.every(({ calendarId }) => calendarIds.has(calendarId))
  );
}

/** Validates the whole of `text`, and throws `BackupFileError` if any part is invalid. */
export function* parseBackup(text: string): Steps<Backup> {
  const json = parseJson(text);
  const { version } = validateValue(headerSchema, json, 'notBackup');
  if (Number(version) > BACKUP_VERSION) throw new BackupFileError('newerVersion');

  const { version: _version, ...body } = validateValue(bodySchema, json, 'damaged');
  const events = yield* mapInSteps(body.events, (event) =>
    validateValue(eventRecordSchema, event, 'damaged'),
  );
  const backup = { ...body, events: events.filter(({ deleted }) => !deleted) };
  if (!hasConsistentIds(backup)) throw new BackupFileError('damaged');
  return backup;
}
