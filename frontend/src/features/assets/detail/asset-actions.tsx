import { type Asset, can } from '@millwright/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/button';
import { Inline } from '@/src/components/inline';
import { useMe } from '@/src/data/use-me';
import { useList } from '@/src/data/use-records';
import { spacing } from '@/src/theme/tokens';

export function AssetActions({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('assets');
  const { role } = useMe().user;
  const [meter, ...otherMeters] = useList('meter', 'parent', asset.id);

  const actions: [string, Href][] = [[t('actions.request'), `/request/new?assetId=${asset.id}`]];
  if (can(role, 'maintain')) actions.push([t('actions.directHistory'), `/history/new?assetId=${asset.id}`]);
  if (meter)
    actions.push([
      t('actions.meter'),
      otherMeters.length > 0 ? `/meters?assetId=${asset.id}` : `/meter/${meter.id}`,
    ]);
  else if (asset.inspectionSopId) actions.push([t('actions.inspect'), `/inspection/new?assetId=${asset.id}`]);

  return (
    <Inline style={styles.row}>
      {actions.map(([label, screen]) => (
        <Button
          key={label}
          variant="outline"
          label={label}
          onPress={() => router.push(screen)}
          style={styles.action}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  // Slim enough for three to share one line at 320 dp.
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
