import { type Asset, assetLabel } from '@millwright/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/src/components/chip-group';
import type { EmptyStateProps } from '@/src/components/empty-state';
import { ListScreen } from '@/src/components/list-screen';
import { Row } from '@/src/components/row';
import { SplitView } from '@/src/components/split-view';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useAll, useReady, useRecord } from '@/src/data/use-records';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useSelection } from '@/src/hooks/use-selection';
import { useSearch } from '@/src/hooks/use-search';
import { assetSearchText, inCodeOrder } from './asset-listing';
import { AssetScreen } from './detail/asset-screen';
import { EquipmentRow } from './equipment-row';

const views = ['hierarchy', 'all', 'down'] as const;

/** The site's assets, one level of the hierarchy at a time. A search looks through every level. */
export function EquipmentScreen({ parentId: firstLevel }: { parentId?: string }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const isDestination = useIsDestination('assets');
  const engine = useEngine();
  const { site } = useMe();
  const wide = useIsWide();
  const ready = useReady('asset');
  const all = useAll('asset');
  const [query, setQuery] = useState('');
  const [view, setView] = useState<(typeof views)[number]>('hierarchy');
  const [levelId, setLevelId] = useState(firstLevel);
  const [selectedId, setSelectedId] = useSelection();
  const level = useRecord('asset', levelId);
  const above = useRecord('asset', level?.parentId);

  const searching = query.trim() !== '';
  const browsing = view === 'hierarchy' && !searching;
  const listed = useMemo(() => {
    if (browsing) return inCodeOrder(all.filter(({ parentId }) => parentId === level?.id));
    return inCodeOrder(view === 'down' ? all.filter(({ status }) => status === 'down') : all);
  }, [all, browsing, level?.id, view]);
  const found = useSearch(listed, query, assetSearchText);

  const open = ({ id }: Asset): void => (wide ? setSelectedId(id) : router.push(`/asset/${id}`));
  function browse({ id }: Asset): void {
    setQuery('');
    setView('hierarchy');
    setLevelId(id);
  }

  function whyEmpty(): EmptyStateProps {
    if (searching)
      return { icon: 'search', title: t('common:noMatches'), message: t('common:noMatchesHint') };
    if (view === 'down') return { icon: 'checkmark-circle', tone: 'green', title: t('list.noneDown') };
    return { icon: 'cog', title: t('list.empty'), message: t('list.emptyHint') };
  }

  return (
    <SplitView
      placeholder={all.length > 0 && t('list.placeholder')}
      detail={selectedId && <AssetScreen key={selectedId} id={selectedId} />}
      list={
        <ListScreen
          title={t('list.title')}
          back={!isDestination}
          total={all.length}
          search={{ value: query, onChange: setQuery, placeholder: t('search') }}
          filters={
            <>
              <ChipGroup
                scroll
                label={t('list.show')}
                options={views.map((value) => ({ value, label: t(`list.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
              {browsing && level && (
                <Row
                  icon="arrow-up"
                  tone="blue"
                  title={t('list.openComponents', { asset: assetLabel(level) })}
                  subtitle={t('list.up', { place: above ? assetLabel(above) : site.name })}
                  chevron={false}
                  onPress={() => setLevelId(level.parentId)}
                />
              )}
            </>
          }
          filteredBy={[view, levelId]}
          items={found}
          keyOf={({ id }) => id}
          extraData={selectedId}
          renderItem={(asset) => (
            <EquipmentRow
              asset={asset}
              selected={wide && asset.id === selectedId}
              onOpen={open}
              onBrowse={browse}
            />
          )}
          loading={!ready}
          empty={whyEmpty()}
          onRefresh={() => engine.syncNow()}
        />
      }
    />
  );
}
