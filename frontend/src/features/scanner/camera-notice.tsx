import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { openSettings } from '@/src/device/settings';
import type { CameraControl } from '@/src/device/use-camera';

interface CameraNoticeProps {
  camera: CameraControl;
  /** What the user can do without the camera. */
  instead: string;
}

/** Why there is no picture, and the way to get one. Nothing while the camera works. */
export function CameraNotice({ camera: { state, retry }, instead }: CameraNoticeProps): ReactElement | null {
  const { t } = useTranslation(['device', 'common']);
  if (state === 'granted' || state === 'starting') return null;

  const tryAgain = { label: t('common:retry'), onPress: retry };
  const remedies = {
    denied: [{ label: t('camera.allow'), onPress: retry }],
    blocked: [openSettings ? { label: t('openSettings'), onPress: () => void openSettings?.() } : tryAgain],
    failed: [tryAgain],
    missing: [],
    insecure: [],
  };
  const blockedInBrowser = state === 'blocked' && !openSettings;

  return (
    <Notice
      tone={state === 'missing' ? 'info' : 'warning'}
      icon="videocam-off"
      title={t(`camera.${state}`)}
      message={blockedInBrowser ? `${t('camera.blockedInBrowser')} ${instead}` : instead}
      actions={remedies[state]}
    />
  );
}
