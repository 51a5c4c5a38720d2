import { type Asset, type AssetFigures, can, type TimelineFilter } from '@millwright/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Later } from '@/src/components/later';
import { WarningBanner } from '@/src/components/warning-banner';
import { useMe } from '@/src/data/use-me';
import { spacing } from '@/src/theme/tokens';
import { AssetLinks } from './asset-links';
import { AssetMeters } from './asset-meters';
import { FiguresSection } from './figures-section';
import { LastFix } from './last-fix';
import { OpenWork } from './open-work';
import { ScopeChoice } from './scope-choice';
import { StatusCard } from './status-card';
import { useComponentsCost } from './use-components-cost';
import type { Scope } from './use-scope';
import { WorkingNow } from './working-now';

interface AssetOverviewProps {
  asset: Asset;
  scope: Scope;
  figures: AssetFigures;
  figuresReady: boolean;
  onOpenRows: (filter: TimelineFilter) => void;
}

/** All that comes before the history. It is not drawn again as rows are fetched, searched or scrolled. */
export const AssetOverview = memo(function AssetOverview(props: AssetOverviewProps): ReactElement {
  const { asset, scope, figures, figuresReady, onOpenRows } = props;
  const { assetIds, familyIds } = scope;
  const maintains = can(useMe().user.role, 'maintain');
  const componentsCost = useComponentsCost(familyIds);
  return (
    <Box style={styles.overview}>
      <Box style={styles.state}>
        <StatusCard asset={asset} />
        <WarningBanner warnings={asset.warnings} />
      </Box>
      <WorkingNow assetId={asset.id} assetIds={familyIds} />
      {maintains && <ScopeChoice scope={scope} />}
      <OpenWork assetId={asset.id} assetIds={assetIds} familyIds={familyIds} />
      {figures.lastFix && <LastFix asset={asset} fix={figures.lastFix} />}
      <Later>
        <AssetMeters assetId={asset.id} />
        {figuresReady && figures.historyCount > 0 && (
          <FiguresSection
            figures={figures}
            withComponents={scope.value === 'components'}
            componentsCost={scope.value === 'asset' ? componentsCost : undefined}
            onOpen={onOpenRows}
            onOpenComponents={() => {
              scope.choose('components');
              onOpenRows({ status: 'approved' });
            }}
          />
        )}
        <AssetLinks asset={asset} />
      </Later>
    </Box>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  state: { gap: spacing.sm },
});
