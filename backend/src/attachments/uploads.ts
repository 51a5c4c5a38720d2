import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { dayMs, toInstant, type Upload } from '@millwright/domain';

import type { Store } from '../db/store';
import { flushFolder } from '../flush-folder';
import { ApiError } from '../http/api-error';
import { readRecord } from '../records/read';
import { lockSite } from '../records/write';

export type NewUpload = Pick<Upload, 'id' | 'userId' | 'name' | 'mime'> & { siteId: string };
type Content = Buffer | AsyncIterable<Buffer>;
export type Receive = (content: Content) => Promise<void>;

/** Named by a hash, so that no id can reach another folder or collide on a disk that ignores case. */
export function uploadPath({ attachmentsDir }: Store, siteId: string, id: string): string {
  const name = createHash('sha256').update(`${siteId} ${id}`).digest('hex');
  return join(attachmentsDir, name.slice(0, 2), name);
}

const incomingDir = ({ attachmentsDir }: Store): string => join(attachmentsDir, 'incoming');

/** A file on its way in: on disk, but unknown to any site until it is kept. */
class IncomingFile {
  private readonly path: string;

  constructor(private readonly store: Store) {
    this.path = join(incomingDir(store), randomUUID());
  }

  async receive(content: Content): Promise<void> {
    await mkdir(dirname(this.path), { recursive: true });
    await writeFile(this.path, content, { flush: true, mode: 0o600 });
  }

  /** The first file under an id stands. Its sender may send it again, to no effect. */
  async keep({ siteId, ...upload }: NewUpload): Promise<void> {
    const { size } = await stat(this.path);
    const path = uploadPath(this.store, siteId, upload.id);
    if (await mkdir(dirname(path), { recursive: true })) await flushFolder(this.store.attachmentsDir);

    await lockSite(this.store, siteId, async (site) => {
      const existing = await readRecord(site.db, siteId, 'upload', upload.id);
      if (existing?.userId === upload.userId) return;
      if (existing)
        throw new ApiError(409, 'already_exists', 'Somebody else has uploaded a file with this id.');
      await rename(this.path, path);
      await flushFolder(dirname(path));
      const record = { ...upload, sizeBytes: size, at: toInstant(Date.now()) };
      await site.write([{ entity: 'upload', id: upload.id, record }]);
    });
  }

  discard(): Promise<void> {
    return rm(this.path, { force: true });
  }
}

/** Takes in a file that `send` writes and then describes, and returns its storage key. */
export async function storeUpload(
  store: Store,
  send: (receive: Receive) => Promise<NewUpload>,
): Promise<string> {
  const file = new IncomingFile(store);
  try {
    const upload = await send((content) => file.receive(content));
    await file.keep(upload);
    return upload.id;
  } finally {
    await file.discard();
  }
}

/** Deletes what a killed process left half received. */
export async function clearAbandonedUploads(store: Store): Promise<void> {
  const folder = incomingDir(store);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // An upload in progress may be moved away at any moment.
    const file = await stat(path).catch(() => undefined);
    if (file && file.mtimeMs < Date.now() - dayMs) await rm(path, { force: true });
  }
}
