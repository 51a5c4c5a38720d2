import { assetLabel, type WorkHistory } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { useRecord } from '@/src/data/use-records';

export function ReturnedHistoryRow({ history }: { history: WorkHistory }): ReactElement {
  const { t } = useTranslation('jobs');
  const asset = useRecord('asset', history.assetId);
  const kind = t(history.supplements ? 'list.lateWork' : 'list.directHistory');
  return (
    <Row
      icon="arrow-undo"
      tone="red"
      title={history.description}
      subtitle={asset ? `${kind} · ${assetLabel(asset)}` : kind}
      pill={{ label: t('status.returned'), tone: 'red' }}
      note={history.rejectReason}
      onPress={() => router.push(`/history/${history.id}/edit`)}
    />
  );
}
