import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { imageFile } from './image-manipulator';

export const permission = { granted: true, canAskAgain: true };

export const Camera = {
  requestCameraPermissionsAsync: async () => permission,
  getCameraPermissionsAsync: async () => permission,
};

/** Tests show it a code by firing `barcodeScanned` at the element with the test id `camera`. */
export function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: imageFile({ width: 4032, height: 3024, gps: '51.5,-0.1' }) }),
  }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
