import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface Extra {
  apiUrl?: string;
  apiPort: string;
  sentryDsn?: string;
}

const extra = (): Partial<Extra> => Constants.expoConfig?.extra ?? {};

export const appVersion: string = Constants.expoConfig?.version ?? '';

export function sentryDsn(): string | undefined {
  return extra().sentryDsn || undefined;
}

/** The address that Sign-in starts with, or '' when this build names none. */
export function defaultServerUrl(): string {
  const { apiUrl, apiPort } = extra();
  if (apiUrl) return apiUrl;
  if (Platform.OS === 'web') return `${location.origin}/api`;

  // In Expo Go and development builds, the API runs on the computer that serves the bundle.
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return developmentHost ? `http://${developmentHost}:${apiPort}/api` : '';
}
