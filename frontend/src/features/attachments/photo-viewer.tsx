import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import type { AttachedFile } from './attached-file';
import { FullScreen } from './full-screen';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  photos: readonly AttachedFile[];
  /** The photo to start on. */
  index: number;
  onClose(): void;
}

export function PhotoViewer({ photos, index, onClose }: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation('attachments');
  const [view, setView] = useState({ index, zoomed: false });
  const shown = Math.min(view.index, photos.length - 1);
  const photo = photos[shown];
  if (!photo) return null;

  const title = t('photoOf', { number: shown + 1, total: photos.length });
  const step = (by: number): void =>
    setView({ index: (shown + by + photos.length) % photos.length, zoomed: false });
  const several = photos.length > 1;
  const controls = (
    <>
      {several && <IconButton icon="chevron-back" label={t('previous')} onPress={() => step(-1)} />}
      <IconButton
        icon={view.zoomed ? 'contract' : 'expand'}
        label={t(view.zoomed ? 'zoomOut' : 'zoomIn')}
        onPress={() => setView({ index: shown, zoomed: !view.zoomed })}
      />
      {several && <IconButton icon="chevron-forward" label={t('next')} onPress={() => step(1)} />}
    </>
  );

  return (
    <FullScreen title={title} onClose={onClose} controls={controls}>
      <ZoomablePhoto storageKey={photo.storageKey} label={title} zoomed={view.zoomed} />
    </FullScreen>
  );
}
