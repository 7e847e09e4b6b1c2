import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Alert } from 'react-native';

import type { AccountServices } from '@/services/account';

import { LOOPBACK_HOST } from '../emulators';
import { createReplayedPush } from '../fakes/replayed-push';
import { TEST_PROVIDERS } from '../fakes/test-logins';

/** Without the setting, the emulators are expected on the computer that serves the bundle. */
const host =
  process.env.EXPO_PUBLIC_EMULATOR_HOST ||
  Constants.expoConfig?.hostUri?.split(':')[0] ||
  LOOPBACK_HOST;

export function createPhoneAccountServices(deviceServices: AccountServices): AccountServices {
  return {
    ...deviceServices,
    loadBackend: async () => (await import('./backend')).getPhoneBackend(host),
    providers: TEST_PROVIDERS,
    push: createReplayedPush({
      host,
      createToken: randomUUID,
      showPush: ({ title, body }, onPress) =>
        Alert.alert(title, body, [{ text: 'Dismiss' }, { text: 'Open', onPress }]),
    }),
  };
}
