import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

type OnDemand<Props> = ((props: Props) => ReactElement | null) & { preload: () => Promise<void> };

/**
 * A component whose code is fetched when it is first drawn or preloaded.
 * Not `React.lazy`, because Suspense holds content back for 300 ms once it has shown a fallback.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    loaded = await load();
  }

  function Deferred(props: Props): ReactElement | null {
    const [Component, setComponent] = useState(() => loaded);
    useEffect(() => {
      if (Component) return;
      preload().then(
        () => setComponent(() => loaded),
        // Thrown from an updater, the failure reaches the screen's error boundary.
        (error: unknown) =>
          setComponent(() => {
            throw error;
          }),
      );
    }, [Component]);
    return Component ? <Component {...props} /> : null;
  }

  return Object.assign(Deferred, { preload });
}
