import { PUSH_CHANNEL_ID } from '@nofri/contracts/push';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

// Only the native modules are mocked, so the library's own validation and mapping run.
function mockNativeModule(...methodNames) {
  const listeners = new Map();
  const nativeModule = {
    // LegacyEventEmitter uses a module that has this property as the emitter itself.
    __expo_module_name__: 'Mock',
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emit: (eventName, event) => listeners.get(eventName)?.(event),
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
  };
  return { __esModule: true, default: nativeModule };
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => mockNativeModule());
jest.mock('expo-notifications/build/NotificationScheduler', () =>
  mockNativeModule(
    'scheduleNotificationAsync',
    'cancelScheduledNotificationAsync',
    'getAllScheduledNotificationsAsync',
  ),
);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockNativeModule('getPermissionsAsync', 'requestPermissionsAsync'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockNativeModule('setNotificationChannelAsync'),
);
jest.mock('expo-notifications/build/NotificationCategoriesModule', () =>
  mockNativeModule('setNotificationCategoryAsync'),
);
jest.mock('expo-notifications/build/NotificationPresenterModule', () =>
  mockNativeModule('dismissNotificationAsync'),
);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  mockNativeModule('handleNotificationAsync'),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockNativeModule('getLastNotificationResponse', 'clearLastNotificationResponse'),
);

const [scheduler, permissions, channels, categories, presenter, handler, emitter] = [
  'NotificationScheduler',
  'NotificationPermissionsModule',
  'NotificationChannelManager',
  'NotificationCategoriesModule',
  'NotificationPresenterModule',
  'NotificationsHandlerModule',
  'NotificationsEmitterModule',
].map((name) => jest.requireMock(`expo-notifications/build/${name}`).default);

const isIos = Platform.OS === 'ios';
const DELIVERED_AT = Date.parse('2027-02-02T03:00:00Z');
const PRACTICE_DATA = { link: 'nofri://practices', practiceIds: ['compline'] };
const PUSH_DATA = { type: 'eventAdded', calendarId: 'family', eventId: 'choir' };
const reminder = {
  ...PRACTICE_DATA,
  id: 'practice/22:05/daily',
  kind: 'practice',
  title: 'Twelfth Hour',
  body: 'It’s time to pray.',
  trigger: { type: 'daily', time: '22:05' },
};

/** As NotificationRecords.swift and NotificationSerializer.java serialise a response. */
function buildNativeResponse(
  data,
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
) {
  const content = isIos ? { data } : { dataString: JSON.stringify(data) };
  const date = isIos ? DELIVERED_AT / 1000 : DELIVERED_AT;
  return {
    actionIdentifier,
    notification: { date, request: { identifier: reminder.id, content } },
  };
}

async function subscribeToResponses() {
  const listener = jest.fn();
  createDeviceNotifications().subscribeToResponses(listener);
  await Promise.resolve();
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test('the pending limit is 60 on iOS and 200 on Android', () => {
  expect(createDeviceNotifications().pendingLimit).toBe(isIos ? 60 : 200);
});

test.each([
  [
    { type: 'date', instant: DELIVERED_AT },
    { type: 'date', timestamp: DELIVERED_AT },
  ],
  [
    { type: 'daily', time: '22:05' },
    { type: 'daily', hour: 22, minute: 5 },
  ],
  [
    { type: 'weekly', time: '00:00', weekday: 0 },
    { type: 'weekly', hour: 0, minute: 0, weekday: 1 },
  ],
])('the trigger %j reaches the native scheduler', async (trigger, expected) => {
  await createDeviceNotifications().scheduleNotification({ ...reminder, trigger });
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    reminder.id,
    {
      title: reminder.title,
      body: reminder.body,
      sound: true,
      data: PRACTICE_DATA,
      categoryIdentifier: 'practice',
    },
    { ...expected, channelId: 'practice' },
  );
});

test('only a practice reminder has the Done action, which opens the app', async () => {
  await createDeviceNotifications().scheduleNotification({ ...reminder, kind: 'event' });
  expect(scheduler.scheduleNotificationAsync.mock.calls[0][1]).not.toHaveProperty(
    'categoryIdentifier',
  );
  expect(categories.setNotificationCategoryAsync.mock.calls[0].slice(0, 2)).toEqual([
    'practice',
    [{ identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } }],
  ]);
});

test('a listed request can be cancelled', async () => {
  const notifications = createDeviceNotifications();
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    buildNativeResponse(PRACTICE_DATA).notification.request,
  ]);
  const [pendingId] = await notifications.listPendingIds();
  await notifications.cancelNotification(pendingId);
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

test('Android has every channel before its prompt, and iOS has none', async () => {
  let channelIds;
  permissions.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = channels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted', canAskAgain: true };
  });
  await createDeviceNotifications().requestPermission();
  expect(channelIds).toEqual(isIos ? [] : ['event', 'practice', 'digest', PUSH_CHANNEL_ID]);
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });
  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});

test('the Done action that launched the app is delivered with its date in milliseconds', async () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce(
    buildNativeResponse(PRACTICE_DATA, 'done'),
  );
  const listener = await subscribeToResponses();
  expect(listener.mock.calls).toEqual([
    [{ ...PRACTICE_DATA, action: 'done', deliveredAt: DELIVERED_AT }],
  ]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

test('a tap while the app runs is delivered as open', async () => {
  const listener = await subscribeToResponses();
  emitter.emit('onDidReceiveNotificationResponse', buildNativeResponse(PRACTICE_DATA));
  expect(listener.mock.calls).toMatchObject([[{ action: 'open', link: 'nofri://practices' }]]);
});

test('a tapped push is left for the push service', async () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce(buildNativeResponse(PUSH_DATA));
  const listener = await subscribeToResponses();
  expect(listener).not.toHaveBeenCalled();
  expect(emitter.clearLastNotificationResponse).not.toHaveBeenCalled();
});

test('a push that arrives in the foreground is shown', async () => {
  createDeviceNotifications();
  const { notification } = buildNativeResponse(PUSH_DATA);
  await handler.emit('onHandleNotification', { id: 'push', notification });
  expect(handler.handleNotificationAsync.mock.calls).toMatchObject([
    ['push', { shouldShowBanner: true, shouldShowList: true }],
  ]);
});
