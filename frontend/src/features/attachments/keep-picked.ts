import { limits } from '@millwright/domain';
import type { FileStore, PickedFile, StoredFile } from '@/src/device/file-types';
import { encodePhoto } from '@/src/device/photo-encoder';
import { isFull } from '@/src/sync/stored-values';

export type RefusalReason = 'tooLarge' | 'empty' | 'notAPhoto' | 'tooMany' | 'storageFull' | 'unreadable';

export interface RefusedFile {
  name: string;
  reason: RefusalReason;
}

export interface Picked {
  kind: 'photos' | 'documents';
  files: readonly PickedFile[];
}

/** What cameras write. Such a file is a photo, with a location to lose, whichever picker it came through. */
const CAMERA_FORMATS = /^image\/(jpeg|hei[cf])$/;

function sizeRefusal(sizeBytes: number | undefined): RefusalReason | undefined {
  if (sizeBytes === 0) return 'empty';
  return sizeBytes !== undefined && sizeBytes > limits.attachmentBytes ? 'tooLarge' : undefined;
}

async function keepWithRoom(store: FileStore, file: PickedFile): Promise<StoredFile> {
  try {
    return await store.keep(file);
  } catch (error) {
    if (!isFull(error)) throw error;
    // Downloads can be fetched again; this file cannot.
    await store.dropDownloads();
    return store.keep(file);
  }
}

async function keepOne(
  store: FileStore,
  picked: PickedFile,
  kind: Picked['kind'],
): Promise<StoredFile | RefusalReason> {
  let file = picked;
  if (kind === 'photos' || CAMERA_FORMATS.test(picked.mime)) {
    try {
      file = await encodePhoto(picked);
    } catch {
      return 'notAPhoto';
    }
  }

  // The picker's figure spares copying a huge file, but it may be missing, so the copy is measured too.
  const claimed = sizeRefusal(file.sizeBytes);
  if (claimed) return claimed;
  try {
    const kept = await keepWithRoom(store, file);
    const measured = sizeRefusal(kept.sizeBytes);
    if (measured) await store.remove(kept.storageKey);
    return measured ?? kept;
  } catch (error) {
    return isFull(error) ? 'storageFull' : 'unreadable';
  }
}

/** One at a time, since a decoded photo takes tens of megabytes. A refused file does not stop the others. */
export async function keepPicked(
  store: FileStore,
  { kind, files }: Picked,
  remaining = Infinity,
): Promise<{ kept: StoredFile[]; refused: RefusedFile[] }> {
  const kept: StoredFile[] = [];
  const refused: RefusedFile[] = [];
  for (const file of files) {
    const outcome = kept.length < remaining ? await keepOne(store, file, kind) : 'tooMany';
    if (typeof outcome === 'string') refused.push({ name: file.name, reason: outcome });
    else kept.push(outcome);
  }
  return { kept, refused };
}
