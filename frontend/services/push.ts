import type { PushData, PushToken } from '@nofri/contracts/push';

import type { Unsubscribe } from './system';

export interface PushMessage {
  data: PushData;
  /** False for a message that arrives while the app is open. */
  wasTapped: boolean;
}

/** The app's side of push. Only the Cloud Functions send. */
export interface PushService {
  /** Never shows the permission prompt. `unavailable`: this build cannot receive a push. */
  register(): Promise<PushToken | 'denied' | 'unavailable'>;
  /** Invalidates this device's token. It needs no account. */
  unregister(): Promise<void>;
  /** Also delivers the tap that launched the app. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}
