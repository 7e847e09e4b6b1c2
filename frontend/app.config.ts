import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#12484F';

const config: ExpoConfig = {
  name: 'Nofri',
  slug: 'nofri',
  description: 'Coptic Church Calendar',
  version: '1.0.0',
  scheme: 'nofri',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../frontend/assets/icon.png',
  ios: { bundleIdentifier: 'app.nofri.calendar' },
  android: {
    package: 'app.nofri.calendar',
    adaptiveIcon: {
      foregroundImage: '../frontend/assets/adaptive-icon.png',
      monochromeImage: '../frontend/assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: '../frontend/assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
