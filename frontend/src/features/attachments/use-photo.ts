import { useEffect, useState } from 'react';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { useLocalCopy } from './use-local-copy';

export interface Photo {
  uri?: string;
  failed: boolean;
  retry(): void;
}

/** A photo from this device, or else from the server. One that failed is tried again when the server is back. */
export function usePhoto(storageKey: string): Photo {
  const localCopy = useLocalCopy();
  const { online } = useSyncStatus();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ storageKey: string; uri?: string }>();
  const settled = result?.storageKey === storageKey ? result : undefined;
  const uri = settled?.uri;

  useEffect(() => {
    if (uri) return;
    let wanted = true;
    localCopy({ storageKey }).then(
      (found) => wanted && setResult({ storageKey, uri: found }),
      () => wanted && setResult({ storageKey }),
    );
    return () => {
      wanted = false;
    };
  }, [localCopy, storageKey, uri, online, attempt]);

  function retry(): void {
    setResult(undefined);
    setAttempt(attempt + 1);
  }

  return { uri, failed: settled !== undefined && !uri, retry };
}
