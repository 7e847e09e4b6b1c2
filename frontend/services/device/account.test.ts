import { createHash } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';
import { signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceAccountServices } from './account';

jest.mock('firebase/app', () => {
  throw new Error('firebase/app was evaluated at launch.');
});
jest.mock('firebase/auth', () => {
  throw new Error('firebase/auth was evaluated at launch.');
});
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: require('node:crypto').hash,
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn().mockResolvedValue({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

function createServices(extra = {}, platform = 'ios') {
  jest.clearAllMocks();
  Constants.expoConfig.extra = extra;
  Object.assign(Platform, { OS: platform });
  return createDeviceAccountServices();
}

test('a build has a backend only with a Firebase configuration, and does not evaluate the SDK', () => {
  expect(createServices({ firebase: {} }).loadBackend).toBeNull();
  expect(createServices({ firebase: { apiKey: 'key' } }).loadBackend).toEqual(expect.any(Function));
});

test('netinfo’s reachability probe is off', () => {
  createServices();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['ios', { webClientId: 'web', iosClientId: 'ios' }, ['apple', 'google']],
  ['ios', { webClientId: 'web' }, ['apple']],
  ['android', { webClientId: 'web' }, ['google']],
  ['android', undefined, []],
])('%s with the Google client ids %j offers %j', (platform, google, expected) => {
  const { providers } = createServices({ google }, platform);
  expect(Object.keys(providers).filter((name) => providers[name])).toEqual(expected);
});

test('Apple receives the hash of the nonce that Firebase receives', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: null,
  });
  const { rawNonce } = await createServices().providers.apple();
  expect(signInAsync.mock.calls[0][0].nonce).toBe(
    createHash('sha256').update(rawNonce).digest('hex'),
  );
});

test('cancelling Apple’s sheet is not an error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await createServices().providers.apple()).toBeNull();
});

test.each([
  [false, 'denied'],
  [true, { token: 'apns-token', platform: 'ios' }],
])('push registration with granted: %s gives %j', async (granted, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  expect(await createServices().push.register()).toEqual(expected);
});

test.each([
  ['a push', 1, { type: 'eventAdded', calendarId: 'family', eventId: 'hymns' }],
  ['a reminder', 0, { link: 'nofri://practices', practiceIds: [] }],
])('a launch by a tap on %s is delivered and cleared %i times', (_name, count, data) => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();
  createServices().push.onReceive(listener);
  expect(listener.mock.calls).toEqual(Array(count).fill([{ data, wasTapped: true }]));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(count);
});
