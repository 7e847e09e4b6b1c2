import { describe, expect, test } from '@jest/globals';
import { type InfoPlist, IOSConfig } from 'expo/config-plugins';

import { APP_GROUP } from '@/widgets/storage-keys';

import { setUpPrebuild } from './prebuild';

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

describe.each(['frontend', 'dev'] as const)('the iOS project of %s/', (workspace) => {
  const { resolvePath, readText, readPlist } = setUpPrebuild({ workspace, platform: 'ios' });

  function getBuildSetting(targetName: string, settingName: string): string {
    const project = getPbxproj(resolvePath('.'));
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
      configurationListId: target.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    return unquote(String(buildSettings[settingName]));
  }

  const readTargetPlist = (targetName: string, settingName: string): InfoPlist =>
    readPlist(`ios/${getBuildSetting(targetName, settingName)}`);

  test('embeds a WidgetKit extension', () => {
    expect(readText('ios/Nofri.xcodeproj/project.pbxproj')).toContain(
      'NofriWidgets.appex in Embed Foundation Extensions',
    );
    expect(readTargetPlist('NofriWidgets', 'INFOPLIST_FILE')).toEqual({
      NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    });
  });

  test.each([
    ['Nofri', 'app.nofri.calendar'],
    ['NofriWidgets', 'app.nofri.calendar.widgets'],
  ])('%s has the identifier %s', (targetName, expectedId) => {
    expect(getBuildSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(expectedId);
  });

  test('the extension supports the same iOS versions as the app', () => {
    expect(getBuildSetting('NofriWidgets', 'IPHONEOS_DEPLOYMENT_TARGET')).toBe(
      getBuildSetting('Nofri', 'IPHONEOS_DEPLOYMENT_TARGET'),
    );
  });

  test('the app and the extension share the App Group and have no unused entitlement', () => {
    const appGroups = { 'com.apple.security.application-groups': [APP_GROUP] };
    expect(readTargetPlist('NofriWidgets', 'CODE_SIGN_ENTITLEMENTS')).toEqual(appGroups);
    expect(readTargetPlist('Nofri', 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      ...appGroups,
      'aps-environment': 'development',
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  test('opens nofri:// links', () => {
    expect(IOSConfig.Scheme.getSchemesFromPlist(readPlist('ios/Nofri/Info.plist'))).toContain(
      'nofri',
    );
  });

  test('excludes AsyncStorage from backups', () => {
    expect(readPlist('ios/Nofri/Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no protected resource, background mode or file sharing', () => {
    const keys = Object.keys(readPlist('ios/Nofri/Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes|FileSharing/.test(key))).toEqual(
      [],
    );
  });

  test.each(['ios/Nofri', '../frontend/targets/widgets'])(
    'the privacy manifest in %s declares App Group defaults and no tracking',
    (directory) => {
      const manifest = readPlist(`${directory}/PrivacyInfo.xcprivacy`);
      expect(manifest.NSPrivacyTracking).toBe(false);
      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
      });
    },
  );
});
