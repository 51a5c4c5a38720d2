import { delMany, getMany, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from './file-types';
import { durableStore, startingWith } from './indexed-db';
import { guarded } from './storage-guard';
import { uuid } from './uuid';

/** Bytes rather than a Blob: a picked `File` is only a reference to a path, which may change or vanish. */
interface Entry {
  name: string;
  mime: string;
  bytes: ArrayBuffer;
}

const store = durableStore('millwright-files');

/** An object URL holds its file in memory until revoked, so only the latest are kept alive. */
const MAX_OBJECT_URLS = 200;
const objectUrls = new Map<string, string>();

function revoke(id: string): void {
  const url = objectUrls.get(id);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(id);
}

function objectUrl(id: string, file: Blob): string {
  const url = objectUrls.get(id) ?? URL.createObjectURL(file);
  objectUrls.delete(id);
  objectUrls.set(id, url);
  const [oldest] = objectUrls.keys();
  if (oldest && objectUrls.size > MAX_OBJECT_URLS) revoke(oldest);
  return url;
}

export function fileStore(account: string): FileStore {
  const kept = (key: string): string => `kept/${account}/${key}`;
  const downloaded = (key: string): string => `downloaded/${account}/${key}`;

  async function find(key: string): Promise<File | undefined> {
    const entries = await guarded(() => getMany<Entry | undefined>([kept(key), downloaded(key)], store));
    const entry = entries.find(Boolean);
    return entry && new File([entry.bytes], entry.name, { type: entry.mime });
  }

  async function uri(key: string): Promise<string | undefined> {
    const file = await find(key);
    return file && objectUrl(kept(key), file);
  }

  return {
    keep: ({ blob, name, mime }) =>
      guarded(async () => {
        if (!blob) throw new Error('The browser gave no content for the file');
        const storageKey = uuid();
        await set(kept(storageKey), { name, mime, bytes: await blob.arrayBuffer() } satisfies Entry, store);
        return { storageKey, name, mime, sizeBytes: blob.size };
      }),
    saveDownload: ({ storageKey, name, mime }, bytes) =>
      guarded(() =>
        set(downloaded(storageKey), { name, mime, bytes: bytes.slice().buffer } satisfies Entry, store),
      ),
    formPart: find,
    uri,
    async open({ storageKey, name }) {
      const href = await uri(storageKey);
      if (!href) throw new Error('The file is not on this device');
      // Downloaded, never shown in a tab: there an HTML or SVG file would run as this app.
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    async remove(key) {
      await guarded(() => delMany([kept(key), downloaded(key)], store));
      revoke(kept(key));
    },
    dropDownloads: () =>
      guarded(() =>
        store('readwrite', (entries) => {
          entries.delete(startingWith(downloaded('')));
          return promisifyRequest(entries.transaction);
        }),
      ),
  };
}
