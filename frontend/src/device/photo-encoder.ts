import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitLongEdge, jpegName, PHOTO_MIME, PHOTO_QUALITY, type EncodePhoto } from './photo-format';

export const encodePhoto: EncodePhoto = async ({ uri, name }) => {
  const context = ImageManipulator.manipulate(uri);
  try {
    // A picker may report no size, or the size before rotation, so the decoded image is measured.
    const upright = await context.renderAsync();
    const size = fitLongEdge(upright);
    upright.release();

    const resized = await context.resize(size).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    resized.release();
    return { uri: saved.uri, name: jpegName(name), mime: PHOTO_MIME };
  } finally {
    context.release();
  }
};
