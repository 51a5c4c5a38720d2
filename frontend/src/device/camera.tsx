import { lazy, Suspense, type ReactElement } from 'react';
import type { CameraProps } from './camera-view';

export type { CameraHandle } from './camera-view';

const LiveCamera = lazy(async () => ({ default: (await import('./camera-view')).LiveCamera }));

/** Fills its parent with the back camera. Mount it only once `useCamera` says `granted`, and one at a time. */
export function Camera(props: CameraProps): ReactElement {
  return (
    <Suspense>
      <LiveCamera {...props} />
    </Suspense>
  );
}
