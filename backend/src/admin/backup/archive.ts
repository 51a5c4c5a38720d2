// A backup is a gzipped tar: manifest.json, records/TABLE/N.json, attachments/..., then end.json.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline as connect, type Readable, type Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { extract, pack } from 'tar-stream';

const format = 'millwright-backup';
const version = 1;
const largestEntryBytes = 256 * 1024 * 1024;

interface Manifest {
  schemaVersion: number;
  madeAt: string;
}

export interface ArchiveWriter {
  addJson(name: string, value: unknown): Promise<void>;
  addFile(name: string, path: string): Promise<void>;
}

export interface ArchiveEntry {
  name: string;
  /** Must be read to its end before the next entry. */
  content: AsyncIterable<Buffer>;
}

export async function writeArchive(
  to: Writable,
  manifest: Manifest,
  fill: (archive: ArchiveWriter) => Promise<void>,
): Promise<void> {
  const tar = pack();
  let entries = 0;
  async function add(name: string, size: number, content: Iterable<Buffer> | Readable): Promise<void> {
    await pipeline(content, tar.entry({ name, size, mode: 0o600 }));
    entries += 1;
  }
  const archive: ArchiveWriter = {
    addJson(name, value) {
      const bytes = Buffer.from(JSON.stringify(value));
      return add(name, bytes.length, [bytes]);
    },
    addFile: async (name, path) => add(name, (await stat(path)).size, createReadStream(path)),
  };

  async function fillAndEnd(): Promise<void> {
    await archive.addJson('manifest.json', { format, version, ...manifest });
    await fill(archive);
    await archive.addJson('end.json', { entries });
    tar.finalize();
  }
  // Most of the bytes are photos, which do not shrink, so the fastest level costs little.
  await Promise.all([pipeline(tar, createGzip({ level: 1 }), to), fillAndEnd()]);
}

/** Passes on each entry, and resolves only if the whole file proved sound. */
export async function readArchive(
  path: string,
  visit: { manifest(manifest: Manifest): Promise<void>; entry(entry: ArchiveEntry): Promise<void> },
): Promise<void> {
  if (!(await stat(path)).isFile()) throw new Error(`${path} is not a file.`);
  const notABackup = new Error(`${path} is not a Millwright backup.`);
  const damaged = new Error(`${path} is damaged or cut short. Nothing was restored.`);
  const tar = extract();
  let entries = 0;
  let expected: unknown;
  let unreadable = false;
  const gunzip = createGunzip().once('error', () => (unreadable = true));
  connect(createReadStream(path), gunzip, tar, () => {});

  try {
    for await (const content of tar) {
      const { name, size = 0 } = content.header;
      if (size > largestEntryBytes || (entries === 0 && name !== 'manifest.json')) throw notABackup;
      if (entries === 0) {
        const manifest = (await json(content)) as Manifest & Record<string, unknown>;
        if (manifest.format !== format) throw notABackup;
        if (manifest.version !== version)
          throw new Error(
            `${path} is in backup format ${manifest.version}; this Millwright reads format ${version}.`,
          );
        await visit.manifest(manifest);
      } else if (name === 'end.json') expected = ((await json(content)) as { entries: number }).entries + 1;
      else await visit.entry({ name, content: content as AsyncIterable<Buffer> });
      entries += 1;
    }
  } catch (error) {
    const isMalformed = error instanceof SyntaxError || /tar header|end of data/i.test(String(error));
    if (unreadable || isMalformed) throw entries === 0 ? notABackup : damaged;
    throw error;
  }
  if (entries !== expected) throw entries === 0 ? notABackup : damaged;
}

/** Reads no further than the manifest. */
export function isArchive(path: string): Promise<boolean> {
  const found = new Error('It has a manifest.');
  const stop = (): Promise<never> => Promise.reject(found);
  return readArchive(path, { manifest: stop, entry: stop }).then(
    () => true,
    (reason: unknown) => reason === found,
  );
}
