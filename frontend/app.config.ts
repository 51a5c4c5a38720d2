import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ground = '#07070F';
const green = '#00FF88';
const appId = process.env.MILLWRIGHT_APP_ID ?? 'app.millwright.mobile';
const apiUrl = process.env.MILLWRIGHT_API_URL;
/** Release builds refuse plain HTTP, unless they are made for a server that has nothing else. */
const cleartextHost = apiUrl?.startsWith('http://') ? new URL(apiUrl).hostname : undefined;

const cameraPermission = 'Millwright uses the camera to scan tags and to take photos of work.';
const faceIDPermission = 'Millwright uses Face ID to sign the work that you complete or approve.';

const config: ExpoConfig = {
  name: 'Millwright',
  slug: 'millwright',
  scheme: 'millwright',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: ground,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Millwright connects to your maintenance server on this network.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        ...(cleartextHost && {
          NSExceptionDomains: { [cleartextHost]: { NSExceptionAllowsInsecureHTTPLoads: true } },
        }),
      },
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ground,
    },
    // A restored backup would bring back a queue that has since been sent, without the token that sent it.
    allowBackup: false,
    permissions: ['android.permission.ACCESS_LOCAL_NETWORK'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Plugins edit native files last to first, so this one sees what expo-notifications added.
    './plugins/with-local-notifications-only',
    ['./plugins/with-storage-cap', { megabytes: 512 }],
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: ground }],
    ['expo-build-properties', { android: { usesCleartextTraffic: cleartextHost !== undefined } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Millwright attaches the photos that you choose to your work.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: green }],
    // The NDEF entitlement fails App Store validation; the TAG one reads NDEF as well.
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Millwright reads the tags on assets, parts and meters.',
        includeNdefEntitlement: false,
      },
    ],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl, apiPort: process.env.MILLWRIGHT_API_PORT ?? '3000', sentryDsn: process.env.SENTRY_DSN },
};

export default config;
