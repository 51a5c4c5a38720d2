import { assetLabel, type WorkRequest } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { useDelivery } from '@/src/data/use-delivery';
import { useFormat } from '@/src/data/use-format';
import { useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { requestPill } from './request-look';

interface RequestRowProps {
  request: WorkRequest;
  /** The asset on screen, which the row then need not name. */
  assetId?: string;
}

export function RequestRow({ request, assetId }: RequestRowProps): ReactElement {
  const { t } = useTranslation(['requests', 'jobs']);
  const format = useFormat();
  const asset = useRecord('asset', request.assetId === assetId ? undefined : request.assetId);
  const delivery = useDelivery(request.id);
  const pill = requestPill(request);
  const count = request.photoKeys.length;
  return (
    <Row
      icon="megaphone"
      tone={pill.tone}
      title={request.description}
      subtitle={dotted([
        asset && assetLabel(asset),
        format.personName(request.createdBy),
        format.day(request.createdAt),
      ])}
      pill={pill}
      note={delivery ? t('unsent') : request.declineReason}
      figure={t('jobs:priority', { priority: request.priority })}
      figureCaption={count > 0 ? t('photos', { count }) : undefined}
      onPress={() => router.push(`/request/${request.id}`)}
    />
  );
}
