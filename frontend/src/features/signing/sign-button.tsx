import type { Signature } from '@millwright/domain';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useIsCompact } from '@/src/hooks/use-is-compact';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { spacing } from '@/src/theme/tokens';
import { FailureNotice } from './failure-notice';
import { useSignatory } from './use-signatory';
import { useSigner } from './use-signer';
import { useSigningState } from './use-signing-state';

interface SignButtonProps {
  label: string;
  /** What the prompt says is being signed. */
  reason?: string;
  /** Runs first, so that nobody signs a form that cannot be saved. */
  validate?(): boolean | Promise<boolean>;
  onSigned(signature: Signature): unknown;
  caption?: string;
  variant?: 'primary' | 'danger';
  disabled?: boolean;
}

/** A face, or a finger already on the reader, can answer the prompt between the two halves of a double tap. */
const DOUBLE_TAP_MS = 700;

export function SignButton({
  reason,
  validate,
  onSigned,
  caption,
  ...button
}: SignButtonProps): ReactElement {
  const { subtitle } = useSignatory();
  const { sign, failure } = useSigner();
  const { run, busy, error } = useSingleRun();
  const icon = useSigningState()?.status === 'pin' ? 'keypad' : 'finger-print';
  const compact = useIsCompact();
  const lastSigningBegan = useRef(0);

  async function signAndCommit(): Promise<void> {
    const began = Date.now();
    if (Math.abs(began - lastSigningBegan.current) < DOUBLE_TAP_MS) return;
    if (validate && !(await validate())) return;
    const signature = await sign(reason ?? button.label);
    if (!signature) return;
    lastSigningBegan.current = began;
    await onSigned(signature);
  }

  return (
    <Box style={compact ? styles.tight : styles.column}>
      {failure ? <FailureNotice failure={failure} /> : null}
      {error ? <Notice tone="error" message={error} /> : null}
      <Button {...button} icon={icon} busy={busy} onPress={() => run(signAndCommit)} />
      <Box style={styles.captions}>
        <Text variant="caption" numberOfLines={1} style={styles.caption}>
          {subtitle}
        </Text>
        {caption && !compact ? (
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  tight: { gap: spacing.xs },
  captions: { alignItems: 'center' },
  caption: { textAlign: 'center' },
});
