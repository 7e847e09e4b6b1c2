import { z } from 'zod';

import { calendarSchema, displayNameSchema } from './calendar';
import { eventRecordSchema } from './event';

/** A calendar id, event id or uid: always one valid segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** `calendars/{calendarId}`. Members read it; the owner may update `name` and `color`. */
export const calendarDocumentSchema = calendarSchema
  .pick({ name: true, color: true, memberUids: true, members: true, createdAt: true })
  .extend({ kind: z.enum(['synced', 'shared']), ownerUid: z.string() });

export type CalendarDocument = z.infer<typeof calendarDocumentSchema>;

/** `calendars/{calendarId}/private/invite`. The owner reads it. It remains after it expires. */
export interface InviteDocument {
  code: string;
  /** An ISO instant. */
  expiresAt: string;
}

/**
 * `users/{uid}`. The callable `updateDisplayName` creates it; afterwards its user may update
 * `mutedCalendarIds`. A null `displayName` means that the user has not chosen one.
 */
export const userDocumentSchema = z.object({
  displayName: displayNameSchema.nullable().default(null),
  mutedCalendarIds: z.array(z.string()).default([]),
});

export type UserDocument = z.infer<typeof userDocumentSchema>;

/**
 * The units of the last-writer-wins merge. `schedule` is `allDay`, `start`, `end` and `tz`.
 * `exdates` merge by union and have no stamp.
 */
export const MERGE_FIELDS = [
  'title',
  'schedule',
  'location',
  'notes',
  'reminders',
  'rrule',
  'cutoffDate',
  'assigneeUids',
] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];

/**
 * Integer epoch milliseconds for every merge field. The rules refuse a stamp more than five
 * minutes ahead of server time.
 */
const fieldStampsSchema = z.record(z.enum(MERGE_FIELDS), z.int());

export type FieldStamps = z.infer<typeof fieldStampsSchema>;

/**
 * An event that is not deleted. The rules require exactly these keys and `syncedAt`.
 *
 * `createdByName` must equal `members[createdByUid].displayName` of the calendar, or the stored
 * value on an update, so a client restamps it inside the push transaction. A later change of name
 * does not rewrite events: show `members[createdByUid]?.displayName ?? createdByName`.
 */
const liveEventDocumentSchema = eventRecordSchema.safeExtend({
  createdByUid: z.string(),
  createdByName: displayNameSchema,
  deleted: z.literal(false),
  fieldUpdatedAt: fieldStampsSchema,
  /** Read once, when the document is created. True only for an event added in the editor. */
  shouldNotify: z.boolean(),
});

export type LiveEventDocument = z.infer<typeof liveEventDocumentSchema>;

/**
 * Replaces the whole document of a deleted event, and may be its first write. The rules require
 * exactly these keys and `syncedAt`, and refuse every later write.
 */
const tombstoneDocumentSchema = z.object({
  id: z.string(),
  calendarId: z.string(),
  createdByUid: z.string(),
  updatedAt: z.iso.datetime(),
  deleted: z.literal(true),
});

export type TombstoneDocument = z.infer<typeof tombstoneDocumentSchema>;

/**
 * `calendars/{calendarId}/events/{id}`. Every write also sets `syncedAt: serverTimestamp()`, the
 * pull cursor. Its type belongs to each SDK, so parsing drops it.
 */
export const eventDocumentSchema = z.discriminatedUnion('deleted', [
  liveEventDocumentSchema,
  tombstoneDocumentSchema,
]);

export type EventDocument = z.infer<typeof eventDocumentSchema>;

export function createTombstone(
  { id, calendarId, createdByUid }: Pick<TombstoneDocument, 'id' | 'calendarId' | 'createdByUid'>,
  updatedAt: string,
): TombstoneDocument {
  return { id, calendarId, createdByUid, updatedAt, deleted: true };
}
