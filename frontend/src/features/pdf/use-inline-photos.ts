import { inlinePhoto } from '@/src/device/photo-encoder';
import type { AttachedFile } from '@/src/features/attachments/attached-file';
import { useLocalCopy } from '@/src/features/attachments/use-local-copy';

/** About 230 dots an inch at half the width of an A4 page. */
const printedLongEdge = 800;
/** A weak signal must not hold up the page. The downloads carry on, for the next try. */
const patienceMs = 8000;

/** Gives a function that makes photos ready to print, by storage key. One that cannot be had is left out. */
export function useInlinePhotos(): (files: readonly AttachedFile[]) => Promise<Map<string, string>> {
  const localCopy = useLocalCopy();

  return async (files) => {
    const uris = new Map<string, string>();
    const fetches = files.map(async (file) => uris.set(file.storageKey, await localCopy(file)));
    await new Promise<void>((resolve) => {
      const deadline = setTimeout(resolve, patienceMs);
      void Promise.allSettled(fetches).then(() => {
        clearTimeout(deadline);
        resolve();
      });
    });

    const inlined = new Map<string, string>();
    // One at a time, because a decoded photo takes many megabytes.
    for (const [storageKey, uri] of uris) {
      const source = await inlinePhoto(uri, printedLongEdge).catch(() => undefined);
      if (source) inlined.set(storageKey, source);
    }
    return inlined;
  };
}
