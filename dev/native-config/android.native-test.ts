import { readdirSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { WIDGET_KINDS } from '@/domain/widgets/widget-kinds';
import { widgets } from '@/locales/en/widgets';
import { FONTS } from '@/styles/tokens';

import { setUpPrebuild } from './prebuild';

const MAIN_DIRECTORY = 'android/app/src/main';
const ACTIVITY_PATH = `${MAIN_DIRECTORY}/java/app/nofri/calendar/MainActivity.kt`;

describe.each(['frontend', 'dev'] as const)('the Android project of %s/', (workspace) => {
  const { resolvePath, readText } = setUpPrebuild({ workspace, platform: 'android' });
  const resolveMainPath = (path: string): string => resolvePath(`${MAIN_DIRECTORY}/${path}`);
  const readXmlResource = (name: string): Promise<XML.XMLObject> =>
    XML.readXMLAsync({ path: resolveMainPath(`res/xml/${name}.xml`) });
  const readManifest = (): Promise<AndroidConfig.Manifest.AndroidManifest> =>
    AndroidConfig.Manifest.readAndroidManifestAsync(resolveMainPath('AndroidManifest.xml'));
  const readApplication = async (): Promise<AndroidConfig.Manifest.ManifestApplication> =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

  test('has a labelled receiver for each widget', async () => {
    const { receiver = [] } = await readApplication();
    expect(receiver.map(({ $ }) => $)).toEqual(
      WIDGET_KINDS.map((kind) => ({
        'android:name': `.widget.${kind}`,
        'android:label': widgets.kinds[kind].name,
        'android:exported': 'false',
      })),
    );
  });

  test.each(WIDGET_KINDS)('%s is resizable and updates every 30 minutes', async (kind) => {
    expect(await readXmlResource(`widgetprovider_${kind.toLowerCase()}`)).toMatchObject({
      'appwidget-provider': {
        $: { 'android:resizeMode': 'horizontal|vertical', 'android:updatePeriodMillis': '1800000' },
      },
    });
  });

  test.each(WIDGET_KINDS)('%s has a description and a preview for the picker', (kind) => {
    expect(readText(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toContain(
      widgets.kinds[kind].description,
    );
    expect(readdirSync(resolveMainPath('res/drawable'))).toContain(
      `${kind.toLowerCase()}_preview.png`,
    );
  });

  test('bundles the fonts of the widgets', () => {
    expect(readdirSync(resolveMainPath('assets/fonts'))).toEqual(
      [FONTS.medium, FONTS.semibold, FONTS.serifSemibold].map((name) => `${name}.ttf`),
    );
  });

  test('opens nofri:// links', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toContain('nofri');
  });

  test('clears the link of a recreated activity before React Native starts', () => {
    expect(readText(ACTIVITY_PATH)).toMatch(
      /fun onCreate\(savedInstanceState[^}]*intent\.data = null[^}]*super\.onCreate/,
    );
  });

  test('retains a link that arrives while React Native starts', () => {
    expect(readText(ACTIVITY_PATH).match(/fun onNewIntent[^}]*/g)).toEqual([
      expect.stringContaining('setIntent(intent)'),
    ]);
  });

  test('has the notification icon', () => {
    expect(readdirSync(resolveMainPath('res/drawable-xxhdpi'))).toContain('notification_icon.png');
  });

  test('requests only the network, vibration and exact alarms', async () => {
    const { manifest } = await readManifest();
    const requestedPermissions = (manifest['uses-permission'] ?? [])
      .map(({ $ }) => $)
      .filter((attributes) => attributes['tools:node'] !== 'remove');
    expect(requestedPermissions).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
      { 'android:name': 'android.permission.USE_EXACT_ALARM' },
      { 'android:name': 'android.permission.VIBRATE' },
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE'])(
    'removes %s, which a library declares',
    async (name) => {
      const { manifest } = await readManifest();
      const permission = manifest['uses-permission']?.find(({ $ }) =>
        $['android:name'].endsWith(name),
      );
      expect(permission?.$['tools:node']).toBe('remove');
    },
  );

  test.each(['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])(
    'turns %s off',
    async (name) => {
      expect(
        AndroidConfig.Manifest.getMainApplicationMetaDataValue(await readManifest(), name),
      ).toBe('false');
    },
  );

  test('replaces the widget image provider that every app can read', async () => {
    expect(await readApplication()).toMatchObject({
      provider: [
        {
          $: {
            'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
            'tools:node': 'remove',
          },
        },
        { $: { 'android:name': 'app.nofri.widgets.LauncherImageProvider' } },
      ],
    });
    expect(
      readText(`${MAIN_DIRECTORY}/java/app/nofri/widgets/LauncherImageProvider.java`),
    ).toContain('package app.nofri.widgets;');
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('backs up and transfers only the snapshot directory', async () => {
    const snapshotOnly = { include: [{ $: { domain: 'file', path: 'snapshot/' } }] };
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(await readXmlResource('backup_rules')).toEqual({ 'full-backup-content': snapshotOnly });
    expect(await readXmlResource('data_extraction_rules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [snapshotOnly],
        'device-transfer': [snapshotOnly],
      },
    });
  });
});
