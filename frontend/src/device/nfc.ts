import { isRunningInExpoGo } from 'expo';
import { tagValues } from './nfc-tag';
import { once } from './once';

export type NfcResult =
  { outcome: 'read'; values: string[] } | { outcome: 'cancelled' | 'off' | 'timeout' | 'failed' };

export interface Nfc {
  isSupported(): Promise<boolean>;
  /** Waits for one tag. iOS shows `prompt` on its own sheet. */
  read(prompt: string, signal: AbortSignal): Promise<NfcResult>;
  openSettings(): Promise<void>;
}

/** Importing the library throws where its native half is missing, as it is in Expo Go. */
const loadLibrary = once(() => import('react-native-nfc-manager'));
const start = once(async () => (await loadLibrary()).default.start());

/** The radio takes one request at a time, and Android needs a second to end one. */
let radioIsFree: Promise<unknown> = Promise.resolve();

async function readTag(prompt: string, signal: AbortSignal): Promise<NfcResult> {
  const { default: manager, Ndef, NfcError, NfcTech } = await loadLibrary();
  const endRequest = (): void => {
    radioIsFree = manager.cancelTechnologyRequest();
  };

  await start();
  if (!(await manager.isEnabled())) return { outcome: 'off' };
  await radioIsFree;
  if (signal.aborted) return { outcome: 'cancelled' };

  signal.addEventListener('abort', endRequest);
  try {
    // Android matches `Ndef` only on formatted tags; a blank one is still known by its id.
    await manager.requestTechnology([NfcTech.Ndef, NfcTech.NfcA, NfcTech.NfcV], { alertMessage: prompt });
    const tag = await manager.getTag();
    const values = tag ? tagValues(tag, Ndef) : [];
    return values.length > 0 ? { outcome: 'read', values } : { outcome: 'failed' };
  } catch (error) {
    if (signal.aborted || error instanceof NfcError.UserCancel) return { outcome: 'cancelled' };
    return { outcome: error instanceof NfcError.Timeout ? 'timeout' : 'failed' };
  } finally {
    signal.removeEventListener('abort', endRequest);
    if (!signal.aborted) endRequest();
  }
}

export const nfc: Nfc = {
  isSupported: async () => !isRunningInExpoGo() && (await loadLibrary()).default.isSupported(),
  read: (prompt, signal) => readTag(prompt, signal).catch(() => ({ outcome: 'failed' })),
  async openSettings() {
    await (await loadLibrary()).default.goToNfcSetting();
  },
};
