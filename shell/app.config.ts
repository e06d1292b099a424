import type { ExpoConfig } from 'expo/config';
import { blockedPermissions, infoPlist, locales, permissionPlugins } from './plugins/permissions.ts';
import { buildNumberOf } from './plugins/releaseSettings.ts';

const id = 'app.condominiumconcierge';
const version = '1.2.0';
const buildNumber = buildNumberOf(version);

/** Built into the app, so that a start waits for no font. */
const fonts = ['400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

export default {
  name: 'Concierge',
  slug: 'condominium-concierge',
  scheme: 'concierge',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    buildNumber: String(buildNumber),
    // The app encrypts only through the system's TLS and keychain, which export rules exempt.
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...infoPlist, CFBundleLocalizations: ['pt-BR', 'en'] },
  },
  android: {
    package: id,
    versionCode: buildNumber,
    // Saved lists hold visitors' documents, which should not travel to a cloud backup.
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#7A3DB8',
    },
  },
  locales,
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    // All code loads at the start, so that a screen not yet visited, such as Panic, still opens offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#7A3DB8' }],
    ['expo-font', { fonts }],
    'expo-background-task',
    ...permissionPlugins,
    './plugins/withPinning.ts',
    './plugins/withPrivacyPolicy.ts',
  ],
  extra: { apiUrl: process.env.CONCIERGE_URL, privacyUrl: process.env.CONCIERGE_PRIVACY_URL },
} satisfies ExpoConfig;
