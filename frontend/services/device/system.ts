import { getCalendars } from 'expo-localization';
import { Appearance, AppState, Linking, PixelRatio, Share } from 'react-native';

import type { Clock, SystemService } from '../system';

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  // Hermes caches the zone of `Intl` for the life of the process; expo-localization asks the system.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function createDeviceSystem(): SystemService {
  return {
    getPreferences() {
      const { uses24hourClock, firstWeekday } = getCalendars()[0];
      return {
        uses24HourClock: uses24hourClock ?? false,
        // expo-localization numbers Sunday as 1.
        firstWeekday: (firstWeekday ?? 1) - 1,
        fontScale: PixelRatio.getFontScale(),
      };
    },
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    async shareText(message) {
      await Share.share({ message });
    },
    openSettings: () => Linking.openSettings(),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    subscribeToLinks(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
