import { limits } from '@millwright/domain';
import {
  fitLongEdge,
  jpegName,
  PHOTO_MIME,
  PHOTO_QUALITY,
  type EncodePhoto,
  type InlinePhoto,
} from './photo-format';

/** The canvas scales natively, where expo-image-manipulator resamples in JavaScript and blocks the page. */
async function drawJpeg(uri: string, longEdge: number): Promise<Blob> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = fitLongEdge({ width: image.naturalWidth, height: image.naturalHeight }, longEdge);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser cannot draw images');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: PHOTO_MIME, quality: PHOTO_QUALITY });
}

export const encodePhoto: EncodePhoto = async ({ uri, name }) => {
  const blob = await drawJpeg(uri, limits.photoLongEdge);
  return { uri, blob, name: jpegName(name), mime: PHOTO_MIME };
};

export const inlinePhoto: InlinePhoto = async (uri, longEdge) => {
  const blob = await drawJpeg(uri, longEdge);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};
