import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '@/src/device/file-types';
import { PhotoCamera } from './photo-camera';
import { SourceButton } from './source-button';

export interface TakePhotoButtonProps {
  disabled: boolean;
  onTake(take: () => Promise<PickedFile[]>): void;
}

/** The camera opens inside the app, so Android has no occasion to close the app behind it. */
export function TakePhotoButton({ disabled, onTake }: TakePhotoButtonProps): ReactElement {
  const { t } = useTranslation('attachments');
  const [open, setOpen] = useState(false);

  function finish(photo: PickedFile): void {
    setOpen(false);
    onTake(async () => [photo]);
  }

  return (
    <>
      <SourceButton icon="camera" label={t('takePhoto')} disabled={disabled} onPress={() => setOpen(true)} />
      {open && <PhotoCamera onTaken={finish} onClose={() => setOpen(false)} />}
    </>
  );
}
