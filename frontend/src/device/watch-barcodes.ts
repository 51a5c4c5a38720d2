import type { BarcodeFormat } from 'barcode-detector';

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
const GRIDS: BarcodeFormat[] = ['qr_code', 'data_matrix', 'aztec', 'pdf417'];
const REST_MS = 150;

/**
 * The decoder splits each row of pixels into black and white at one level, so beside a lamp or a white wall
 * a label in the shade is all black to it. Over-exposing the frame makes the label as white as the wall.
 */
function overExposed(video: HTMLVideoElement): ImageData {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser cannot draw images');
  context.drawImage(video, 0, 0);
  context.globalCompositeOperation = 'lighter';
  context.drawImage(context.canvas, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Reports the codes in a browser's playing video until aborted. `preloadBarcodeReader` must have finished. */
export async function watchBarcodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onRead: (text: string) => void,
): Promise<void> {
  const [anyCode, bars] = [
    new BarcodeDetector({ formats: [...GRIDS, ...BARS] }),
    new BarcodeDetector({ formats: BARS }),
  ];
  for (let look = 0; !signal.aborted; look++) {
    if (video.readyState >= video.HAVE_CURRENT_DATA) {
      const codes = await (look % 2 ? bars.detect(overExposed(video)) : anyCode.detect(video));
      for (const { rawValue } of codes) if (!signal.aborted) onRead(rawValue);
    }
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  }
}
