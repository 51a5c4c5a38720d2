import { fitLongEdge, jpegName, PHOTO_MIME, PHOTO_QUALITY, type EncodePhoto } from './photo-format';

/** The canvas scales natively, where expo-image-manipulator resamples in JavaScript and blocks the page. */
export const encodePhoto: EncodePhoto = async ({ uri, name }) => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = fitLongEdge({ width: image.naturalWidth, height: image.naturalHeight });

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser cannot draw images');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: PHOTO_MIME, quality: PHOTO_QUALITY });
  return { uri, blob, name: jpegName(name), mime: PHOTO_MIME };
};
