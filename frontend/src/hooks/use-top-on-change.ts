import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** A list's ref. Another search or filter takes the list to its top, where the first matches are. */
export function useTopOnChange<Item>(...criteria: unknown[]): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  const wanted = JSON.stringify(criteria);
  const shown = useRef(wanted);
  useLayoutEffect(() => {
    // The effect also runs when a covered screen comes back, which must find its list as it was left.
    if (shown.current !== wanted) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = wanted;
  }, [wanted]);
  return list;
}
