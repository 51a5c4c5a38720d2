import { Camera } from 'expo-camera';

/** `denied` may be asked again; `blocked` can only be changed in the system's or the browser's settings. */
export type CameraAccess = 'granted' | 'denied' | 'blocked' | 'missing' | 'insecure';

/** Shows the system's permission dialog only when `ask` is set. */
export async function cameraAccess(ask: boolean): Promise<CameraAccess> {
  const { granted, canAskAgain } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
