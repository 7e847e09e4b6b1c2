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

/** Applies to `current` only what changed from `base` to `edited`. */
export function rebaseEdit(
  current: EventRecord,
  base: EventRecord,
  edited: EventRecord,
): EventRecord {
  const removedDates = new Set(listAddedExdates(edited, base));
  const exdates = new Set([...current.exdates, ...listAddedExdates(base, edited)]);
  return {
    ...current,
    ...pickFields(edited, listChangedFields(base, edited)),
    exdates: [...exdates].filter((date) => !removedDates.has(date)).sort(),
    calendarId: edited.calendarId,
    updatedAt: edited.updatedAt,
  };
}
