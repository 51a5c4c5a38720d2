import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopOnChange } from '@/src/hooks/use-top-on-change';
import { List, type ListProps } from './list';
import { Screen, type ScreenProps } from './screen';
import { SearchField, type SearchFieldProps } from './search-field';

export interface ListScreenProps<Item>
  extends
    ListProps<Item>,
    Pick<ScreenProps, 'subtitle' | 'action' | 'back' | 'pinned' | 'footer' | 'testID'> {
  title: string;
  /** How many there are before any search or filter. */
  total?: number;
  search?: SearchFieldProps;
  filters?: ReactNode;
  /** What the filters are set to. */
  filteredBy?: unknown;
}

export function ListScreen<Item>({
  title,
  subtitle,
  action,
  back,
  pinned,
  footer,
  testID,
  total,
  search,
  filters,
  filteredBy,
  ...list
}: ListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useTopOnChange<Item>(search?.value, filteredBy);
  const count = total === undefined ? undefined : t('shownOfTotal', { shown: list.items.length, total });
  return (
    <Screen {...{ title, action, back, pinned, footer, testID }} subtitle={subtitle ?? count} scroll={false}>
      {search && <SearchField {...search} />}
      {filters}
      <List listRef={listRef} {...list} />
    </Screen>
  );
}
