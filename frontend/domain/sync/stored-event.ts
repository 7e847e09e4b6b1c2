import { type FieldStamps, MERGE_FIELDS, type MergeField } from '@nofri/contracts/documents';
import { type EventRecord, eventRecordSchema } from '@nofri/contracts/event';

/** An outbox entry. It is part of its event, so an edit and its entry are one storage write. */
export interface PendingChange {
  /** The stamps of the fields edited on this device. */
  fieldUpdatedAt: Partial<FieldStamps>;
  shouldNotify?: boolean;
  /** Shared by the records of a split or move, which are pushed in one transaction. */
  groupId?: string;
  /** On the deleted record of a move: the id of the new record. */
  replacementId?: string;
  /** On the new record of a split or move: the id of the record that it came from. */
  originalId?: string;
}

/** A synced event with `deleted: true` keeps its content until the server has the tombstone. */
export interface StoredEvent extends EventRecord {
  /** The latest stamps seen on the server. Absent until the server has the event. */
  fieldUpdatedAt?: FieldStamps;
  pendingChange?: PendingChange;
}

const RECORD_KEYS = eventRecordSchema.keyof().options;

/** Drops the sync metadata and every other extra key. */
export function toEventRecord(event: EventRecord): EventRecord {
  return Object.fromEntries(RECORD_KEYS.map((key) => [key, event[key]])) as EventRecord;
}

/** A new event with the content of `event` and no reference to any account. */
export function copyEvent(event: EventRecord, id: string, calendarId: string): EventRecord {
  return {
    ...toEventRecord(event),
    id,
    calendarId,
    createdByUid: null,
    createdByName: null,
    assigneeUids: [],
  };
}

/**
 * For an event of a synced calendar. One without server stamps is pending even without an entry,
 * so a single write to a local calendar's record queues all of its events for upload.
 */
export function isPending(event: StoredEvent): boolean {
  return event.pendingChange !== undefined || event.fieldUpdatedAt === undefined;
}

/** False if the pending change of `event`, if any, only deletes the event or some of its occurrences. */
export function hasUnsentContent({ deleted, fieldUpdatedAt, pendingChange }: StoredEvent): boolean {
  const editedFields = Object.keys(pendingChange?.fieldUpdatedAt ?? {});
  return !deleted && (!fieldUpdatedAt || editedFields.some((field) => field !== 'cutoffDate'));
}

export function buildStamps(getFieldStamp: (field: MergeField) => number): FieldStamps {
  return Object.fromEntries(
    MERGE_FIELDS.map((field) => [field, getFieldStamp(field)]),
  ) as FieldStamps;
}

export function getServerStamp(event: StoredEvent, field: MergeField): number {
  return event.fieldUpdatedAt?.[field] ?? 0;
}

/** The stamp of the value that `event` holds. */
export function getStamp(event: StoredEvent, field: MergeField): number {
  return event.pendingChange?.fieldUpdatedAt[field] ?? getServerStamp(event, field);
}
