import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from './file-types';
import { PHOTO_MIME } from './photo-format';

const UNKNOWN_MIME = 'application/octet-stream';

function photosOf({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, file, fileName, mimeType }) => ({
    uri,
    blob: file,
    name: fileName ?? 'photo.jpg',
    mime: mimeType ?? PHOTO_MIME,
  }));
}

/** Every picker resolves to no files when it is cancelled. Browsers ignore `limit`. */
export async function choosePhotos(limit?: number): Promise<PickedFile[]> {
  // In a browser, one stray non-image makes the image picker drop the whole choice without naming it.
  if (Platform.OS === 'web') return chooseDocuments('image/*');
  return photosOf(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit !== 1,
      selectionLimit: limit,
    }),
  );
}

/** The system's own camera app, which gives a browser far sharper photos than a video stream does. */
export async function takePhotoWithCameraApp(): Promise<PickedFile[]> {
  return photosOf(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }));
}

export async function chooseDocuments(type = '*/*'): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, file, name, mimeType, size }) => ({
    uri,
    blob: file,
    name,
    mime: mimeType || UNKNOWN_MIME,
    sizeBytes: size,
  }));
}

/** Photos that were chosen while Android, short of memory, had closed the app behind the picker. */
export async function recoverChosenPhotos(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) throw new Error(result.message);
  return photosOf(result);
}
