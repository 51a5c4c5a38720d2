import type { BarcodeFormat } from 'barcode-detector';
import { crashReports } from './crash-reports';
import type { WatchForDimLabels } from './dim-labels';

const BARS: BarcodeFormat[] = [
  'code_128',
  'code_39',
  'code_93',
  'codabar',
  'itf',
  'ean_13',
  'ean_8',
  'upc_a',
  'upc_e',
];
const EVERY_MS = 700;

function atTwiceTheBrightness(video: HTMLVideoElement): ImageData | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  context.globalCompositeOperation = 'lighter';
  context.drawImage(context.canvas, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/**
 * The decoder splits each row of pixels into black and white at one level, so beside a lamp or a white wall
 * a label in the shade is all black to it. Over-exposing the frame makes the label as white as the wall.
 */
export const watchForDimLabels: WatchForDimLabels = (preview, onRead) => {
  let watching = true;

  async function watch(): Promise<void> {
    const detector = new (await import('barcode-detector')).BarcodeDetector({ formats: BARS });
    while (watching) {
      await new Promise((resolve) => setTimeout(resolve, EVERY_MS));
      const video = preview instanceof HTMLElement ? preview.querySelector('video') : null;
      const frame = watching && video?.videoWidth ? atTwiceTheBrightness(video) : undefined;
      const codes = frame ? await detector.detect(frame) : [];
      for (const { rawValue } of codes) if (watching) onRead(rawValue);
    }
  }

  watch().catch(crashReports.reportError);
  return () => {
    watching = false;
  };
};
