import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '@/src/hooks/use-search';
import { useTopOnChange } from '@/src/hooks/use-top-on-change';
import { List } from './list';
import { Row, type RowProps } from './row';
import { SearchField } from './search-field';
import { Sheet, type SheetProps } from './sheet';

interface PickerProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  describe: (item: Item) => RowProps;
  /** What the search looks through: the row's title and subtitle unless given. */
  searchText?: (item: Item) => string;
  onPick: (item: Item) => void;
  selectedKey?: string;
  placeholder?: string;
  empty?: string;
  header?: ReactNode;
  searchAction?: ReactNode;
}

export type PickerSheetProps<Item> = PickerProps<Item> &
  Pick<SheetProps, 'open' | 'onClose' | 'title' | 'footer'>;

export function PickerSheet<Item>({
  open,
  onClose,
  title,
  footer,
  ...picker
}: PickerSheetProps<Item>): ReactElement {
  return (
    <Sheet {...{ open, onClose, title, footer }} scroll={false}>
      <Picker {...picker} />
    </Sheet>
  );
}

function Picker<Item>({
  items,
  keyOf,
  describe,
  searchText,
  onPick,
  selectedKey,
  placeholder,
  empty,
  header,
  searchAction,
}: PickerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const rowText = useCallback(
    (item: Item) => {
      const { title, subtitle = '' } = describe(item);
      return `${title} ${subtitle}`;
    },
    [describe],
  );
  const found = useSearch(items, query, searchText ?? rowText);
  const listRef = useTopOnChange<Item>(query);
  return (
    <>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder={placeholder ?? t('search')}
        trailing={searchAction}
      />
      {header}
      <List
        listRef={listRef}
        items={found}
        keyOf={keyOf}
        renderItem={(item) => (
          <Row
            chevron={false}
            {...describe(item)}
            selected={keyOf(item) === selectedKey}
            onPress={() => onPick(item)}
          />
        )}
        empty={
          items.length === 0
            ? { icon: 'file-tray-outline', title: empty ?? t('nothingToPick') }
            : { icon: 'search', title: t('noMatches'), message: t('noMatchesHint') }
        }
      />
    </>
  );
}
