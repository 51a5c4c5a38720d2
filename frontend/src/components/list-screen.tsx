import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  ...list
}: ListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const count = total === undefined ? undefined : t('shownOfTotal', { shown: list.items.length, total });
  return (
    <Screen {...{ title, action, back, pinned, footer, testID }} subtitle={subtitle ?? count} scroll={false}>
      {search && <SearchField {...search} />}
      {filters}
      <List {...list} />
    </Screen>
  );
}
