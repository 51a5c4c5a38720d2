import { useEffect, useEffectEvent } from 'react';
import type { KeyboardWedgeProps } from './keyboard-wedge';
import { collectKeys } from './keystrokes';

const FIELDS = 'input, textarea, select, [contenteditable]';

/** A page hears every key, so no field has to hold the focus and keyboard navigation keeps working. */
export function KeyboardWedge({ onBurst }: KeyboardWedgeProps): null {
  const report = useEffectEvent(onBurst);

  useEffect(() => {
    const collector = collectKeys((burst) => report(burst));

    function hear(event: KeyboardEvent): void {
      const inField = event.target instanceof Element && event.target.matches(FIELDS);
      if (inField || event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;

      const text = event.key === 'Enter' || event.key === 'Tab' ? '\n' : event.key;
      // On their own, Enter, Tab and Space belong to whichever button has the focus.
      if (text.length !== 1 || (text.trim() === '' && !collector.isCollecting())) return;
      event.preventDefault();
      event.stopPropagation();
      collector.add(text, event.timeStamp);
    }

    window.addEventListener('keydown', hear, true);
    return () => {
      window.removeEventListener('keydown', hear, true);
      collector.stop();
    };
  }, []);

  return null;
}
