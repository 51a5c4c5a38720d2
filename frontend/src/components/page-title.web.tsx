import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { i18n } from '@/src/i18n';

/** The control that opened this screen is hidden now. Its heading takes the focus, and is read out. */
function focusHeading(): void {
  const { activeElement, body } = document;
  if (activeElement !== body && !activeElement?.closest('[aria-hidden=true]')) return;
  const heading = document.querySelector<HTMLElement>('h1:not([aria-hidden=true] *)');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/** Long enough for the screen to be painted first, and for a field of its own to claim the focus. */
const settleMs = 200;

/** A component, because a focus effect renders its owner a second time. */
export function PageTitle({ title }: { title?: string }): null {
  useFocusEffect(
    useCallback(() => {
      if (title === undefined) return;
      document.title = `${title} · ${i18n.t('appName')}`;
      const settled = setTimeout(focusHeading, settleMs);
      return () => {
        clearTimeout(settled);
        document.title = i18n.t('appName');
      };
    }, [title]),
  );
  return null;
}
