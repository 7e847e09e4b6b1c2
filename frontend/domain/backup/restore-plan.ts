import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import type { CalendarRecord } from '../calendars/calendar-record';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { CalendarData } from './backup-file';

export interface RestorePlan {
  calendars: CalendarRecord[];
  events: EventRecord[];
  /** Null when the phone's settings are later. */
  settings: Settings | null;
  /** Calendars that were uploaded after the backup. Other people may now see them, so they stay as they are. */
  uploadedCalendars: CalendarRecord[];
}

function isLater(left: { updatedAt: string }, right: { updatedAt: string }): boolean {
  return Date.parse(left.updatedAt) > Date.parse(right.updatedAt);
}

export function selectMissingOrLater<Item extends { id: string; updatedAt: string }>(
  backupItems: readonly Item[],
  storedItems: readonly Item[],
): Item[] {
  const storedById = new Map(storedItems.map((item) => [item.id, item]));
  return backupItems.filter((item) => {
    const stored = storedById.get(item.id);
    return !stored || isLater(item, stored);
  });
}

/**
 * Settings have one `updatedAt`, which even dismissing a hint advances. On a phone that shares no
 * calendar with the backup, only the settings that differ from their defaults count as edited.
 */
function mergeSettings(backup: CalendarData, stored: CalendarData): Settings | null {
  if (isLater(backup.settings, stored.settings)) return backup.settings;
  const backupIds = new Set(backup.calendars.map(({ id }) => id));
  if (stored.calendars.some(({ id, kind }) => kind === 'local' && backupIds.has(id))) return null;
  const editedEntries = Object.entries(stored.settings).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  return { ...backup.settings, ...Object.fromEntries(editedEntries) };
}

/** Merges by id, the later edit winning. */
export function planRestore(backup: CalendarData, stored: CalendarData): RestorePlan {
  const accountIds = new Set(
    stored.calendars.filter(({ kind }) => kind !== 'local').map(({ id }) => id),
  );
  return {
    calendars: selectMissingOrLater(
      backup.calendars.filter(({ id }) => !accountIds.has(id)),
      stored.calendars,
    ),
    events: selectMissingOrLater(
      backup.events.filter(({ calendarId }) => !accountIds.has(calendarId)),
      stored.events,
    ),
    settings: mergeSettings(backup, stored),
    uploadedCalendars: backup.calendars.filter(({ id }) => accountIds.has(id)),
  };
}

/**
 * After a restore, finds the calendar that a fresh install created, if it is still unedited and
 * empty and a calendar of `backup` can take its role.
 */
export function findUnusedDefaultCalendar(
  backup: CalendarData,
  stored: CalendarData,
): CalendarRecord | undefined {
  const backupIds = new Set(backup.calendars.map(({ id }) => id));
  const localCalendars = stored.calendars.filter(({ kind }) => kind === 'local');
  if (!localCalendars.some(({ id }) => backupIds.has(id))) return undefined;
  return localCalendars.find(
    ({ id, name, createdAt, updatedAt }) =>
      !backupIds.has(id) &&
      name === t('app.defaultCalendarName') &&
      updatedAt === createdAt &&
      stored.events.every(({ calendarId }) => calendarId !== id),
  );
}
