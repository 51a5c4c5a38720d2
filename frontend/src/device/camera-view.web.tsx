import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import type { CameraProps } from './camera-view';
import { watchBarcodes } from './watch-barcodes';

/** A browser's default of 640 × 480 leaves the bars of a small label under a pixel wide. */
const BACK_CAMERA = { facingMode: 'environment', width: 1280, height: 720 };

/**
 * For scanning only: a browser takes photos with its file chooser. Not expo-camera's web view, which leaves
 * the camera on for good if it is closed while the camera is starting.
 */
export function LiveCamera({ torch, onBarcode, onFailure }: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const report = useEffectEvent((text: string) => onBarcode?.([text]));
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    const failUnlessClosed = (): void => void (signal.aborted || fail());

    async function scan(view: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
      const [camera] = stream.getVideoTracks();
      try {
        camera?.addEventListener('ended', failUnlessClosed);
        view.srcObject = stream;
        setTrack(camera);
        await watchBarcodes(view, signal, (text) => report(text));
      } finally {
        camera?.stop();
      }
    }

    if (video.current) scan(video.current).catch(failUnlessClosed);
    return () => closing.abort();
  }, []);

  useEffect(() => {
    // A camera with no torch may refuse, and still scans.
    track
      ?.applyConstraints({ ...BACK_CAMERA, advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => undefined);
  }, [track, torch]);

  const facesUser = track?.getSettings().facingMode !== 'environment';
  return <video ref={video} autoPlay muted playsInline aria-hidden style={facesUser ? mirrored : filling} />;
}

const filling: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const mirrored: CSSProperties = { ...filling, transform: 'scaleX(-1)' };
