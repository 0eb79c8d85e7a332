// Expo transpiles this file alone, so importing another TypeScript file needs a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['web'],
  plugins: [['expo-router', { sitemap: false }]],
  icon: '../assets/images/icon.png',
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};

export default config;
