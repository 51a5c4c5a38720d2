import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PickedFile } from './file-types';
import { PHOTO_MIME } from './photo-format';

export interface CameraHandle {
  takePhoto(): Promise<PickedFile>;
}

export interface CameraProps {
  torch: boolean;
  /** Called for every frame that shows a code, with each form in which the platform reports it. */
  onBarcode?(readings: string[]): void;
  onReady?(): void;
  onFailure(): void;
  ref?: Ref<CameraHandle>;
}

const BARCODES: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
  ],
};

export function LiveCamera({ torch, onBarcode, onReady, onFailure, ref }: CameraProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await camera.current?.takePictureAsync();
      if (!picture) throw new Error('The camera gave no picture');
      return { uri: picture.uri, name: 'photo.jpg', mime: PHOTO_MIME };
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={onBarcode && BARCODES}
      // Android's `data` is a display text, which for some codes differs from what is printed.
      onBarcodeScanned={onBarcode && (({ data, raw }) => onBarcode(raw ? [raw, data] : [data]))}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}
