import { PUSH_CHANNEL_ID, type PushPayload, type PushToken } from '@nofri/contracts/push';
import { Notification, Provider } from '@parse/node-apn';
import { getMessaging } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';

import type { PushSender } from '../services';
import type { AppleCredentials } from './apple-credentials';

type ApnsSettings = AppleCredentials & { isProduction: boolean };

interface DeliveryFailure {
  token: string;
  reason: string;
}

type Transport = (tokens: string[], payload: PushPayload) => Promise<DeliveryFailure[]>;

const INVALID_TOKEN_REASONS = new Set([
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
  'messaging/invalid-argument',
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
]);

/** Sends a data message with the keys that expo-notifications reads on Android. */
const sendThroughFcm: Transport = async (tokens, { title, body, data }) => {
  const { responses } = await getMessaging().sendEachForMulticast({
    tokens,
    data: { title, message: body, channelId: PUSH_CHANNEL_ID, body: JSON.stringify(data) },
    android: { priority: 'high' },
  });
  return responses.flatMap(({ error }, index) =>
    error ? [{ token: tokens[index], reason: error.code }] : [],
  );
};

function createApnsTransport(getSettings: () => ApnsSettings): Transport {
  // Reused, because APNs throttles a provider that opens a connection for each notification.
  let provider: Provider | undefined;
  return async (tokens, { title, body, data }) => {
    const { privateKey, keyId, teamId, bundleId, isProduction } = getSettings();
    provider ??= new Provider({
      token: { key: privateKey, keyId, teamId },
      production: isProduction,
    });
    // expo-notifications reads a notification's data from the payload's `body` key.
    const notification = new Notification({ payload: { body: data } });
    notification.topic = bundleId;
    notification.pushType = 'alert';
    notification.alert = { title, body };
    notification.sound = 'default';
    notification.threadId = data.calendarId;
    const { failed } = await provider.send(notification, tokens);
    return failed.map(({ device, response, error }) => ({
      token: device,
      reason: response?.reason ?? String(error),
    }));
  };
}

export function createDevicePushSender(getApnsSettings: () => ApnsSettings): PushSender {
  const transports = { android: sendThroughFcm, ios: createApnsTransport(getApnsSettings) };

  /** Never rejects, so that an outage of one transport does not affect the other. */
  async function sendToPlatform(
    platform: PushToken['platform'],
    devices: PushToken[],
    payload: PushPayload,
  ): Promise<DeliveryFailure[]> {
    const tokens = devices
      .filter((device) => device.platform === platform)
      .map(({ token }) => token);
    if (tokens.length === 0) return [];
    try {
      return await transports[platform](tokens, payload);
    } catch (error) {
      return tokens.map((token) => ({ token, reason: String(error) }));
    }
  }

  return {
    async sendToDevices(devices, payload) {
      const results = await Promise.all([
        sendToPlatform('android', devices, payload),
        sendToPlatform('ios', devices, payload),
      ]);
      const invalidTokens: string[] = [];
      for (const { token, reason } of results.flat()) {
        if (INVALID_TOKEN_REASONS.has(reason)) invalidTokens.push(token);
        else logger.error('Push delivery failed', { reason });
      }
      return invalidTokens;
    },
  };
}
