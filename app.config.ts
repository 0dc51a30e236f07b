import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NIGHT = '#0E1028';

/** The store identifier. A publisher sets one of their own. */
const appId = process.env.APP_ID || 'org.example.creaturereference';

/** The site whose share links open in the app, if there is one. */
const linkHost = hostOf('EXPO_PUBLIC_WEB_ORIGIN');

function hostOf(setting: string): string | undefined {
  const address = process.env[setting];
  if (!address) return undefined;
  if (!/^https?:\/\/[^/?#\s]+\/?$/.test(address)) {
    throw new Error(`${setting} must be an origin such as https://creatures.example, not "${address}".`);
  }
  return address.startsWith('https:') ? new URL(address).hostname : undefined;
}

/** Expo's template and the libraries ask for these. The app uses none of them. */
const UNWANTED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Creature Reference',
  slug: 'creature-reference',
  scheme: 'creature-reference',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#191C3D',
    },
    blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost }],
          },
        ]
      : undefined,
  },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    // React shows a split route no sooner than 300 ms after it was asked for, even from the cache.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: NIGHT }],
    './plugins/with-no-cloud-backup',
  ],
};

export default config;
