import { randomUUID } from 'expo-crypto';

import type { AccountServices } from '@/services/account';

import { LOOPBACK_HOST } from '../emulators';
import { createFakeAccountServices } from '../fakes/account';
import { createReplayedPush } from '../fakes/replayed-push';
import { TEST_PROVIDERS } from '../fakes/test-logins';
import { showPushBanner } from './push-banner';

const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;

/** A seed with `account` or `accountScript` selects the scripted stub instead of the emulators. */
export function createPreviewAccountServices(): AccountServices {
  const { account, accountScript } = window.previewOptions?.seed ?? {};
  if (account || accountScript) return createFakeAccountServices(accountScript);
  return {
    loadBackend: async () => (await import('./backend')).getPreviewBackend(EMULATOR_HOST),
    providers: TEST_PROVIDERS,
    push: createReplayedPush({
      host: EMULATOR_HOST,
      createToken: randomUUID,
      showPush: showPushBanner,
    }),
    subscribeToConnectivity(listener) {
      const subscription = new AbortController();
      for (const type of ['online', 'offline']) {
        addEventListener(type, () => listener(type === 'online'), { signal: subscription.signal });
      }
      // The emulators are reachable on a computer that has no network.
      listener(true);
      return () => subscription.abort();
    },
  };
}
