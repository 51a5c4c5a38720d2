import type { Nfc } from './nfc';

export const nfc: Nfc = {
  isSupported: async () => false,
  read: async () => ({ outcome: 'failed' }),
  openSettings: async () => undefined,
};
