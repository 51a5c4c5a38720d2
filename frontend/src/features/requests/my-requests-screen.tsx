import { assetLabel, compareText, type WorkRequest } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ListScreen } from '@/src/components/list-screen';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useAll, useReady } from '@/src/data/use-records';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { useSearch } from '@/src/hooks/use-search';
import { RequestRow } from './request-row';

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const isDestination = useIsDestination('requests');
  const engine = useEngine();
  const { user } = useMe();
  const all = useAll('workRequest');
  const ready = useReady('workRequest');
  const [query, setQuery] = useState('');
  const mine = useMemo(
    () =>
      all
        .filter(({ createdBy }) => createdBy === user.id)
        .sort((a, b) => compareText(b.createdAt, a.createdAt)),
    [all, user.id],
  );
  const textOf = useCallback(
    ({ description, assetId }: WorkRequest) => {
      const asset = engine.records.get('asset', assetId);
      return `${description} ${asset ? assetLabel(asset) : ''}`;
    },
    [engine],
  );
  const found = useSearch(mine, query, textOf);

  return (
    <ListScreen
      title={t('list.title')}
      back={!isDestination}
      total={mine.length}
      search={{ value: query, onChange: setQuery, placeholder: t('list.search') }}
      items={found}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} />}
      loading={!ready}
      empty={
        mine.length > 0
          ? { icon: 'search', title: t('common:noMatches'), message: t('common:noMatchesHint') }
          : { icon: 'megaphone', title: t('list.empty'), message: t('list.emptyHint') }
      }
      onRefresh={() => engine.syncNow()}
      footer={<Button icon="add" label={t('list.add')} onPress={() => router.push('/request/new')} />}
    />
  );
}
