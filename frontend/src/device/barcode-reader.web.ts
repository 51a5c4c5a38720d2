import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as phone from './barcode-reader';
import { once } from './once';

/** Loads the camera's code and its decoder from our own server. Left alone, expo-camera would ask a CDN. */
export const preloadBarcodeReader: typeof phone.preloadBarcodeReader = once(async () => {
  const [reader] = await Promise.all([import('barcode-detector'), import('./camera-view')]);
  // The library would otherwise remember an earlier failure to load.
  reader.purgeZXingModule();
  await reader.prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true });
});
