import { assetLabel, hasKnownCost, type WorkHistory } from '@millwright/domain';
import type { ReactElement } from 'react';
import { Row } from '@/src/components/row';
import { useDelivery } from '@/src/data/use-delivery';
import { useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { historyName } from './describe-history';
import { useHistoryLook } from './use-history-look';
import { useWording } from './use-wording';

interface HistoryRowProps {
  history: WorkHistory;
  onPress: () => void;
  selected?: boolean;
  /** Said beside the status, in place of who completed it. */
  remark?: string;
}

export function HistoryRow({ history, onPress, selected, remark }: HistoryRowProps): ReactElement {
  const wording = useWording();
  const { t, format, nameOf } = wording;
  const asset = useRecord('asset', history.assetId);
  const delivery = useDelivery(history.id);
  const look = useHistoryLook()(history);
  const named = history.number ?? history.reference ?? history.supplements;
  const name = named
    ? historyName(wording, history)
    : t(`kind.short.${history.imported ? 'imported' : history.type}`);
  const warning = delivery ? t(`delivery.${delivery}`) : remark;
  return (
    <Row
      {...look}
      title={history.description}
      subtitle={dotted([name, asset && assetLabel(asset)])}
      note={warning ?? nameOf(history.completedBy)}
      noteTone={delivery === 'refused' ? 'red' : warning ? 'amber' : undefined}
      figure={hasKnownCost(history) && format.money(history.cost)}
      figureCaption={format.day(history.completedAt)}
      chevron={false}
      onPress={onPress}
      selected={selected}
      testID="history-row"
    />
  );
}
