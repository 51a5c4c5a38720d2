import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';

import { flushFolder } from '../flush-folder';

/**
 * Writes a file that only its owner can read, and that appears whole or not at all: a failure leaves
 * any earlier file of that name as it was. `write` must end the stream.
 */
export async function writeWhole(path: string, write: (file: Writable) => Promise<unknown>): Promise<void> {
  await access(dirname(path), constants.W_OK);
  const existing = await stat(path).catch(() => undefined);
  if (existing && !existing.isFile()) throw new Error(`${path} exists, and is not a file.`);
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  const file = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
  const closed = new Promise<void>((resolve) => file.once('close', resolve));
  try {
    await write(file);
    await closed;
    if (file.errored) throw file.errored;
    await rename(partial, path);
    await flushFolder(dirname(path));
  } finally {
    file.destroy();
    await closed;
    await rm(partial, { force: true });
  }
}
