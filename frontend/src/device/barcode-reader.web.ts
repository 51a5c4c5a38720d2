import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as phone from './barcode-reader';
import { once } from './once';

/**
 * Loads the camera's code, and a decoder that becomes `BarcodeDetector` where the browser has none. It comes
 * from our own server: left alone, the library would ask a CDN.
 */
export const preloadBarcodeReader: typeof phone.preloadBarcodeReader = once(async () => {
  const [reader] = await Promise.all([import('barcode-detector'), import('./camera-view')]);
  // The library would otherwise remember an earlier failure to load.
  reader.purgeZXingModule();
  await reader.prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true });
});
