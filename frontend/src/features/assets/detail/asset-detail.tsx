import { type Asset, assetLabel, type AssetScope, can, type TimelineFilter } from '@millwright/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/src/components/icon-button';
import { List } from '@/src/components/list';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { WarningBanner } from '@/src/components/warning-banner';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useReady, useRecord } from '@/src/data/use-records';
import { spacing } from '@/src/theme/tokens';
import { dotted } from '../dotted';
import { EntryRow, MonthHeading } from '../timeline/entry-row';
import { isFiltered } from '../timeline/filter-labels';
import { HistoryEnding } from '../timeline/history-ending';
import { HistoryHeading } from '../timeline/history-heading';
import { timelineItems, type TimelineItem } from '../timeline/timeline-items';
import { useHistoryFilter } from '../timeline/use-history-filter';
import { useTimeline } from '../timeline/use-timeline';
import { AssetActions } from './asset-actions';
import { AssetLinks } from './asset-links';
import { AssetMeters } from './asset-meters';
import { FiguresSection } from './figures-section';
import { LastFix } from './last-fix';
import { OpenWork } from './open-work';
import { ScopeChoice } from './scope-choice';
import { StatusCard } from './status-card';
import { useAssetIds } from './use-asset-ids';
import { useComponentsCost } from './use-components-cost';
import { useFigures } from './use-figures';
import { useShareHistory } from './use-share-history';
import { WorkingNow } from './working-now';

/** How far ahead of the screen rows are drawn, so that a fling meets no blank ones. */
const drawDistance = 900;
const noItems: readonly TimelineItem[] = [];
const keyOf = ({ key }: TimelineItem): string => key;
const typeOf = ({ type }: TimelineItem): string => type;

export function AssetDetail({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('assets');
  const { user, site } = useMe();
  const engine = useEngine();
  const { height } = useWindowDimensions();
  const maintains = can(user.role, 'maintain');
  const parent = useRecord('asset', asset.parentId);
  // What an engineer needs first is drawn first, and the figures and history follow a frame later.
  const settled = useDeferredValue(true, false);

  const [scope, setScope] = useState<AssetScope>('asset');
  const search = useHistoryFilter();
  const assetIds = useAssetIds(asset, scope);
  const familyIds = useAssetIds(asset, 'components');
  const figures = useFigures(assetIds);
  const figuresReady = useReady('assetSummary', 'workHistory') && maintains;
  const componentsCost = useComponentsCost(familyIds);
  const view = { asset, scope, assetIds, filter: search.filter };
  const timeline = useTimeline(view);
  const { entries, beyond } = timeline;
  const items = useMemo(
    () => timelineItems({ entries, beyond }, site.timeZone),
    [entries, beyond, site.timeZone],
  );
  const { share, busy } = useShareHistory(view, timeline, figures);

  const list = useRef<FlashListRef<TimelineItem>>(null);
  const [historyTop, setHistoryTop] = useState(0);
  const filtered = isFiltered(search.filter);
  function showRows(): void {
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset: historyTop, animated: false }));
  }
  function openRows(filter: TimelineFilter): void {
    search.replace(filter);
    showRows();
  }
  const measureTop = ({ nativeEvent }: LayoutChangeEvent): void =>
    setHistoryTop(nativeEvent.layout.height + spacing.sm);

  const scopes = {
    value: scope,
    onChange: setScope,
    hasComponents: familyIds.length > 1,
    hasParent: Boolean(parent),
  };
  const inService = asset.status !== 'retired';
  const offerFix = inService && Boolean(search.filter.q);

  function renderItem(item: TimelineItem): ReactElement {
    if (item.type === 'month') return <MonthHeading month={item.month} />;
    if (item.type === 'gap')
      return (
        <Text variant="caption" tone="blue" style={styles.gap}>
          {t('history.gap')}
        </Text>
      );
    const { entry, request, first, last } = item;
    return <EntryRow {...{ entry, request, first, last, offerFix }} assetId={asset.id} />;
  }

  const overview = (
    <View onLayout={measureTop} style={styles.overview}>
      <View style={styles.state}>
        <StatusCard asset={asset} />
        <WarningBanner warnings={asset.warnings} />
      </View>
      <WorkingNow assetId={asset.id} assetIds={familyIds} />
      {maintains && <ScopeChoice {...scopes} />}
      <OpenWork assetId={asset.id} assetIds={assetIds} familyIds={familyIds} />
      {figures.lastFix && <LastFix asset={asset} fix={figures.lastFix} />}
      <AssetMeters assetId={asset.id} />
      {settled && figuresReady && figures.historyCount > 0 && (
        <FiguresSection
          figures={figures}
          withComponents={scope === 'components'}
          componentsCost={scope === 'asset' ? componentsCost : undefined}
          onOpen={openRows}
          onOpenComponents={() => {
            setScope('components');
            openRows({ status: 'approved' });
          }}
        />
      )}
      {settled && <AssetLinks asset={asset} />}
    </View>
  );

  const heading = maintains ? (
    <HistoryHeading
      timeline={timeline}
      total={figures.historyCount}
      search={search}
      onFiltered={showRows}
      scopeChoice={<ScopeChoice {...scopes} showLabel />}
    />
  ) : (
    <Section title={t('history.ownTitle')} />
  );

  return (
    <Screen
      scroll={false}
      title={assetLabel(asset)}
      subtitle={dotted([asset.location, parent && t('partOf', { parent: parent.name })])}
      action={
        maintains && (
          <IconButton icon="share-outline" label={t('actions.share')} disabled={busy} onPress={share} />
        )
      }
      footer={inService && <AssetActions asset={asset} />}
      testID="asset-screen"
    >
      <List
        listRef={list}
        drawDistance={drawDistance}
        gap={0}
        items={settled ? items : noItems}
        keyOf={keyOf}
        itemType={typeOf}
        renderItem={renderItem}
        extraData={offerFix}
        listHeader={
          <>
            {overview}
            {settled && heading}
          </>
        }
        listFooter={
          // Room to spare keeps the search field in place while the rows under it come and go.
          <View style={filtered && items.length < 8 && { minHeight: height * 0.7 }}>
            {settled && (
              <HistoryEnding
                timeline={timeline}
                total={figuresReady ? figures.historyCount : undefined}
                ownOnly={!maintains}
                onClear={filtered ? () => search.replace({}) : undefined}
              />
            )}
          </View>
        }
        onEndReached={timeline.loadMore}
        onRefresh={() => Promise.all([engine.syncNow(), timeline.retry()])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  state: { gap: spacing.sm },
  gap: { paddingVertical: spacing.md, textAlign: 'center' },
});
