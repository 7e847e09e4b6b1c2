import { calendarContentSchema, calendarSchema } from '@nofri/contracts/calendar';
import { z } from 'zod';

/** What the server has yet to receive. `name` and `color` are present only if they changed. */
const pendingChangeSchema = calendarContentSchema.partial().extend({
  /** `create`: the server may not have the calendar. `share`: it has it, as a synced one. */
  registration: z.enum(['create', 'share']).optional(),
  removal: z.enum(['leave', 'delete']).optional(),
});

/** A calendar as this device stores it. */
export const calendarRecordSchema = calendarSchema.extend({
  hidden: z.boolean(),
  updatedAt: z.iso.datetime(),
  /** The account that syncs this copy. A local calendar has none. */
  accountUid: z.string().optional(),
  pendingChange: pendingChangeSchema.optional(),
});

export type CalendarRecord = z.infer<typeof calendarRecordSchema>;
