import { useMemo } from 'react';
import { oncePerTable } from './once-per-table';

/** The items whose text holds every word of the query, in their own order. `textOf` should be a stable function. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const wanted = query.trim().toLowerCase();
  // Kept outside the render, which React throws away when the next key comes before it has finished.
  const withTexts = useMemo(
    () =>
      oncePerTable((all: readonly Item[]) => all.map((item) => ({ item, text: textOf(item).toLowerCase() }))),
    [textOf],
  );
  return useMemo(() => {
    if (wanted === '') return items;
    let found = withTexts(items);
    for (const word of wanted.split(/\s+/)) found = found.filter(({ text }) => text.includes(word));
    return found.map(({ item }) => item);
  }, [items, withTexts, wanted]);
}
