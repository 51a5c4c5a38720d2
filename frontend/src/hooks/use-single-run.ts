import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crashReports } from '@/src/device/crash-reports';
import { StorageError } from '@/src/device/storage-types';

export interface SingleRun {
  /** Ignored while an earlier run is under way, even within the same frame. */
  run(action: () => Promise<unknown>): void;
  busy: boolean;
  /** Words for what the last run threw. */
  error?: string;
}

export function useSingleRun(): SingleRun {
  const { t } = useTranslation('device');
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (thrown) {
      crashReports.reportError(thrown);
      setError(t(thrown instanceof StorageError && thrown.kind === 'full' ? 'storageFull' : 'unexpected'));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (action) => void run(action), busy, error };
}
