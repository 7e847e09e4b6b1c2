import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
} from 'expo/config-plugins';

/** Without these, Android delays reminders. USE_EXACT_ALARM exists from API level 33. */
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // netinfo, for the details of a Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-application, a dependency of expo-notifications.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications. The app sets no badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The app config's `android.permissions` cannot express `maxSdkVersion`. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    AndroidConfig.Permissions.removePermissions(mod.modResults, names);
    const permissions = (mod.modResults.manifest['uses-permission'] ??= []);
    permissions.push(...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })));
    return mod;
  });

const withAndroidPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExactAlarms,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);

export default withAndroidPermissions;
