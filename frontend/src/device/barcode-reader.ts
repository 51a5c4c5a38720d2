/** Phones have their barcode reader built in. */
export async function preloadBarcodeReader(): Promise<void> {}
