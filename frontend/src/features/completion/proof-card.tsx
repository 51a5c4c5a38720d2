import { assetLabel, limits, type Asset } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { IconDisc } from '@/src/components/icon-disc';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { spacing } from '@/src/theme/tokens';
import type { Proof } from './completion-draft';

interface ProofCardProps {
  asset: Asset;
  proof: Proof | undefined;
  /** There was a scan, which no longer counts. */
  ranOut: boolean;
  onScanInstead: () => void;
}

/** How the asset was confirmed, as the approver will see it. */
export function ProofCard({ asset, proof, ranOut, onScanInstead }: ProofCardProps): ReactElement {
  const { t } = useTranslation(['completion', 'histories']);
  const format = useFormat();
  if (!proof) {
    return (
      <Notice
        tone="warning"
        icon="scan"
        title={t(ranOut ? 'review.expired' : 'review.unconfirmed')}
        message={t('review.expiredHint', { minutes: limits.scanValidMinutes })}
      />
    );
  }

  const { confirmation } = proof;
  const look =
    confirmation.method === 'override'
      ? ({
          icon: 'key',
          tone: 'amber',
          title: t('histories:overriddenBy', { name: format.personName(confirmation.by) }),
          detail: `${assetLabel(asset)} · ${confirmation.reason}`,
        } as const)
      : ({
          icon: 'checkmark',
          tone: 'green',
          title: t('review.confirmed', { asset: assetLabel(asset) }),
          detail: `${t(`histories:confirmedBy.${confirmation.method}`)}, ${format.time(confirmation.at)}`,
        } as const);
  return (
    <Card tone={look.tone}>
      <Box role="status" style={styles.row}>
        <IconDisc icon={look.icon} tone={look.tone} />
        <Box style={styles.words}>
          <Text variant="strong">{look.title}</Text>
          <Text variant="caption">{look.detail}</Text>
        </Box>
      </Box>
      {proof.payload.overrideReason ? (
        <Button variant="outline" icon="scan" label={t('review.scanInstead')} onPress={onScanInstead} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
