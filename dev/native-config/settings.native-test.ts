import { describe, expect, test } from '@jest/globals';

import { parseBuildSettings } from '@/plugins/build-settings';

import { setUpPrebuild } from './prebuild';

const ENV_FILE = `
BUILD_NUMBER=42
APPLE_TEAM_ID=ABCDE12345
FIREBASE_API_KEY=test-key
FIREBASE_PROJECT_ID=demo-nofri
FIREBASE_APP_ID=test-app
GOOGLE_WEB_CLIENT_ID=1-web.apps.googleusercontent.com
GOOGLE_IOS_CLIENT_ID=1-ios.apps.googleusercontent.com
GOOGLE_SERVICES_FILE=./google-services.json
`;

describe('a build with every setting in .env.local', () => {
  const { readText, readPublicConfig } = setUpPrebuild({
    workspace: 'frontend',
    platform: 'all',
    files: { '.env.local': ENV_FILE, 'google-services.json': '{}' },
  });

  test('passes the Firebase and Google ids to the app', () => {
    expect(readPublicConfig().extra).toMatchObject({
      firebase: { apiKey: 'test-key', projectId: 'demo-nofri', appId: 'test-app' },
      google: {
        webClientId: '1-web.apps.googleusercontent.com',
        iosClientId: '1-ios.apps.googleusercontent.com',
      },
    });
  });

  test.each([
    ['ios/Nofri/Info.plist', '<string>com.googleusercontent.apps.1-ios</string>'],
    ['ios/Nofri/Info.plist', '<string>42</string>'],
    ['ios/Nofri.xcodeproj/project.pbxproj', 'CURRENT_PROJECT_VERSION = 42'],
    ['ios/Nofri.xcodeproj/project.pbxproj', 'DEVELOPMENT_TEAM = ABCDE12345'],
    ['android/app/build.gradle', 'versionCode 42'],
    ['android/app/build.gradle', 'com.google.gms.google-services'],
  ])('%s contains %s', (path, expectedText) => {
    expect(readText(path)).toContain(expectedText);
  });
});

describe('parseBuildSettings', () => {
  test('treats an empty variable as unset', () => {
    expect(parseBuildSettings({ FIREBASE_API_KEY: ' ', BUILD_NUMBER: '' })).toEqual({
      BUILD_NUMBER: 1,
    });
  });

  test.each([
    [{ FIREBASE_API_KEY: 'test-key' }, 'FIREBASE_PROJECT_ID and FIREBASE_APP_ID'],
    [{ BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER'],
    [{ GOOGLE_IOS_CLIENT_ID: 'com.googleusercontent.apps.1-ios' }, 'GOOGLE_IOS_CLIENT_ID'],
  ])('rejects %j, naming %s', (environment, expectedNames) => {
    expect(() => parseBuildSettings(environment)).toThrow(expectedNames);
  });
});
