import type { EventRecord } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import { getDatePart } from '../dates/wall-time';
import { groupItems } from '../group-items';
import { listChangedFields, mergeExdates } from '../sync/event-fields';

export interface ImportOptions {
  calendarId: string;
  /** True to add an event although another calendar already holds it. */
  allowsCopies: boolean;
  /** False for another member's event. */
  isEditable: (event: EventRecord) => boolean;
}

export interface ImportPlan {
  additions: EventRecord[];
  updates: EventRecord[];
  /** The number of the file's events that only other calendars hold. */
  otherCalendarCount: number;
}

/** An exported event has its id as UID, so both `sourceUid` and `id` match. */
function indexByUid(events: readonly EventRecord[]): Map<string | null, EventRecord> {
  const index = new Map<string | null, EventRecord>();
  for (const event of events) {
    index.set(event.id, event);
    if (event.sourceUid) index.set(event.sourceUid, event);
  }
  return index;
}

/** An event without LAST-MODIFIED keeps the Unix epoch as `updatedAt` until the app edits it. */
function isFileVersionLater(stored: EventRecord, imported: EventRecord): boolean {
  const storedInstant = Date.parse(stored.updatedAt);
  if (storedInstant === 0 && stored.sourceUid === imported.sourceUid) return true;
  return Date.parse(imported.updatedAt) > storedInstant;
}

/** An occurrence that either version deleted or moved stays out of the series. */
function mergeExclusions(target: EventRecord, source: EventRecord): EventRecord {
  const exdates = mergeExdates(target.exdates, source.exdates);
  const cutoffDates = [target.cutoffDate, source.cutoffDate].filter((date) => date !== null);
  return {
    ...target,
    exdates: exdates.length <= LIMITS.exdateCount ? exdates : target.exdates,
    cutoffDate: cutoffDates.sort().at(0) ?? null,
  };
}

function mergeEvent(stored: EventRecord, imported: EventRecord): EventRecord {
  if (isFileVersionLater(stored, imported)) {
    const { id, calendarId, sourceUid, createdByUid, createdByName, assigneeUids } = stored;
    const appFields = { id, calendarId, sourceUid, createdByUid, createdByName, assigneeUids };
    const { exdates, cutoffDate } = mergeExclusions(stored, imported);
    return { ...imported, ...appFields, exdates, cutoffDate };
  }
  // Moving one occurrence does not always change the LAST-MODIFIED of its series.
  const hasSameDates =
    stored.rrule &&
    stored.rrule === imported.rrule &&
    getDatePart(stored.start) === getDatePart(imported.start);
  return hasSameDates ? mergeExclusions(stored, imported) : stored;
}

function hasChanges(stored: EventRecord, merged: EventRecord): boolean {
  if (merged === stored) return false;
  return (
    merged.exdates.length > stored.exdates.length || listChangedFields(stored, merged).length > 0
  );
}

/** Decides what importing `fileEvents` writes. It never deletes an event. */
export function planImport(
  fileEvents: readonly EventRecord[],
  storedEvents: readonly EventRecord[],
  { calendarId, allowsCopies, isEditable }: ImportOptions,
): ImportPlan {
  const targetIndex = indexByUid(storedEvents.filter((event) => event.calendarId === calendarId));
  const otherIndex = indexByUid(storedEvents.filter((event) => event.calendarId !== calendarId));
  const plan: ImportPlan = { additions: [], updates: [], otherCalendarCount: 0 };

  for (const imported of fileEvents) {
    const stored = targetIndex.get(imported.sourceUid);
    if (stored) {
      const merged = isEditable(stored) ? mergeEvent(stored, imported) : stored;
      if (hasChanges(stored, merged)) plan.updates.push(merged);
    } else {
      const isInOtherCalendar = otherIndex.has(imported.sourceUid);
      if (isInOtherCalendar) plan.otherCalendarCount += 1;
      if (!isInOtherCalendar || allowsCopies) plan.additions.push({ ...imported, calendarId });
    }
  }
  return plan;
}

/** The calendar that already holds most of `fileEvents`, if any holds one. */
export function findPreviousCalendarId(
  fileEvents: readonly EventRecord[],
  storedEvents: readonly EventRecord[],
): string | undefined {
  const index = indexByUid(storedEvents);
  const matches = fileEvents.flatMap(({ sourceUid }) => index.get(sourceUid) ?? []);
  const groups = [...groupItems(matches, ({ calendarId }) => calendarId).values()];
  return groups.sort((left, right) => right.length - left.length).at(0)?.[0].calendarId;
}
