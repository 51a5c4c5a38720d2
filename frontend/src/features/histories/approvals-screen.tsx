import { isOwnHistory, oldestFirst, type WorkHistory } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/src/data/use-me';
import { useAll, useReady } from '@/src/data/use-records';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { HistoryBrowser } from './history-browser';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation('histories');
  const isDestination = useIsDestination('approvals');
  const { user } = useMe();
  const ready = useReady('workHistory');
  const pending = oldestFirst(
    useAll('workHistory').filter(({ status }) => status === 'pending_approval'),
    ({ completedAt }) => completedAt,
  );
  const isOwn = (history: WorkHistory): boolean => isOwnHistory(history, user.id);
  const toDecide = pending.filter((history) => !isOwn(history));

  const remarkOn = (history: WorkHistory): string | undefined => {
    if (isOwn(history)) return t('approvals.own');
    return history.flags.length > 0 ? t('toCheck', { count: history.flags.length }) : undefined;
  };
  return (
    <HistoryBrowser
      title={t('approvals.title')}
      back={!isDestination}
      subtitle={toDecide.length > 0 ? t('approvals.waiting', { count: toDecide.length }) : undefined}
      items={[...toDecide, ...pending.filter(isOwn)]}
      remarkOn={remarkOn}
      loading={!ready}
      empty={{ icon: 'checkmark-done', title: t('approvals.empty'), message: t('approvals.emptyHint') }}
    />
  );
}
