import { type ChangeEnvelope, limits, type PushResponse, storageKeysOf } from '@millwright/domain';
import { failedAs, type Problem, problemOf, statusOf } from '../api/failure';
import type { PendingChange } from './pending-change';
import type { Ports } from './ports';
import type { Replica } from './replica';

/** The server's database is not the one that applied this device's earlier changes. */
export class ServerRestored extends Error {
  constructor(readonly epoch?: string) {
    super('The server was restored from a backup');
  }
}

/** After a failure the next request is small, so that it gets through a poor link and costs little if not. */
const cautiousBatch = 10;
const batchGrowth = 10;
const mostCharacters = limits.pushBytes / 4;

/** The request itself is at fault, so sending it again as it is would never work. */
const isUnacceptable = (error: unknown): boolean =>
  statusOf(error) === 413 || (failedAs(error, 'rejected') && [400, 409, 415].includes(statusOf(error) ?? 0));

const refusalFor = (error: unknown): Problem =>
  failedAs(error, 'rejected')
    ? problemOf(error)
    : { code: 'too_large', message: 'This is too large to send.' };

const tried = (change: PendingChange, lastError?: Problem, appliedBy?: number): PendingChange => ({
  ...change,
  attempts: change.attempts + 1,
  lastError,
  appliedBy,
});

const refused = (change: PendingChange, problem: Problem | undefined): PendingChange => ({
  ...tried(change, problem),
  delivery: 'refused',
  refusals: change.refusals + 1,
});

/** Sends the queue in order, one request at a time, each file before the change that names it. */
export class Sender {
  private batchSize: number = limits.changesPerPush;
  private readonly uploaded = new Set<string>();

  constructor(
    private readonly ports: Ports,
    private readonly replica: Replica,
    /** Called before each push, which may change what any pull begun earlier would have said. */
    private readonly beforePush: () => void,
  ) {}

  /** Resolves to the failure of an upload, if other changes went on past it. Rejects if a push fails. */
  async sendAll(signal: AbortSignal): Promise<unknown> {
    let uploadFailure: unknown;
    for (;;) {
      const { batch, awaitsFiles } = this.nextBatch(uploadFailure !== undefined);
      if (batch.length > 0) await this.push(batch, signal);
      else if (awaitsFiles) uploadFailure = await this.upload(awaitsFiles, signal);
      else return uploadFailure;
    }
  }

  forgetUploads(): void {
    this.uploaded.clear();
  }

  private nextBatch(skipUploads: boolean): { batch: PendingChange[]; awaitsFiles?: PendingChange } {
    const batch: PendingChange[] = [];
    const skipped = new Set<string>();
    let characters = 0;
    for (const change of this.replica.queue.values()) {
      if (change.delivery !== 'unsent' || change.appliedBy !== undefined) continue;
      const awaitsFiles = storageKeysOf(change).some((key) => !this.uploaded.has(key));
      if (awaitsFiles && !skipUploads) return { batch, awaitsFiles: change };
      if (awaitsFiles || change.dependsOn.some((id) => skipped.has(id))) {
        skipped.add(change.id);
        continue;
      }
      characters += JSON.stringify(change.payload).length;
      if (batch.length > 0 && characters > mostCharacters) break;
      if (batch.push(change) >= this.batchSize) break;
    }
    return { batch };
  }

  private async upload(change: PendingChange, signal: AbortSignal): Promise<unknown> {
    try {
      for (const key of storageKeysOf(change).filter((one) => !this.uploaded.has(one))) {
        // A file that is not here may be on the server already. If not, the server refuses the change.
        const file = await this.ports.files.formPart(key);
        if (file) await this.ports.api.upload(key, file, signal);
        this.uploaded.add(key);
      }
      return undefined;
    } catch (error) {
      if (failedAs(error, 'unauthorized')) throw error;
      const isFinal = isUnacceptable(error);
      await this.record([isFinal ? refused(change, refusalFor(error)) : tried(change, problemOf(error))]);
      return isFinal ? undefined : error;
    }
  }

  private async push(batch: readonly PendingChange[], signal: AbortSignal): Promise<void> {
    const { progress } = this.replica.disk;
    const inBatch = new Set(batch.map(({ id }) => id));
    // Dependencies outside the batch are known to be applied.
    const changes = batch.map(({ id, entity, op, payload, at, dependsOn }): ChangeEnvelope => {
      const unsent = dependsOn.filter((other) => inBatch.has(other));
      return { id, entity, op, payload, at, dependsOn: unsent.length > 0 ? unsent : undefined };
    });

    this.beforePush();
    let answer: PushResponse;
    try {
      answer = await this.ports.api.push({ changes, epoch: progress.epoch }, signal);
    } catch (error) {
      return this.pushFailed(batch, error);
    }
    progress.epoch = answer.epoch;
    this.batchSize = Math.min(this.batchSize * batchGrowth, limits.changesPerPush);
    await this.record(this.answered(batch, answer));
  }

  private answered(batch: readonly PendingChange[], { results, version }: PushResponse): PendingChange[] {
    const notApplied = new Set(results.flatMap(({ id, status }) => (status === 'applied' ? [] : id)));
    return batch.map((change, index) => {
      const { status, error } = results[index] ?? {};
      if (status === 'applied') return tried(change, undefined, version);
      const waitsForAnother = status === 'held' && change.dependsOn.some((id) => notApplied.has(id));
      return waitsForAnother ? tried(change) : refused(change, error);
    });
  }

  private async pushFailed(batch: readonly PendingChange[], error: unknown): Promise<void> {
    if (failedAs(error, 'rejected') && statusOf(error) === 412) throw new ServerRestored();
    if (isUnacceptable(error)) {
      // Halving finds the change at fault, or a size that a proxy lets through.
      this.batchSize = Math.ceil(batch.length / 2);
      if (batch.length === 1) await this.record(batch.map((change) => refused(change, refusalFor(error))));
      return;
    }
    this.batchSize = cautiousBatch;
    await this.record(batch.map((change) => tried(change, problemOf(error))));
    throw error;
  }

  private async record(outcomes: readonly PendingChange[]): Promise<void> {
    const { queue, disk } = this.replica;
    // A live update may have retired some of them while the request was out.
    const current = outcomes.filter(({ id }) => queue.get(id));
    const refusals = current.filter(({ delivery }) => delivery === 'refused');
    for (const { lastError, entity, op } of refusals) {
      this.ports.observer.onFailure?.({ code: lastError?.code ?? 'refused', entity, op });
    }
    for (const key of refusals.flatMap(storageKeysOf)) this.uploaded.delete(key);

    queue.update(current);
    if (refusals.length > 0) this.replica.replay();
    this.replica.changed();
    // If this is lost, the changes are still stored as unsent, and the server answers the same again.
    await disk.queue.put(current.filter(({ appliedBy }) => appliedBy === undefined)).catch(() => undefined);
  }
}
