import type { EventRecord } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import { toIsoDate } from './date-values';
import { hashText } from './hash-text';
import { IcsEventError, IcsFileError } from './problems';
import { type IcsComponent, readOptionalValue } from './properties';
import type { ReadContext } from './read-context';
import { readReminders } from './read-reminders';
import type { Recurrence } from './read-rule';
import { localizeSchedule } from './read-schedule';
import { readText } from './read-text';
import { truncateText } from './truncate-text';

const UNIX_EPOCH = new Date(0).toISOString();

/** A generated file, such as a school's, can give unrelated events its DTSTAMP as LAST-MODIFIED. */
export function hasExportTimeRevisions(calendar: IcsComponent): boolean {
  const events = calendar.children.filter(({ name }) => name === 'VEVENT');
  if (events.length === 0) return false;
  const exportTime = readOptionalValue(events[0], 'DTSTAMP');
  const firstUid = readOptionalValue(events[0], 'UID');
  return (
    exportTime !== '' &&
    events.every((event) => readOptionalValue(event, 'LAST-MODIFIED') === exportTime) &&
    events.some((event) => readOptionalValue(event, 'UID') !== firstUid)
  );
}

/**
 * Reads LAST-MODIFIED. Without a past one the result is the Unix epoch, so that every edit in the
 * app is later. DTSTAMP is no substitute: Google and Outlook set it to the time of the export.
 */
function readUpdatedAt(component: IcsComponent, context: ReadContext): string {
  const value = readOptionalValue(component, 'LAST-MODIFIED');
  if (!value || context.hasExportTimeRevisions) return UNIX_EPOCH;
  const time = `${value.slice(9, 11)}:${value.slice(11, 13)}:${value.slice(13, 15)}`;
  // toJSON() returns null for an invalid date.
  const updatedAt = new Date(`${toIsoDate(value)}T${time}Z`).toJSON() ?? UNIX_EPOCH;
  return updatedAt > UNIX_EPOCH && updatedAt <= context.now ? updatedAt : UNIX_EPOCH;
}

function limitSourceUid(sourceUid: string): string {
  if (sourceUid.length <= LIMITS.sourceUidLength) return sourceUid;
  const hash = hashText(sourceUid);
  return truncateText(sourceUid, LIMITS.sourceUidLength - hash.length) + hash;
}

export function isCancelled(component: IcsComponent): boolean {
  return readOptionalValue(component, 'STATUS').toUpperCase() === 'CANCELLED';
}

/** Runs `read`. If it fails, reports `component` as skipped and returns undefined. */
export function readOrSkip<Result>(
  component: IcsComponent,
  context: ReadContext,
  read: () => Result,
): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof IcsFileError) throw error;
    context.reportSkip(component, error instanceof IcsEventError ? error.reason : 'malformed');
    return undefined;
  }
}

export function readEvent(
  component: IcsComponent,
  sourceUid: string,
  { schedule, rrule }: Recurrence,
  context: ReadContext,
): EventRecord {
  const { title, location, notes } = readText(component, context);
  // A rule in UTC follows no DST, so a series keeps that zone.
  const { allDay, start, end, tz } = rrule
    ? schedule
    : localizeSchedule(schedule, context.timeZone);
  return {
    id: context.createId(),
    calendarId: context.calendarId,
    title,
    allDay,
    start,
    end,
    tz,
    location,
    notes,
    reminders: readReminders(component, schedule, context),
    rrule,
    exdates: [],
    cutoffDate: null,
    sourceUid: limitSourceUid(sourceUid),
    createdByUid: null,
    createdByName: null,
    assigneeUids: [],
    updatedAt: readUpdatedAt(component, context),
    deleted: false,
  };
}
