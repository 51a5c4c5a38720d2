import { useCallback, useEffect, useState } from 'react';
import { cameraAccess, type CameraAccess } from './camera-access';
import { onForegroundChange } from './connectivity';

export type CameraState = CameraAccess | 'starting' | 'failed';

export interface CameraControl {
  state: CameraState;
  /** Asks for the camera again. */
  retry(): void;
  /** For the preview to call when the camera will not start. */
  fail(): void;
}

/** Asks for the camera on mount, and looks again when the user comes back from Settings. */
export function useCamera(): CameraControl {
  const [state, setState] = useState<CameraState>('starting');
  const fail = useCallback(() => setState('failed'), []);
  const retry = useCallback(() => void cameraAccess(true).then(setState, fail), [fail]);

  useEffect(retry, [retry]);

  const refused = state === 'denied' || state === 'blocked';
  useEffect(() => {
    if (!refused) return;
    return onForegroundChange((active) => {
      if (active) cameraAccess(false).then(setState, fail);
    });
  }, [refused, fail]);

  return { state, retry, fail };
}
