import type { Asset } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/empty-state';
import { FormSection } from '@/src/components/form-section';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { WarningBanner } from '@/src/components/warning-banner';
import { useReady, useRecord } from '@/src/data/use-records';
import { AssetField } from '@/src/features/assets/asset-field';
import { inService } from '@/src/features/assets/asset-picker';
import { checklistKey } from './checklist';
import { ChecklistForm } from './checklist-form';

const isInspected = (asset: Asset): boolean => inService(asset) && asset.inspectionSopId !== undefined;

export function InspectionFormScreen({ assetId }: { assetId?: string }): ReactElement {
  const { t } = useTranslation('inspections');
  const asset = useRecord('asset', assetId);
  const sop = useRecord('sop', asset?.inspectionSopId);
  const ready = useReady('asset', 'sop');

  function checklist(): ReactElement {
    if (asset && sop) return <ChecklistForm key={checklistKey(asset.id, sop)} asset={asset} sop={sop} />;
    if (!ready) return <Loading />;
    if (!asset) return <EmptyState icon="clipboard" title={t('form.start')} message={t('form.startHint')} />;
    return (
      <Notice
        tone="info"
        title={t('form.noChecklist')}
        message={t('form.noChecklistHint')}
        actions={[
          { label: t('form.report'), onPress: () => router.replace(`/request/new?assetId=${asset.id}`) },
        ]}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={sop?.title}
      pinned={<WarningBanner warnings={asset?.warnings ?? []} />}
    >
      <FormSection step={1} title={t('form.equipment')}>
        <AssetField
          value={assetId}
          accepts={isInspected}
          onChange={(id) => router.setParams({ assetId: id })}
        />
      </FormSection>
      {checklist()}
    </Screen>
  );
}
