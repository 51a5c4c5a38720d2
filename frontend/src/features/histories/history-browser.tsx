import type { WorkHistory } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, type ListScreenProps } from '@/src/components/list-screen';
import { SplitView } from '@/src/components/split-view';
import { useEngine } from '@/src/data/use-engine';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useSelection } from '@/src/hooks/use-selection';
import { HistoryRow } from './history-row';
import { HistoryScreen } from './history-screen';

interface HistoryBrowserProps extends Omit<ListScreenProps<WorkHistory>, 'keyOf' | 'renderItem'> {
  remarkOn?: (history: WorkHistory) => string | undefined;
}

/** A list of histories that opens one beside it on a tablet, and over it on a phone. */
export function HistoryBrowser({ remarkOn, onRefresh, ...list }: HistoryBrowserProps): ReactElement {
  const { t } = useTranslation('histories');
  const engine = useEngine();
  const wide = useIsWide();
  const [selectedId, setSelectedId] = useSelection();
  return (
    <SplitView
      placeholder={list.items.length > 0 && t('pickOne')}
      detail={selectedId && <HistoryScreen key={selectedId} id={selectedId} />}
      list={
        <ListScreen
          {...list}
          onRefresh={() => Promise.all([engine.syncNow(), onRefresh?.()])}
          keyOf={({ id }) => id}
          extraData={wide && selectedId}
          renderItem={(history) => (
            <HistoryRow
              history={history}
              remark={remarkOn?.(history)}
              selected={wide && history.id === selectedId}
              onPress={() => (wide ? setSelectedId(history.id) : router.push(`/history/${history.id}`))}
            />
          )}
        />
      }
    />
  );
}
