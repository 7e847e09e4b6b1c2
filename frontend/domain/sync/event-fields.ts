import { MERGE_FIELDS, type MergeField } from '@nofri/contracts/documents';
import type { EventRecord } from '@nofri/contracts/event';

/** These merge as one field, so that the end never precedes the start. */
const SCHEDULE_KEYS = ['allDay', 'start', 'end', 'tz'] as const;

function listFieldKeys(field: MergeField): readonly (keyof EventRecord)[] {
  return field === 'schedule' ? SCHEDULE_KEYS : [field];
}

function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || (Array.isArray(left) && String(left) === String(right));
}

export function listChangedFields(before: EventRecord, after: EventRecord): MergeField[] {
  return MERGE_FIELDS.filter((field) =>
    listFieldKeys(field).some((key) => !isSameValue(before[key], after[key])),
  );
}

export function pickFields(
  event: EventRecord,
  fields: readonly MergeField[],
): Partial<EventRecord> {
  return Object.fromEntries(fields.flatMap(listFieldKeys).map((key) => [key, event[key]]));
}

export function listAddedExdates(before: EventRecord, after: EventRecord): string[] {
  const earlierDates = new Set(before.exdates);
  return after.exdates.filter((date) => !earlierDates.has(date));
}

export function mergeExdates(left: readonly string[], right: readonly string[]): string[] {
  return [...new Set([...left, ...right])].sort();
}

/** Applies to `current` only what changed from `base` to `edited`. */
export function rebaseEdit(
  current: EventRecord,
  base: EventRecord,
  edited: EventRecord,
): EventRecord {
  const removedDates = new Set(listAddedExdates(edited, base));
  const exdates = mergeExdates(current.exdates, listAddedExdates(base, edited));
  return {
    ...current,
    ...pickFields(edited, listChangedFields(base, edited)),
    exdates: exdates.filter((date) => !removedDates.has(date)),
    calendarId: edited.calendarId,
    updatedAt: edited.updatedAt,
  };
}

/**
 * A move replaces a record with a copy. This applies to `replacement` the changes that the original
 * received from `before` to `after`, except in fields that the move itself changed.
 */
export function forwardEdits(
  replacement: EventRecord,
  before: EventRecord,
  after: EventRecord,
): EventRecord {
  const keptFields = listChangedFields(before, replacement);
  if (replacement.calendarId !== before.calendarId) keptFields.push('assigneeUids');
  const fields = listChangedFields(before, after).filter((field) => !keptFields.includes(field));
  return {
    ...replacement,
    ...pickFields(after, fields),
    exdates: mergeExdates(replacement.exdates, listAddedExdates(before, after)),
  };
}
