import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { router } from 'expo-router';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Screen } from '@/src/components/screen';
import { useReady, useRecord } from '@/src/data/use-records';
import { AssetDetail } from './asset-detail';

export function AssetScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('assets');
  const asset = useRecord('asset', id);
  const ready = useReady('asset');
  if (asset) return <AssetDetail key={id} asset={asset} />;

  return (
    <Screen title={t('asset')}>
      {ready ? (
        <EmptyState
          icon="help"
          title={t('missing.title')}
          message={t('missing.message')}
          action={
            <Button variant="outline" label={t('findAsset')} onPress={() => router.replace('/equipment')} />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
