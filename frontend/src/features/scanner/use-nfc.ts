import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nfc, type NfcResult } from '@/src/device/nfc';

export type NfcState = 'absent' | 'ready' | 'reading' | 'off' | 'timeout' | 'failed';

export interface NfcControl {
  state: NfcState;
  start(): void;
  cancel(): void;
}

/** Reading starts on a tap, because iOS covers the screen with its own sheet while it listens. */
export function useNfc(onRead: (values: string[]) => void): NfcControl {
  const { t } = useTranslation('scanner');
  const [state, setState] = useState<NfcState>('absent');

  useEffect(() => {
    nfc.isSupported().then(
      (supported) => supported && setState('ready'),
      () => setState('failed'),
    );
  }, []);

  const finish = useEffectEvent((result: NfcResult) => {
    setState(result.outcome === 'read' || result.outcome === 'cancelled' ? 'ready' : result.outcome);
    if (result.outcome === 'read') onRead(result.values);
  });

  const prompt = t('nfc.reading');
  useEffect(() => {
    if (state !== 'reading') return;
    const reading = new AbortController();
    void nfc.read(prompt, reading.signal).then((result) => reading.signal.aborted || finish(result));
    return () => reading.abort();
  }, [state, prompt]);

  return { state, start: () => setState('reading'), cancel: () => setState('ready') };
}
