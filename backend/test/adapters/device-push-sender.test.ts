import { Provider } from '@parse/node-apn';
import { getMessaging } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';

import { createDevicePushSender } from '../../src/adapters/device-push-sender';

jest.mock('@parse/node-apn', () => ({
  ...jest.requireActual('@parse/node-apn'),
  Provider: jest.fn(),
}));
jest.mock('firebase-admin/messaging', () => ({ getMessaging: jest.fn() }));
jest.mock('firebase-functions/logger');

const data = { type: 'eventAdded', calendarId: 'family', eventId: 'choir' };
const payload = { title: 'Family', body: 'Mina added “Choir”', data };
const devices = [
  { token: 'android-1', platform: 'android' },
  { token: 'ios-1', platform: 'ios' },
  { token: 'android-2', platform: 'android' },
  { token: 'ios-2', platform: 'ios' },
];

const sendEachForMulticast = jest.fn();
const sendThroughApns = jest.fn();
let sender;

beforeEach(() => {
  jest.resetAllMocks();
  getMessaging.mockReturnValue({ sendEachForMulticast });
  Provider.mockImplementation(() => ({ send: sendThroughApns }));
  sendEachForMulticast.mockResolvedValue({ responses: [{ success: true }, { success: true }] });
  sendThroughApns.mockResolvedValue({ failed: [] });
  sender = createDevicePushSender(() => ({
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: 'PEM',
    bundleId: 'app.nofri',
    isProduction: true,
  }));
});

test('sends Android tokens an FCM data message with the keys of expo-notifications', async () => {
  await sender.sendToDevices(devices, payload);

  expect(sendEachForMulticast).toHaveBeenCalledWith({
    tokens: ['android-1', 'android-2'],
    data: {
      title: 'Family',
      message: 'Mina added “Choir”',
      channelId: 'shared-events',
      body: JSON.stringify(data),
    },
    android: { priority: 'high' },
  });
});

test('sends iOS tokens an APNs alert with the data under `body`', async () => {
  await sender.sendToDevices(devices, payload);

  const [notification, tokens] = sendThroughApns.mock.calls[0];
  expect(tokens).toEqual(['ios-1', 'ios-2']);
  expect(notification.headers()).toMatchObject({
    'apns-topic': 'app.nofri',
    'apns-push-type': 'alert',
  });
  expect(JSON.parse(notification.compile())).toEqual({
    aps: {
      alert: { title: 'Family', body: 'Mina added “Choir”' },
      sound: 'default',
      'thread-id': 'family',
    },
    body: data,
  });
});

test('reuses one APNs provider', async () => {
  await sender.sendToDevices(devices, payload);
  await sender.sendToDevices(devices, payload);

  expect(Provider.mock.calls).toEqual([
    [{ token: { key: 'PEM', keyId: 'KEY', teamId: 'TEAM' }, production: true }],
  ]);
});

test('calls no transport without tokens', async () => {
  expect(await sender.sendToDevices([], payload)).toEqual([]);
  expect(sendEachForMulticast).not.toHaveBeenCalled();
  expect(Provider).not.toHaveBeenCalled();
});

test('returns the unregistered tokens and logs the transient failures', async () => {
  sendEachForMulticast.mockResolvedValue({
    responses: [
      { success: false, error: { code: 'messaging/server-unavailable' } },
      { success: false, error: { code: 'messaging/registration-token-not-registered' } },
    ],
  });
  sendThroughApns.mockResolvedValue({
    failed: [
      { device: 'ios-1', status: 410, response: { reason: 'Unregistered' } },
      { device: 'ios-2', error: new Error('apn write timeout') },
    ],
  });

  expect(await sender.sendToDevices(devices, payload)).toEqual(['android-2', 'ios-1']);
  expect(logger.error.mock.calls.map(([, { reason }]) => reason)).toEqual([
    'messaging/server-unavailable',
    'Error: apn write timeout',
  ]);
});

test('an FCM outage neither stops APNs nor invalidates a token', async () => {
  sendEachForMulticast.mockRejectedValue(new Error('Unavailable'));

  expect(await sender.sendToDevices(devices, payload)).toEqual([]);
  expect(sendThroughApns).toHaveBeenCalledTimes(1);
  expect(logger.error).toHaveBeenCalled();
});
