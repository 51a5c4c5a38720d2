import { type Asset, assetLabel, isOutstanding } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Chip } from '@/src/components/chip';
import { Row } from '@/src/components/row';
import { useList } from '@/src/data/use-records';
import { spacing } from '@/src/theme/tokens';
import { describeAsset } from './asset-listing';

interface EquipmentRowProps {
  asset: Asset;
  selected: boolean;
  onOpen: (asset: Asset) => void;
  onBrowse: (asset: Asset) => void;
}

export function EquipmentRow({ asset, selected, onOpen, onBrowse }: EquipmentRowProps): ReactElement {
  const { t } = useTranslation('assets');
  const components = useList('asset', 'parent', asset.id).length;
  const openJobs = useList('workOrder', 'parent', asset.id).filter(isOutstanding).length;
  return (
    <Row
      {...describeAsset(asset)}
      note={openJobs > 0 ? t('list.openJobs', { count: openJobs }) : undefined}
      noteTone="amber"
      selected={selected}
      onPress={() => onOpen(asset)}
      trailing={
        components > 0 && (
          <Box style={styles.components}>
            <Chip
              icon="git-branch"
              label={String(components)}
              accessibilityLabel={t('list.browse', { count: components, asset: assetLabel(asset) })}
              onPress={() => onBrowse(asset)}
            />
          </Box>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ components: { padding: spacing.xs } });
