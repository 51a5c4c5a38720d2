import { compareText, type Part, type Transaction } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/src/components/box';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { TimelineRow } from '@/src/components/timeline-row';
import { useFormat } from '@/src/data/use-format';
import { useList, useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { DeliveryPill } from '@/src/features/sync/delivery-pill';

const mostShown = 20;

const looks = {
  issue: { icon: 'arrow-up', tone: 'amber' },
  receipt: { icon: 'arrow-down', tone: 'green' },
  return: { icon: 'arrow-undo', tone: 'blue' },
  adjustment: { icon: 'options', tone: 'neutral' },
} as const;

export function RecentTransactions({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation('stock');
  const all = useList('transaction', 'parent', part.id);
  const shown = [...all].sort((a, b) => compareText(b.at, a.at)).slice(0, mostShown);
  return (
    <Section
      title={t('part.recent')}
      aside={all.length > mostShown ? t('part.latest', { count: mostShown }) : undefined}
    >
      {shown.length === 0 && <Text tone="neutral">{t('part.noneRecent')}</Text>}
      <Box>
        {shown.map((transaction, index) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            uom={part.uom}
            first={index === 0}
            last={index === shown.length - 1}
          />
        ))}
      </Box>
    </Section>
  );
}

interface TransactionRowProps {
  transaction: Transaction;
  uom: string;
  first: boolean;
  last: boolean;
}

function TransactionRow({ transaction, uom, ...place }: TransactionRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { id, type, qty, storeId, jobId, userId, at } = transaction;
  const store = useRecord('store', storeId);
  const job = useRecord('workOrder', jobId);
  return (
    <TimelineRow
      {...looks[type]}
      {...place}
      title={t(`moved.${type}`, { qty: format.quantity(qty, uom) })}
      subtitle={dotted([store?.name, job?.number, userId && format.personName(userId)])}
      when={format.dateTime(at)}
    >
      <DeliveryPill recordId={id} />
    </TimelineRow>
  );
}
