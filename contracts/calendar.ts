import { z } from 'zod';

import { LIMITS } from './limits';
import { createRequiredTextSchema } from './text';

/** The fields that a calendar's owner edits. */
export const calendarContentSchema = z.object({
  name: createRequiredTextSchema(LIMITS.calendarNameLength),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
});

export type CalendarContent = z.infer<typeof calendarContentSchema>;

export const displayNameSchema = createRequiredTextSchema(LIMITS.displayNameLength);

const memberSchema = z.object({
  displayName: displayNameSchema,
  role: z.enum(['owner', 'member']),
  joinedAt: z.iso.datetime(),
});

export type Member = z.infer<typeof memberSchema>;

export const calendarSchema = calendarContentSchema.extend({
  id: z.string().min(1),
  kind: z.enum(['local', 'synced', 'shared']),
  ownerUid: z.string().nullable(),
  memberUids: z.array(z.string()),
  /** Keyed by uid. */
  members: z.record(z.string(), memberSchema),
  createdAt: z.iso.datetime(),
});
