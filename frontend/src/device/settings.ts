import { Linking } from 'react-native';

export type OpenSettings = (() => Promise<void>) | undefined;

export const openSettings: OpenSettings = () => Linking.openSettings();
