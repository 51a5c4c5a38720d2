import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Millwright',
  slug: 'millwright',
  scheme: 'millwright',
  version: '0.1.0',
  userInterfaceStyle: 'dark',
  backgroundColor: '#07070F',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.MILLWRIGHT_API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
