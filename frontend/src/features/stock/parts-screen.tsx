import type { Part } from '@millwright/domain';
import { totalAvailable } from '@millwright/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { ListScreen } from '@/src/components/list-screen';
import { Row } from '@/src/components/row';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useAll, useList, useReady } from '@/src/data/use-records';
import { inCodeOrder } from '@/src/features/assets/asset-listing';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { useSearch } from '@/src/hooks/use-search';

const searchText = ({ name, code, tagValues }: Part): string => [name, code, ...tagValues].join(' ');

export function PartsScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const isDestination = useIsDestination('parts');
  const engine = useEngine();
  const parts = inCodeOrder(useAll('part'));
  const ready = useReady('part', 'stockLevel');
  const [query, setQuery] = useState('');
  const found = useSearch(parts, query, searchText);

  return (
    <ListScreen
      title={t('list.title')}
      back={!isDestination}
      total={parts.length}
      action={<IconButton icon="scan" label={t('list.scan')} onPress={() => router.dismissTo('/scan')} />}
      search={{ value: query, onChange: setQuery, placeholder: t('list.search') }}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(part) => <PartRow part={part} />}
      loading={!ready}
      empty={
        parts.length > 0
          ? { icon: 'search', title: t('common:noMatches'), message: t('common:noMatchesHint') }
          : { icon: 'cube', title: t('list.empty'), message: t('list.emptyHint') }
      }
      onRefresh={() => engine.syncNow()}
    />
  );
}

function PartRow({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const levels = useList('stockLevel', 'parent', part.id);
  return (
    <Row
      icon="cube"
      title={part.name}
      subtitle={part.code}
      figure={format.quantity(totalAvailable(levels), part.uom)}
      figureCaption={t('list.available')}
      onPress={() => router.push(`/part/${part.id}`)}
    />
  );
}
