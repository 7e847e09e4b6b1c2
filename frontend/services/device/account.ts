import NetInfo from '@react-native-community/netinfo';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AccountServices } from '../account';
import type { Backend } from '../backend';
import { devicePush } from './push';
import { requestAppleCredential, requestGoogleCredential } from './sign-in-providers';

export function createDeviceAccountServices(): AccountServices {
  const { firebase, google } = Constants.expoConfig?.extra ?? {};
  const isIos = Platform.OS === 'ios';
  const supportsGoogle =
    google?.webClientId && (!isIos || google.iosClientId) && !isRunningInExpoGo();
  let backend: Backend | undefined;

  async function loadBackend(): Promise<Backend> {
    const { createFirebaseBackend } = await import('../firebase/backend');
    const { initializePhoneAuth } = await import('../firebase/phone-auth');
    backend ??= createFirebaseBackend(initializePhoneAuth(firebase));
    return backend;
  }

  // By default, netinfo polls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    loadBackend: firebase?.apiKey ? loadBackend : null,
    providers: {
      apple: isIos ? requestAppleCredential : undefined,
      google: supportsGoogle ? () => requestGoogleCredential(google) : undefined,
    },
    push: devicePush,
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
