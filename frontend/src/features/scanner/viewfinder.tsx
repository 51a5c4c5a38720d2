import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/src/components/box';
import { Text } from '@/src/components/text';
import { Camera } from '@/src/device/camera';
import { useCamera } from '@/src/device/use-camera';
import { colors, radii, spacing } from '@/src/theme/tokens';
import { CameraNotice } from './camera-notice';
import type { Verdict } from './scan';
import { TorchButton } from './torch-button';

interface ViewfinderProps {
  verdict: Verdict | undefined;
  onBarcode(readings: string[]): void;
}

const frameColors = { right: colors.green, wrong: colors.red, none: colors.text };

/** Leaves room below for a message and the buttons, on a small phone too. */
function useViewfinderHeight(): number {
  const { height } = useWindowDimensions();
  return Math.max(180, Math.min(400, height - 470));
}

/** Holds the viewfinder's place while the scanner is paused, so that nothing below it jumps. */
export function RestingViewfinder(): ReactElement {
  return <Box style={[styles.window, { height: useViewfinderHeight() }]} />;
}

export function Viewfinder({ verdict, onBarcode }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['scanner', 'device']);
  const camera = useCamera();
  const [torch, setTorch] = useState(false);
  const height = useViewfinderHeight();
  const live = camera.state === 'granted';
  if (!live && camera.state !== 'starting')
    return <CameraNotice camera={camera} instead={t('withoutCamera')} />;

  return (
    <Box style={[styles.window, { height }]}>
      {live && <Camera torch={torch} onBarcode={onBarcode} onFailure={camera.fail} />}
      <Box
        accessible
        role="img"
        aria-label={t(`frame.${verdict ?? 'none'}`)}
        style={[styles.frame, { height: height * 0.56, borderColor: frameColors[verdict ?? 'none'] }]}
      />
      <Box style={styles.hint}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {t(live ? 'aim' : 'device:camera.starting')}
        </Text>
      </Box>
      {live && (
        <Box style={styles.torch}>
          <TorchButton on={torch} onChange={setTorch} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
  },
  // The dark halo keeps the frame visible against a white label.
  frame: {
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.xl,
    boxShadow: '0 0 0 1000px rgba(0,0,0,0.35)',
  },
  hint: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
