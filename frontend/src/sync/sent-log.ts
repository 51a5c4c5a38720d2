import { dayMs, storageKeysOf } from '@millwright/domain';
import type { PendingChange } from './pending-change';
import type { Ports } from './ports';
import type { Queue } from './queue';
import { decode, encodeInParts, sortable } from './stored-values';

const prefix = 'sent/';
const changesPerValue = 500;
const keptMs = 7 * dayMs;

/** Removes the files of changes that are gone, unless a queued change names them too. */
export async function releaseFiles(
  files: Ports['files'],
  gone: readonly PendingChange[],
  queue: Queue,
): Promise<void> {
  const needed = new Set(queue.list().flatMap(storageKeysOf));
  for (const key of gone.flatMap(storageKeysOf)) if (!needed.has(key)) await files.remove(key);
}

/** A week of applied changes and their files, to send again if the server is restored from a backup. */
export class SentLog {
  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'files' | 'clock'>,
    private readonly queue: Queue,
  ) {}

  async add(changes: readonly PendingChange[]): Promise<void> {
    if (!changes[0]) return;
    const key = `${prefix}${sortable(this.ports.clock.now())}-${changes[0].seq}`;
    await this.ports.storage.setMany(
      encodeInParts(changes, { mostItems: changesPerValue }).map((value, part) => [`${key}-${part}`, value]),
    );
  }

  async all(): Promise<PendingChange[]> {
    return this.read(await this.ports.storage.keys(prefix));
  }

  /** Forgets what was applied over a week ago or, to make room, everything. */
  async prune(what: 'old' | 'all'): Promise<void> {
    const { storage, files, clock } = this.ports;
    const firstKept = prefix + sortable(clock.now() - keptMs);
    const keys = (await storage.keys(prefix)).filter((key) => what === 'all' || key < firstKept);
    await releaseFiles(files, await this.read(keys), this.queue);
    await storage.remove(keys);
  }

  private async read(keys: readonly string[]): Promise<PendingChange[]> {
    return (await this.ports.storage.getMany(keys)).flatMap((value) => decode<PendingChange[]>(value));
  }
}
