import { hasKnownCost, type WorkHistory } from '@millwright/domain';
import type { ReactElement } from 'react';
import { Columns } from '@/src/components/columns';
import { FigureTile } from '@/src/components/figure-tile';
import { useWording } from './use-wording';

export function HistoryTiles({ history }: { history: WorkHistory }): ReactElement {
  const { t, format } = useWording();
  const { imported, minutes } = history;
  const costed = hasKnownCost(history);
  const split = { labour: format.money(history.labourCost), parts: format.money(history.partsCost) };
  const labour =
    minutes > 0 ? t('record.labourTime', { time: format.minutes(minutes) }) : t('record.noLabour');
  return (
    <Columns>
      <FigureTile
        label={t('record.cost')}
        value={costed ? format.money(history.cost) : '–'}
        caption={
          imported
            ? t(costed ? 'record.costImported' : 'record.noCostImported')
            : t('record.costSplit', split)
        }
        testID="history-cost"
      />
      <FigureTile
        tone="amber"
        label={t(history.supplements ? 'record.extraDowntime' : 'record.downtime')}
        value={format.minutes(history.downtimeMinutes)}
        caption={imported ? undefined : labour}
        testID="history-downtime"
      />
    </Columns>
  );
}
