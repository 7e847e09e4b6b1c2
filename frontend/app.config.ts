// Lets this file and the config plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAndroidWidgetOptions } from './plugins/android-widget-options';
import { parseBuildSettings } from './plugins/build-settings';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest';
import { APP_GROUP } from './widgets/storage-keys';

const APP_ID = 'app.nofri.calendar';
const BRAND_COLOR = '#12484F';

/** The plugin only registers iOS's callback scheme, which is the reversed client id. */
function listGoogleSignInPlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** `frontendPath` is the path of this directory from the root of the Expo project. */
export function createAppConfig(frontendPath: '.' | '../frontend'): ExpoConfig {
  const settings = parseBuildSettings(process.env);
  const assetDirectory = `${frontendPath}/assets` as const;
  return {
    name: 'Nofri',
    slug: 'nofri',
    description: 'Coptic Church Calendar',
    version: '1.0.0',
    scheme: 'nofri',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(settings.BUILD_NUMBER),
      appleTeamId: settings.APPLE_TEAM_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      // AsyncStorage holds the practices, which must not reach iCloud.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_ID,
      versionCode: settings.BUILD_NUMBER,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 140,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      // The interface is in English, so a phone set to Arabic must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      'expo-apple-authentication',
      ...listGoogleSignInPlugins(settings.GOOGLE_IOS_CLIENT_ID),
      ['@bacons/apple-targets', { root: `${frontendPath}/targets` }],
      ['react-native-android-widget', createAndroidWidgetOptions(assetDirectory)],
      `${frontendPath}/plugins/with-android-links.ts`,
      `${frontendPath}/plugins/with-android-permissions.ts`,
      `${frontendPath}/plugins/with-android-storage.ts`,
      `${frontendPath}/plugins/with-deferred-messaging.ts`,
      `${frontendPath}/plugins/with-private-widget-images.ts`,
    ],
    experiments: { reactCompiler: true },
    extra: {
      firebase: settings.FIREBASE_API_KEY && {
        apiKey: settings.FIREBASE_API_KEY,
        projectId: settings.FIREBASE_PROJECT_ID,
        appId: settings.FIREBASE_APP_ID,
      },
      google: settings.GOOGLE_WEB_CLIENT_ID && {
        webClientId: settings.GOOGLE_WEB_CLIENT_ID,
        iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
      },
    },
  };
}

export default createAppConfig('.');
