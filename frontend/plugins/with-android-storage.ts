import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
} from 'expo/config-plugins';

/** The default of 6 MB is less than 10,000 events need. */
const DATABASE_SIZE_MB = 256;

/**
 * One `include` rule excludes everything else, AsyncStorage and its practices too. The `file` domain
 * is the document directory of expo-file-system.
 */
const SNAPSHOT_ONLY = { include: { $: { domain: 'file', path: 'snapshot/' } } };

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': SNAPSHOT_ONLY },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': SNAPSHOT_ONLY, 'device-transfer': SNAPSHOT_ONLY },
  },
};

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RULES_BY_RESOURCE_NAME))
        await XML.writeXMLAsync({ path: join(outputDirectory, `${name}.xml`), xml });
      return mod;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupRuleFiles, withBackupAttributes]);

export default withAndroidStorage;
