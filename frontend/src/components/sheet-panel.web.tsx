import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { SlidingPanelProps } from './sliding-panel';

let loaded: ComponentType<SlidingPanelProps> | undefined;

export async function preloadSheetPanel(): Promise<void> {
  loaded = (await import('./sliding-panel')).SlidingPanel;
}

/** Not `React.lazy`, because Suspense holds content back for 300 ms once it has shown a fallback. */
export function SheetPanel(props: SlidingPanelProps): ReactElement | null {
  const [Panel, setPanel] = useState(() => loaded);
  useEffect(() => {
    if (Panel) return;
    preloadSheetPanel().then(
      () => setPanel(() => loaded),
      // Thrown from an updater, the failure reaches the screen's error boundary.
      (error: unknown) =>
        setPanel(() => {
          throw error;
        }),
    );
  }, [Panel]);
  return Panel ? <Panel {...props} /> : null;
}
