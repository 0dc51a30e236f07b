import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NIGHT = '#0E1028';

/** The store identifier. A publisher sets one of their own. */
const appId = process.env.APP_ID ?? 'org.example.creaturereference';

const config: ExpoConfig = {
  name: 'Creature Reference',
  slug: 'creature-reference',
  scheme: 'creature-reference',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: { package: appId },
  web: { output: 'single' },
  plugins: ['expo-router', ['expo-splash-screen', { backgroundColor: NIGHT }]],
};

export default config;
