import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Freeze } from 'react-freeze';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, StyleSheet } from 'react-native';
import { useDrawnCount } from '@/src/hooks/use-drawn-count';
import { colors, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ErrorState } from './error-state';
import { ListCell } from './list-cell';
import { Loading } from './loading';
import { Notice } from './notice';

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Rows of one type are recycled into each other. */
  itemType?: (item: Item) => string;
  extraData?: unknown;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  gap?: number;
  loading?: boolean;
  error?: string;
  onRetry?: () => void;
  empty?: EmptyStateProps;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  loadingMore?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
  drawDistance?: number;
  /** Keeps the rows on screen in place when those above them go. It would also hide rows added at the top. */
  anchored?: boolean;
}

export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, itemType, extraData, listHeader, listFooter, gap = spacing.sm } = props;
  const { onRefresh, onEndReached, listRef, drawDistance, anchored } = props;
  const [refreshing, setRefreshing] = useState(false);
  // A browser gives a covered screen no size. FlashList would measure that, and lose its place.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  // The rows beyond the screen's edge wait until those on it have been painted.
  const painted = useDrawnCount(1, 0, 1) > 0;
  const firstRows = useMemo(
    () => (items.length > mostAtFirst ? items.slice(0, mostAtFirst) : items),
    [items],
  );
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <Box style={{ paddingBottom: gap }}>{renderItem(item, index)}</Box>
    ),
    [renderItem, gap],
  );

  return (
    <Box style={styles.bleed}>
      <Freeze freeze={hidden}>
        <FlashList
          ref={listRef}
          data={painted ? items : firstRows}
          drawDistance={painted ? drawDistance : 0}
          overrideProps={firstBatch}
          keyExtractor={keyOf}
          getItemType={itemType}
          extraData={extraData}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          ListHeaderComponent={listHeader ? <Box style={styles.header}>{listHeader}</Box> : null}
          ListFooterComponent={
            <Box style={styles.footer}>
              <ListStatus {...props} />
              {listFooter}
            </Box>
          }
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                tintColor={colors.green}
                colors={[colors.green]}
                progressBackgroundColor={colors.raised}
              />
            )
          }
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: !anchored }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gutter}
        />
      </Freeze>
    </Box>
  );
}

/** More than two screenfuls. FlashList works out a place for every row that it is given before it draws any. */
const mostAtFirst = 60;

/** Each batch of the first screenful costs a layout, and FlashList would take them two at a time. */
const firstBatch = { initialDrawBatchSize: 6 };

/** What follows the rows: why there are none, or why there are no more yet. */
function ListStatus<Item>({
  items,
  loading,
  loadingMore,
  error,
  onRetry,
  empty,
}: ListProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (items.length > 0) {
    if (error)
      return (
        <Notice
          tone="warning"
          message={error}
          actions={onRetry && [{ label: t('retry'), onPress: onRetry }]}
        />
      );
    return loadingMore ? <Loading /> : null;
  }
  if (error) return <ErrorState message={error} onRetry={onRetry} />;
  if (loading) return <Loading />;
  return empty && <EmptyState {...empty} />;
}

const styles = StyleSheet.create({
  // The list reaches into the gutter, so that its scroll bar sits at the edge and not over the rows.
  bleed: { flex: 1, marginHorizontal: -spacing.lg },
  gutter: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
