import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { takePhotoWithCameraApp } from '@/src/device/pickers';
import { SourceButton } from './source-button';
import type { TakePhotoButtonProps } from './take-photo-button';

export function TakePhotoButton({ disabled, onTake }: TakePhotoButtonProps): ReactElement {
  const { t } = useTranslation('attachments');
  return (
    <SourceButton
      icon="camera"
      label={t('takePhoto')}
      disabled={disabled}
      onPress={() => onTake(takePhotoWithCameraApp)}
    />
  );
}
