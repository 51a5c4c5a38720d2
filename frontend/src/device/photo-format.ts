import type { PickedFile } from './file-types';

export const PHOTO_MIME = 'image/jpeg';
export const PHOTO_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** Re-encodes a photo as an upright JPEG. Only pixels survive, so no location does. */
export type EncodePhoto = (photo: PickedFile) => Promise<PickedFile>;

/** A smaller copy of a stored photo as a `data:` address, since a phone's printer reads no local files. */
export type InlinePhoto = (uri: string, longEdge: number) => Promise<string>;

/** Small photos are never enlarged. */
export function fitLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function jpegName(name: string): string {
  return `${name.replace(/\.[^.]*$/, '')}.jpg`;
}
