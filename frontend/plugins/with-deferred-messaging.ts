import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Stops Firebase Cloud Messaging from contacting Google until a signed-in user requests a token. */
const withDeferredMessaging: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of DISABLED_FLAGS)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });

export default withDeferredMessaging;
