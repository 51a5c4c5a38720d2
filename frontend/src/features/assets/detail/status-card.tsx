import { type Asset, assetLabel, can } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Inline } from '@/src/components/inline';
import { Notice } from '@/src/components/notice';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { showToast } from '@/src/components/toast';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { useWhen } from '@/src/features/work/use-when';
import { sizes, spacing } from '@/src/theme/tokens';
import { assetPill } from '../asset-status';

export function StatusCard({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('assets');
  const { user } = useMe();
  const { submit, error } = useSubmit();
  const { moment } = useWhen();
  const down = asset.status === 'down';
  const retired = asset.status === 'retired';

  const mark = (status: 'active' | 'down'): Promise<boolean> =>
    submit({ entity: 'asset', op: 'update', payload: { id: asset.id, status } });

  async function toggle(): Promise<void> {
    if (!(await mark(down ? 'active' : 'down'))) return;
    showToast({
      message: t(down ? 'state.markedRunning' : 'state.markedDown', { asset: assetLabel(asset) }),
      // Marking it down again would not bring back the time at which it stopped.
      onUndo: down ? undefined : () => void mark('active'),
    });
  }

  const detail = retired
    ? t('state.retiredHint')
    : asset.downSince && t('state.downSince', { when: moment(asset.downSince) });
  return (
    <>
      <Card flush tone={down ? 'red' : undefined} testID="asset-status">
        <Inline style={styles.line}>
          <Box style={styles.pill}>
            <StatusPill {...assetPill(asset)} />
          </Box>
          <Text variant="caption" style={styles.detail}>
            {detail}
          </Text>
          {!retired && can(user.role, 'maintain') && (
            <Button
              variant="text"
              label={t(down ? 'state.markRunning' : 'state.markDown')}
              onPress={() => void toggle()}
            />
          )}
        </Inline>
      </Card>
      {error ? <Notice tone="error" message={error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.target, alignContent: 'center', paddingLeft: spacing.md, rowGap: 0 },
  pill: { paddingVertical: spacing.sm },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 56 },
});
