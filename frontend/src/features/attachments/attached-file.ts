import { PHOTO_MIME } from '@/src/device/photo-format';

/** A request's photos are known by their storage keys alone. */
export interface AttachedFile {
  storageKey: string;
  name?: string;
  mime?: string;
  sizeBytes?: number;
}

const DISPLAYABLE = /^image\/(jpeg|png|webp|gif)$/;

export function described({
  storageKey,
  name = 'photo.jpg',
  mime = PHOTO_MIME,
}: AttachedFile): Required<Omit<AttachedFile, 'sizeBytes'>> {
  return { storageKey, name, mime };
}

export function isPhoto(file: AttachedFile): boolean {
  return DISPLAYABLE.test(described(file).mime);
}
