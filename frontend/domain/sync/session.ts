import { z } from 'zod';

const accountSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  /** Null until the user chooses one. Uploading, sharing and joining need it. */
  displayName: z.string().nullable(),
  /** The name that Apple or Google supplied, to prefill the display name. */
  suggestedName: z.string().nullable(),
  isLinkedToApple: z.boolean(),
  mutedCalendarIds: z.array(z.string()),
});

export type Account = z.infer<typeof accountSchema>;

export const SESSION_RECORD_ID = 'session';

/** Stored while a user is signed in, so that launch knows the account without the Firebase SDK. */
export const sessionSchema = z.object({
  id: z.literal(SESSION_RECORD_ID),
  /** New for each sign-in, so that a response to an earlier session can be discarded. */
  signInId: z.string(),
  account: accountSchema,
  /** By calendar id: the `syncedAt` at which the next pull starts, in epoch milliseconds. */
  cursors: z.partialRecord(z.string(), z.number()),
  /** Server time minus device time, in milliseconds; 0 for an accurate device clock. */
  clockOffset: z.int(),
  /** Device time, in epoch milliseconds. */
  lastSyncAt: z.number().nullable(),
  /** By calendar id: the local calendar that an attempt to delete the account copied it to. */
  localCopyIds: z.record(z.string(), z.string()).optional(),
  /** True while a request to delete the account has had no answer, and so may have succeeded. */
  isDeletionUnconfirmed: z.boolean().optional(),
});

export type Session = z.infer<typeof sessionSchema>;

export function createSession(account: Account, signInId: string): Session {
  return {
    id: SESSION_RECORD_ID,
    signInId,
    account,
    cursors: {},
    clockOffset: 0,
    lastSyncAt: null,
  };
}
