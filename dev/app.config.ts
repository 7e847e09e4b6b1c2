import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../frontend/app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: productionConfig.icon },
};

export default config;
