import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

interface OpenDialog {
  element: ReactElement;
  abandon(): void;
}

const useDialog = create<{ open?: OpenDialog }>(() => ({}));

/** Shows a dialog in the host until it calls `finish`. Resolves to `undefined` if the user is signed out meanwhile. */
export function showDialog<Answer>(
  render: (finish: (answer?: Answer) => void) => ReactElement,
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    let finished = false;
    function finish(answer?: Answer): void {
      // A slow PIN check may answer after its dialog was closed and another was opened.
      if (finished) return;
      finished = true;
      useDialog.setState({ open: undefined });
      resolve(answer);
    }
    useDialog.setState({ open: { element: render(finish), abandon: () => finish() } });
  });
}

/** Mounted once, for as long as someone is signed in. */
export function SigningHost(): ReactElement | null {
  useEffect(() => () => useDialog.getState().open?.abandon(), []);
  return useDialog(({ open }) => open?.element) ?? null;
}
