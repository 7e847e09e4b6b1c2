import { z } from 'zod';

/** The Android channel of every push. The app creates it before it registers a token. */
export const PUSH_CHANNEL_ID = 'shared-events';

/** What the app reads from `notification.request.content.data`. */
export const pushDataSchema = z.object({
  type: z.literal('eventAdded'),
  calendarId: z.string(),
  eventId: z.string(),
});

export type PushData = z.infer<typeof pushDataSchema>;

export interface PushPayload {
  /** The calendar's name. */
  title: string;
  /** For example `Mina added “Choir practice”`. */
  body: string;
  data: PushData;
}

/** An APNs token on iOS and an FCM token on Android, from `getDevicePushTokenAsync`. */
export const pushTokenSchema = z.object({
  token: z.string().regex(/^[\w:.-]{1,4096}$/),
  platform: z.enum(['ios', 'android']),
});

export type PushToken = z.infer<typeof pushTokenSchema>;
