import { limits } from '@millwright/domain';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  fitLongEdge,
  jpegName,
  PHOTO_MIME,
  PHOTO_QUALITY,
  type EncodePhoto,
  type InlinePhoto,
} from './photo-format';

async function saveJpeg(uri: string, longEdge: number, base64 = false): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // A picker may report no size, or the size before rotation, so the decoded image is measured.
    const upright = await context.renderAsync();
    const size = fitLongEdge(upright, longEdge);
    upright.release();

    const resized = await context.resize(size).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY, base64 });
    resized.release();
    return saved;
  } finally {
    context.release();
  }
}

export const encodePhoto: EncodePhoto = async ({ uri, name }) => {
  const saved = await saveJpeg(uri, limits.photoLongEdge);
  return { uri: saved.uri, name: jpegName(name), mime: PHOTO_MIME };
};

export const inlinePhoto: InlinePhoto = async (uri, longEdge) => {
  const { base64 } = await saveJpeg(uri, longEdge, true);
  return `data:${PHOTO_MIME};base64,${base64}`;
};
