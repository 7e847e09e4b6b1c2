import { advanceTime } from '@nofri/dev/testing/render-app';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

// jest-expo mocks Expo's native modules. Those of the widget libraries and of Google sign-in stay
// absent, as in Expo Go.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

// jest-expo lacks these notification modules, or gives them results of the wrong type.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: jest.fn() },
});
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
require('./index');

test('the production entry opens Month on the real adapters', async () => {
  jest.setSystemTime(Date.parse('2026-06-15T12:00:00Z'));
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const App = getComponent();
  await renderAsync(<App />);
  await advanceTime();
  await advanceTime(1500);
  expect(screen.getAllByRole('button', { name: /8 Paone 1742/ })).not.toEqual([]);
  expect(screen.queryByText(/couldn’t/)).toBeNull();
});

test('the production entry registers the Android widget task', () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith('RNWidgetBackgroundTask', expect.any(Function));
});
