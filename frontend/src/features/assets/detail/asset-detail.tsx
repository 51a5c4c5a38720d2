import { type Asset, assetLabel, can, type TimelineFilter } from '@millwright/domain';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { Screen } from '@/src/components/screen';
import { useMe } from '@/src/data/use-me';
import { useReady } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { HistoryList, type HistoryListHandle } from '../timeline/history-list';
import { useHistoryFilter } from '../timeline/use-history-filter';
import { AssetActions } from './asset-actions';
import { AssetOverview } from './asset-overview';
import { ScopeChoice } from './scope-choice';
import { useFigures } from './use-figures';
import { useScope } from './use-scope';
import { useShareHistory } from './use-share-history';

export function AssetDetail({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('assets');
  const maintains = can(useMe().user.role, 'maintain');
  const scope = useScope(asset);
  const search = useHistoryFilter();
  const figures = useFigures(scope.assetIds);
  const figuresReady = useReady('assetSummary', 'workHistory') && maintains;
  const view = { asset, scope: scope.value, assetIds: scope.assetIds, filter: search.filter };
  const { share, busy } = useShareHistory(view, figures);

  const history = useRef<HistoryListHandle>(null);
  const { replace } = search;
  const openRows = useCallback(
    (filter: TimelineFilter) => {
      replace(filter);
      history.current?.showRows();
    },
    [replace],
  );

  return (
    <Screen
      scroll={false}
      title={assetLabel(asset)}
      subtitle={dotted([asset.location, scope.parent && t('partOf', { parent: scope.parent.name })])}
      action={
        maintains && (
          <IconButton
            icon="share-outline"
            label={t('actions.share')}
            disabled={busy}
            onPress={() => history.current && share(history.current.timeline)}
          />
        )
      }
      footer={asset.status !== 'retired' && <AssetActions asset={asset} />}
      testID="asset-screen"
    >
      <HistoryList
        ref={history}
        {...{ view, search }}
        total={figuresReady ? figures.historyCount : undefined}
        scopeChoice={<ScopeChoice scope={scope} showLabel />}
        overview={<AssetOverview {...{ asset, scope, figures, figuresReady }} onOpenRows={openRows} />}
      />
    </Screen>
  );
}
