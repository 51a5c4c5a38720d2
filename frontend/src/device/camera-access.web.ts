import { preloadBarcodeReader } from './barcode-reader';
import type * as phone from './camera-access';

async function permission(ask: boolean): Promise<phone.CameraAccess> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'granted') return 'granted';
  if (state === 'denied') return 'blocked';
  if (!ask) return 'denied';

  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return permission(false);
    throw error;
  }
}

export const cameraAccess: typeof phone.cameraAccess = async (ask) => {
  if (!isSecureContext) return 'insecure';
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(({ kind }) => kind === 'videoinput')) return 'missing';

  const access = await permission(ask);
  if (access === 'granted') await preloadBarcodeReader();
  return access;
};
