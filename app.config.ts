import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import bn from './assets/locales/bn.json';
import { version } from './package.json';
import { dark, light } from './src/theme/palettes.json';

const APPLICATION_ID = 'com.bakinama.app';

if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's address, such as https://api.example.com",
  );
}

/** expo-notifications claims Apple's push service, which local reminders do not use. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush({
  name: 'Bakinama',
  slug: 'bakinama',
  scheme: 'bakinama',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { bn: './assets/locales/bn.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...bn.ios,
      CFBundleDevelopmentRegion: 'bn',
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The server is the backup. A copy restored by Android would pose as this same install.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.brand,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CONTACTS',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-contacts',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-ble-plx', { neverForLocation: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
  ],
});
