import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Camera, type CameraHandle } from '@/src/device/camera';
import type { PickedFile } from '@/src/device/file-types';
import { useCamera } from '@/src/device/use-camera';
import { CameraNotice } from '@/src/features/scanner/camera-notice';
import { TorchButton } from '@/src/features/scanner/torch-button';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { spacing } from '@/src/theme/tokens';
import { FullScreen } from './full-screen';

interface PhotoCameraProps {
  onTaken(photo: PickedFile): void;
  onClose(): void;
}

export function PhotoCamera({ onTaken, onClose }: PhotoCameraProps): ReactElement {
  const { t } = useTranslation('attachments');
  const camera = useCamera();
  const shutter = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const { run, busy, error } = useSingleRun();
  const live = camera.state === 'granted';

  async function take(): Promise<void> {
    if (shutter.current) onTaken(await shutter.current.takePhoto());
  }

  const controls = (
    <>
      <Button
        label={t('shutter')}
        icon="camera"
        busy={busy}
        disabled={!ready}
        onPress={() => run(take)}
        style={styles.shutter}
      />
      <TorchButton on={torch} onChange={setTorch} />
    </>
  );

  return (
    <FullScreen title={t('camera')} onClose={onClose} controls={live && controls}>
      {live && <Camera ref={shutter} torch={torch} onReady={() => setReady(true)} onFailure={camera.fail} />}
      <Box style={styles.notices}>
        <CameraNotice camera={camera} instead={t('withoutCamera')} />
        {error ? <Notice tone="error" message={error} /> : null}
      </Box>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  shutter: { flex: 1 },
  notices: { padding: spacing.lg },
});
