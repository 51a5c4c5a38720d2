import { useCallback } from 'react';
import { useAccount } from '@/src/data/use-account';
import { described, type AttachedFile } from './attached-file';
import { useFileStore } from './use-file-store';

/** A thumbnail and the viewer may want the same file at once. */
const downloads = new Map<string, Promise<void>>();

/** Gives a function that resolves to a file's address on this device, downloading it first if need be. */
export function useLocalCopy(): (file: AttachedFile) => Promise<string> {
  const { api } = useAccount();
  const files = useFileStore();

  return useCallback(
    async (file) => {
      const { storageKey } = file;
      const local = await files.uri(storageKey);
      if (local) return local;

      const download =
        downloads.get(storageKey) ??
        api
          .download(storageKey)
          .then(({ bytes }) => files.saveDownload(described(file), bytes))
          .finally(() => downloads.delete(storageKey));
      downloads.set(storageKey, download);
      await download;

      const downloaded = await files.uri(storageKey);
      if (!downloaded) throw new Error('The download was evicted before it could be shown');
      return downloaded;
    },
    [api, files],
  );
}
