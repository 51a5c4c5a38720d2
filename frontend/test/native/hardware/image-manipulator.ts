import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** An image file here holds a description of itself in place of pixels. */
export function imageFile(description: { width: number; height: number; format?: string; gps?: string }) {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(description));
  return file.uri;
}

export const ImageManipulator = {
  manipulate(uri: string) {
    let size;
    const context = {
      resize(to) {
        size = to;
        return context;
      },
      async renderAsync() {
        const { width, height } = size ?? JSON.parse(await new File(uri).text());
        const saveAsync = async ({ format, base64 }) => ({
          uri: imageFile({ width, height, format }),
          base64: base64 ? btoa(JSON.stringify({ width, height })) : undefined,
        });
        return { width, height, saveAsync, release() {} };
      },
      release() {},
    };
    return context;
  },
};
