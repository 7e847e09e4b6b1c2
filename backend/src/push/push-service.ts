import type { PushPayload } from '@nofri/contracts/push';

import type { PushSender } from '../services';
import { deletePushTokens, listPushTokens } from './tokens';

/** The server's half of `PushService`. The app has `register` and `onReceive`. */
export interface PushService {
  send(uids: string[], payload: PushPayload): Promise<void>;
}

export function createPushService(sender: PushSender): PushService {
  return {
    async send(uids, payload) {
      const devices = (await Promise.all(uids.map(listPushTokens))).flat();
      await deletePushTokens(await sender.sendToDevices(devices, payload));
    },
  };
}
