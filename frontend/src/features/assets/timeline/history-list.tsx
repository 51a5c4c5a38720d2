import { can } from '@millwright/domain';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { List } from '@/src/components/list';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useDrawnCount } from '@/src/hooks/use-drawn-count';
import { spacing } from '@/src/theme/tokens';
import { EntryRow, MonthHeading } from './entry-row';
import { isFiltered } from './filter-labels';
import { HistoryEnding } from './history-ending';
import { HistoryHeading } from './history-heading';
import { timelineItems, type TimelineItem } from './timeline-items';
import type { HistoryFilter } from './use-history-filter';
import { type Timeline, type TimelineView, useTimeline } from './use-timeline';

export interface HistoryListHandle {
  timeline: Timeline;
  /** Scrolls past the overview. */
  showRows(): void;
}

interface HistoryListProps {
  view: TimelineView;
  search: HistoryFilter;
  /** How many histories the scope has in all, once that is known. */
  total?: number;
  overview: ReactNode;
  scopeChoice: ReactNode;
  ref: Ref<HistoryListHandle>;
}

/** How far ahead of the screen rows are drawn, so that a fling meets no blank ones. */
const drawDistance = 900;
const noItems: readonly TimelineItem[] = [];
const keyOf = ({ key }: TimelineItem): string => key;
const typeOf = ({ type }: TimelineItem): string => type;

/** An asset's history, which scrolls as one with the overview above it. */
export function HistoryList({
  view,
  search,
  total,
  overview,
  scopeChoice,
  ref,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation('assets');
  const { user, site } = useMe();
  const engine = useEngine();
  const { height } = useWindowDimensions();
  const maintains = can(user.role, 'maintain');
  // The overview takes two frames to draw, and only then is it known which rows are near the screen.
  const frames = useDrawnCount(2, 0, 1);
  const settled = frames === 2;

  // Starting a request takes long enough to hold up the first frame.
  const timeline = useTimeline(view, frames > 0);
  const { entries, beyond, skipsNewer, restart } = timeline;
  const items = useMemo(
    () => timelineItems({ entries, beyond }, site.timeZone),
    [entries, beyond, site.timeZone],
  );

  const list = useRef<FlashListRef<TimelineItem>>(null);
  const rowsTop = useRef(0);
  function showRows(): void {
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset: rowsTop.current, animated: false }));
  }
  useImperativeHandle(ref, () => ({ timeline, showRows }));

  const { asset, filter } = view;
  const filtered = isFiltered(filter);
  const offerFix = asset.status !== 'retired' && Boolean(filter.q);
  const renderItem = useCallback(
    (item: TimelineItem): ReactElement => {
      if (item.type === 'month') return <MonthHeading month={item.month} />;
      if (item.type === 'gap')
        return (
          <Text variant="caption" tone="blue" style={styles.gap}>
            {t('history.gap')}
          </Text>
        );
      const { entry, request, first, last } = item;
      return <EntryRow {...{ entry, request, first, last, offerFix }} assetId={asset.id} />;
    },
    [t, offerFix, asset.id],
  );

  const heading = maintains ? (
    <HistoryHeading {...{ timeline, search, scopeChoice }} total={total ?? 0} onFiltered={showRows} />
  ) : (
    <Section title={t('history.ownTitle')} />
  );

  return (
    <List
      listRef={list}
      // A search replaces every row that is drawn, and its results are read rather than flung.
      drawDistance={filter.q ? undefined : drawDistance}
      anchored={timeline.sliding}
      gap={0}
      items={settled ? items : noItems}
      keyOf={keyOf}
      itemType={typeOf}
      renderItem={renderItem}
      listHeader={
        <>
          <View onLayout={({ nativeEvent }) => (rowsTop.current = nativeEvent.layout.height + spacing.sm)}>
            {overview}
          </View>
          {settled && heading}
          {skipsNewer && (
            <Button variant="outline" icon="arrow-up" label={t('history.showNewer')} onPress={restart} />
          )}
        </>
      }
      listFooter={
        // Room to spare keeps the search field in place while the rows under it come and go.
        <Box style={filtered && items.length < 8 && { minHeight: height * 0.7 }}>
          {settled && (
            <HistoryEnding
              {...{ timeline, total }}
              ownOnly={!maintains}
              onClear={filtered ? () => search.replace({}) : undefined}
            />
          )}
        </Box>
      }
      // A list that has not been given its rows yet is always at its end.
      onEndReached={settled ? timeline.loadMore : undefined}
      onRefresh={() => Promise.all([engine.syncNow(), timeline.retry()])}
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingVertical: spacing.md, textAlign: 'center' } });
