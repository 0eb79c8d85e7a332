// Expo transpiles this file alone, so importing another TypeScript file needs a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import * as path from 'node:path';

import productionConfig from '../app.config';

const ICON_PATH = path.join(__dirname, '../assets/images/icon.png');

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['web'],
  plugins: [['expo-router', { sitemap: false }]],
  icon: ICON_PATH,
  web: { output: 'single', favicon: ICON_PATH },
};

export default config;
