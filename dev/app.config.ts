import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../frontend/app.config';

const appConfig = createAppConfig('../frontend');

const config: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: appConfig.icon },
};

export default config;
