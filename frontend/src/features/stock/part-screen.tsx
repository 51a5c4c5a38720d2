import type { Part } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { useFormat } from '@/src/data/use-format';
import { useAll, useList, useReady, useRecord } from '@/src/data/use-records';
import { inCodeOrder } from '@/src/features/assets/asset-listing';
import { RecentTransactions } from './recent-transactions';
import { StockFacts } from './stock-facts';

export function PartScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('stock');
  const part = useRecord('part', id);
  const ready = useReady('part', 'store', 'stockLevel', 'transaction');
  if (part && ready) return <PartStock part={part} />;
  return (
    <Screen title={t('part.title')}>
      {ready ? (
        <EmptyState icon="help" title={t('part.missing')} message={t('part.missingHint')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function PartStock({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const levels = useList('stockLevel', 'parent', part.id);
  const stores = inCodeOrder(useAll('store')).filter(({ id }) =>
    levels.some(({ storeId }) => storeId === id),
  );
  return (
    <Screen
      title={part.name}
      subtitle={t('price', { code: part.code, price: format.money(part.unitCost), uom: part.uom })}
      footer={
        <Button
          icon="swap-horizontal"
          label={t('part.transact')}
          onPress={() => router.push({ pathname: '/transaction/new', params: { partId: part.id } })}
        />
      }
    >
      {stores.length === 0 && <Notice tone="info" message={t('part.notStocked')} />}
      {stores.map(({ id, name }) => (
        <Section key={id} title={name}>
          <StockFacts part={part} storeId={id} />
        </Section>
      ))}
      <RecentTransactions part={part} />
    </Screen>
  );
}
