import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import type { Timeline } from './use-timeline';

interface HistoryEndingProps {
  timeline: Timeline;
  /** How many histories there are in all. Unknown to a requester, and until the figures have arrived. */
  total?: number;
  ownOnly: boolean;
  /** Given while a search or filter is on. */
  onClear?: () => void;
}

/** What follows the last row. It says that there is nothing only when that is known. */
export function HistoryEnding({
  timeline,
  total,
  ownOnly,
  onClear,
}: HistoryEndingProps): ReactElement | null {
  const { t } = useTranslation(['assets', 'common']);
  const { entries, beyond, reach, loading, error, retry } = timeline;
  const empty = entries.length + beyond.length === 0;

  if (error) {
    return (
      <Notice
        tone="warning"
        message={error}
        actions={[{ label: t('common:retry'), onPress: () => void retry() }]}
      />
    );
  }
  if (loading) return <Loading />;
  if (reach !== 'all') {
    const missing = (
      <Notice
        tone="info"
        icon="cloud-offline"
        title={empty && !onClear && total ? t('history.notLoaded') : undefined}
        message={t(onClear ? 'history.searchedDevice' : 'history.olderNeedsServer')}
      />
    );
    if (!empty || onClear || total !== 0) return missing;
    return <EmptyState icon="time" title={t('history.none')} message={t('history.noneOffline')} />;
  }
  if (!empty) return null;
  if (onClear) {
    return (
      <EmptyState
        icon="search"
        title={t('common:noMatches')}
        message={t('history.noMatchesHint')}
        action={<Button variant="outline" label={t('history.clear')} onPress={onClear} />}
      />
    );
  }
  return ownOnly ? (
    <EmptyState icon="megaphone" title={t('history.noneOwn')} />
  ) : (
    <EmptyState icon="time" title={t('history.none')} message={t('history.noneHint')} />
  );
}
