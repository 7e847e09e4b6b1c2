import { cpSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const SOURCE_FILE_NAME = 'LauncherImageProvider.java';

const PROVIDERS = [
  {
    $: {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'tools:node': 'remove',
    },
  },
  {
    $: {
      'android:name': 'app.nofri.widgets.LauncherImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

const HOME_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const outputDirectory = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java/app/nofri/widgets',
      );
      cpSync(join(__dirname, SOURCE_FILE_NAME), join(outputDirectory, SOURCE_FILE_NAME));
      return mod;
    },
  ]);

const withProviderDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application: AndroidConfig.Manifest.ManifestApplication & { provider?: object[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    if (JSON.stringify(application).includes('LauncherImageProvider')) return mod;

    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    application.provider = [...(application.provider ?? []), ...PROVIDERS];
    // From Android 11, an app cannot find the launcher without this query.
    mod.modResults.manifest.queries.push({ intent: [HOME_INTENT] });
    return mod;
  });

/** react-native-android-widget lets every installed app read its images. This replaces its provider. */
const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withPlugins(config, [withProviderSource, withProviderDeclaration]);

export default withPrivateWidgetImages;
