import { assetLabel, type Meter } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { ListScreen } from '@/src/components/list-screen';
import { useEngine } from '@/src/data/use-engine';
import { useAll, useReady, useRecord } from '@/src/data/use-records';
import { inCodeOrder } from '@/src/features/assets/asset-listing';
import { useSearch } from '@/src/hooks/use-search';
import { MeterRow } from './meter-row';

/** The site's meters, or one asset's. */
export function MetersScreen({ assetId }: { assetId?: string }): ReactElement {
  const { t } = useTranslation(['meters', 'common']);
  const engine = useEngine();
  const all = useAll('meter');
  const ready = useReady('meter', 'asset');
  const asset = useRecord('asset', assetId);
  const [query, setQuery] = useState('');
  const meters = useMemo(
    () => inCodeOrder(assetId ? all.filter((meter) => meter.assetId === assetId) : all),
    [all, assetId],
  );
  const textOf = useCallback(
    (meter: Meter) => {
      const owner = engine.records.get('asset', meter.assetId);
      return `${meter.code} ${meter.name} ${owner ? assetLabel(owner) : ''}`;
    },
    [engine],
  );
  const found = useSearch(meters, query, textOf);

  return (
    <ListScreen
      title={t('title')}
      subtitle={asset && assetLabel(asset)}
      total={meters.length}
      action={<IconButton icon="scan" label={t('list.scan')} onPress={() => router.dismissTo('/scan')} />}
      search={{ value: query, onChange: setQuery, placeholder: t('list.search') }}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(meter) => <MeterRow meter={meter} withAsset={!assetId} />}
      loading={!ready}
      empty={
        meters.length > 0
          ? { icon: 'search', title: t('common:noMatches'), message: t('common:noMatchesHint') }
          : { icon: 'speedometer', title: t('list.empty'), message: t('list.emptyHint') }
      }
      onRefresh={() => engine.syncNow()}
    />
  );
}
