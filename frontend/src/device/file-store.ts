import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { folderName, safeFileName } from './file-names';
import type { FileStore } from './file-types';
import { guarded } from './storage-guard';
import { uuid } from './uuid';

function deleteFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Writes are not atomic, so a file is written aside and moved into its folder once whole. */
async function place(folder: Directory, name: string, write: (file: File) => unknown): Promise<File> {
  folder.create({ intermediates: true, idempotent: true });
  const partial = new File(Paths.cache, `${uuid()}.part`);
  await write(partial);
  const whole = new File(folder, safeFileName(name));
  await partial.move(whole, { overwrite: true });
  return whole;
}

/**
 * Each file sits under its own name in a folder named by its storage key. Paths are worked out on every
 * call, because iOS moves the app's container when it is updated.
 */
export function fileStore(account: string): FileStore {
  const accountFolder = (root: Directory): Directory =>
    new Directory(root, 'attachments', folderName(account));
  const keyFolder = (root: Directory, key: string): Directory =>
    new Directory(accountFolder(root), folderName(key));
  const foldersOf = (key: string): Directory[] => [
    keyFolder(Paths.document, key),
    keyFolder(Paths.cache, key),
  ];

  const find = (key: string): Promise<File | undefined> =>
    guarded(async () =>
      foldersOf(key)
        .flatMap((folder) => (folder.exists ? folder.list() : []))
        .find((entry) => entry instanceof File),
    );

  return {
    keep: ({ uri, name, mime }) =>
      guarded(async () => {
        const storageKey = uuid();
        const kept = await place(keyFolder(Paths.document, storageKey), name, (file) =>
          new File(uri).copy(file),
        );
        return { storageKey, name, mime, sizeBytes: kept.size };
      }),
    saveDownload: ({ storageKey, name }, bytes) =>
      guarded(async () => {
        await place(keyFolder(Paths.cache, storageKey), name, (file) => file.write(bytes));
      }),
    formPart: find,
    uri: async (key) => (await find(key))?.uri,
    async open({ storageKey, name, mime }) {
      const file = await find(storageKey);
      if (!file) throw new Error('The file is not on this device');
      await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
    },
    remove: (key) => guarded(async () => foldersOf(key).forEach(deleteFolder)),
    dropDownloads: () => guarded(async () => deleteFolder(accountFolder(Paths.cache))),
  };
}
