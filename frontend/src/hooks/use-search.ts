import { useMemo } from 'react';

/** The items whose text holds every word of the query, in their own order. `textOf` should be a stable function. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const wanted = query.trim().toLowerCase();
  const searching = wanted !== '';
  const texts = useMemo(
    () => (searching ? items.map((item) => textOf(item).toLowerCase()) : []),
    [items, searching, textOf],
  );
  return useMemo(() => {
    if (wanted === '') return items;
    const words = wanted.split(/\s+/);
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }, [items, texts, wanted]);
}
