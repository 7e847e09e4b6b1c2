import { z } from 'zod';

import { LIMITS } from './limits';
import { createRequiredTextSchema, createTextSchema } from './text';

const dateSchema = z.iso.date();
const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
const dateOrWallTimeSchema = z.union([wallTimeSchema, dateSchema]);

/** The fields that a user edits. Issue messages are codes that the interface translates. */
const eventContentShape = {
  calendarId: z.string().min(1),
  title: createRequiredTextSchema(LIMITS.eventTitleLength),
  allDay: z.boolean(),
  /** A date when `allDay`, otherwise a wall time in `tz`. */
  start: dateOrWallTimeSchema,
  /** Inclusive when `allDay`. */
  end: dateOrWallTimeSchema,
  /** An IANA zone; null when `allDay`. */
  tz: createRequiredTextSchema(LIMITS.timeZoneLength).nullable(),
  location: createTextSchema(LIMITS.eventLocationLength).nullable(),
  notes: createTextSchema(LIMITS.eventNotesLength).nullable(),
  /** Minutes before the start, or before 09:00 when `allDay`. */
  reminders: z
    .array(z.int().min(0, 'outOfRange').max(LIMITS.reminderMinutes, 'outOfRange'))
    .max(LIMITS.reminderCount, 'tooMany')
    .refine((minutes) => new Set(minutes).size === minutes.length, 'duplicate'),
  /** An RFC 5545 RECUR value, without the `RRULE:` prefix. */
  rrule: createRequiredTextSchema(LIMITS.rruleLength).nullable(),
  assigneeUids: z.array(z.string()).max(LIMITS.memberCount),
};

export type EventContent = z.infer<z.ZodObject<typeof eventContentShape>>;

function checkSchedule({ allDay, start, end, tz }: EventContent, context: z.RefinementCtx): void {
  const isTimed = !allDay;
  if (
    start.includes('T') !== isTimed ||
    end.includes('T') !== isTimed ||
    (tz !== null) !== isTimed
  ) {
    context.addIssue({ code: 'custom', path: ['allDay'], message: 'scheduleMismatch' });
  } else if (end < start) {
    context.addIssue({ code: 'custom', path: ['end'], message: 'endBeforeStart' });
  }
}

export const eventContentSchema = z.object(eventContentShape).superRefine(checkSchedule);

export const eventRecordSchema = z
  .object({
    ...eventContentShape,
    id: z.string().min(1),
    /** Deleted occurrences, as dates in the event's zone. */
    exdates: z.array(dateSchema).max(LIMITS.exdateCount),
    /** The first date on which the series no longer occurs. */
    cutoffDate: dateSchema.nullable(),
    /** Identifies an imported event in its source file. */
    sourceUid: createTextSchema(LIMITS.sourceUidLength).nullable(),
    createdByUid: z.string().nullable(),
    createdByName: createTextSchema(LIMITS.displayNameLength).nullable(),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
  })
  .superRefine(checkSchedule);

export type EventRecord = z.infer<typeof eventRecordSchema>;
