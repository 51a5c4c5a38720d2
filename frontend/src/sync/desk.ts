import {
  applyChange,
  type Change,
  type ChangeEnvelope,
  type Intent,
  toInstant,
  type Write,
} from '@millwright/domain';
import type { Problem } from '../api/failure';
import { loadSchemas } from '../api/load-schemas';
import { StorageError } from '../device/storage-types';
import { coversWork, dependenciesOf, dependentsOf, type Relations, relationsOf } from './dependencies';
import { takeTurns } from './in-turn';
import { Layer } from './layer';
import { canRetry, type PendingChange, signAgain } from './pending-change';
import type { Ports } from './ports';
import type { Replica } from './replica';
import { releaseFiles } from './sent-log';

export type Verdict = { ok: true; changeIds: string[] } | { ok: false; refusal: Problem };

interface Trial {
  change: Change & Pick<PendingChange, 'at'>;
  writes: Write[];
  relations: Relations;
}

class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }
}

const notReady: Problem = { code: 'not_ready', message: 'This device has not fetched your site yet.' };
const notRefused: Problem = { code: 'not_refused', message: 'This change is no longer waiting for you.' };

function problemFrom(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  const code = error instanceof StorageError ? `storage_${error.kind}` : 'unexpected';
  return { code, message: error instanceof Error ? error.message : String(error) };
}

const isCompletion = ({ entity, op }: Intent): boolean => entity === 'workHistory' && op === 'create';

/** Where the user's changes are taken in and mended. Each is on disk before it is shown. */
export class Desk {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly ports: Ports,
    private readonly replica: Replica,
    private readonly send: () => void,
  ) {}

  /** Resolves once all that was asked earlier is done. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  check(intents: readonly Intent[]): Promise<Verdict> {
    return this.attempt(async () => {
      const signature = { method: 'pin', at: toInstant(this.ports.clock.now()) };
      await this.judge(
        intents.map((one) => this.envelope({ ...one, payload: { ...one.payload, signature } })),
      );
      return [];
    });
  }

  submit(intents: readonly Intent[]): Promise<Verdict> {
    return this.attempt(async () => {
      const { view, queue, disk } = this.replica;
      const judgedAt = view.revision;
      const trials = await this.judge(intents.map((intent) => this.envelope(intent)));
      const superseded = trials.flatMap((trial) => this.supersededBy(trial));
      const changes = this.toQueue(trials, new Set(superseded.map(({ id }) => id)));
      await disk.withRoom(() => disk.queue.put(changes));

      for (const change of changes) queue.append(change);
      if (view.revision === judgedAt) view.overlay(trials.flatMap(({ writes }) => writes));
      else for (const change of changes) view.overlay(this.replica.effectsOf(view.records, change));
      this.replica.changed();
      // The new change is safe. If this fails, the old one only stays on show as refused.
      for (const old of superseded) await this.drop(old).catch(() => undefined);
      this.send();
      return changes;
    });
  }

  /** Sends a refused change again as it is. Whatever it held follows. */
  retry(id: string): Promise<Verdict> {
    return this.attempt(async () => {
      const change = this.refused(id);
      if (!canRetry(change)) throw new Refusal(signAgain);
      await this.replica.revise([{ ...change, delivery: 'unsent', lastError: undefined }]);
      this.send();
      return [change];
    });
  }

  /** Gives a refused change new content. It keeps its id and place, so it can still only count once. */
  amend(id: string, intent: Intent): Promise<Verdict> {
    return this.attempt(async () => {
      const { at } = this.refused(id);
      const [trial] = await this.judge([{ ...this.envelope(intent), id, at }]);
      await this.withdrawSignaturesOver(this.refused(id));
      const untried = { delivery: 'unsent', lastError: undefined, includedIn: undefined } as const;
      const old = this.refused(id);
      const marks = [...new Set([...old.marks, ...(trial?.relations.marks ?? [])])];
      const amended = { ...old, ...trial?.change, ...untried, marks } as PendingChange;
      await this.replica.revise([amended]);
      this.send();
      return [amended];
    });
  }

  /** Only what the server is known not to have applied can be discarded: a refused or held change. */
  discard(id: string): Promise<Verdict> {
    return this.attempt(async () => {
      const change = this.replica.queue.get(id);
      if (!change || change.delivery === 'unsent') throw new Refusal(notRefused);
      await this.withdrawSignaturesOver(change);
      await this.drop(change);
      this.send();
      return [change];
    });
  }

  private attempt(act: () => Promise<readonly PendingChange[]>): Promise<Verdict> {
    return this.inTurn(async () => {
      try {
        return { ok: true, changeIds: (await act()).map(({ id }) => id) };
      } catch (error) {
        const refusal = problemFrom(error);
        if (!(error instanceof Refusal)) this.ports.observer.onFailure?.({ code: refusal.code });
        return { ok: false, refusal };
      }
    });
  }

  private envelope({
    entity,
    op,
    payload,
  }: Pick<ChangeEnvelope, 'entity' | 'op' | 'payload'>): ChangeEnvelope {
    return { id: this.ports.uuid(), entity, op, payload, at: toInstant(this.ports.clock.now()) };
  }

  private refused(id: string): PendingChange {
    const change = this.replica.queue.get(id);
    if (change?.delivery !== 'refused') throw new Refusal(notRefused);
    return change;
  }

  /** Runs changes, each after the one before, on what the user sees, and leaves no trace. */
  private async judge(envelopes: readonly ChangeEnvelope[]): Promise<Trial[]> {
    const { parseChange } = await loadSchemas();
    return this.replica.consult((shown) => {
      const now = toInstant(this.ports.clock.now());
      const actor = this.replica.actorAt(now);
      if (!actor) throw new Refusal(notReady);

      const records = new Layer(shown);
      return envelopes.map((envelope) => {
        const parsed = parseChange(envelope);
        if ('refusal' in parsed) throw new Refusal(parsed.refusal);
        const change = { ...parsed.change, at: envelope.at ?? now };
        const outcome = applyChange(records, actor, change);
        if ('refusal' in outcome) throw new Refusal(outcome.refusal);
        const relations = relationsOf(change, records, outcome.writes);
        for (const write of outcome.writes) records.write(write);
        return { change, writes: outcome.writes, relations };
      });
    });
  }

  private toQueue(trials: readonly Trial[], superseded: ReadonlySet<string>): PendingChange[] {
    const { queue, disk } = this.replica;
    const submission = disk.progress.nextSeq;
    const markedHere = new Map<string, string[]>();
    const marked = (mark: string): readonly string[] => {
      const here = markedHere.get(mark);
      return here ? [...queue.marked(mark), ...here] : queue.marked(mark);
    };
    return trials.map(({ change, relations }) => {
      const { workId, marks } = relations;
      const dependsOn = dependenciesOf(relations, marked).filter((id) => !superseded.has(id));
      for (const mark of marks) markedHere.set(mark, [...(markedHere.get(mark) ?? []), change.id]);
      const place = { seq: disk.progress.nextSeq++, submission };
      return { ...change, ...place, workId, marks, dependsOn, delivery: 'unsent', attempts: 0, refusals: 0 };
    });
  }

  /** Signing a piece of work anew takes the place of an earlier signature on it that was refused. */
  private supersededBy({ change, relations }: Trial): PendingChange[] {
    const { queue } = this.replica;
    if (!isCompletion(change) || queue.refused === 0) return [];
    return queue
      .list()
      .filter((old) => old.delivery === 'refused' && isCompletion(old) && old.workId === relations.workId);
  }

  /** Editing or discarding a change alters what a held completion was signed for. */
  private async withdrawSignaturesOver({ id }: PendingChange): Promise<void> {
    const signed = dependentsOf(id, this.replica.queue.values()).filter(coversWork);
    await this.replica.revise(signed.map((held) => ({ ...held, delivery: 'refused', lastError: signAgain })));
  }

  private async drop(change: PendingChange): Promise<void> {
    const { queue, disk } = this.replica;
    // What waited for it must still wait for whatever it waited for.
    const heirs = queue.list().filter(({ dependsOn }) => dependsOn.includes(change.id));
    await this.replica.revise(
      heirs.map((heir) => ({ ...heir, dependsOn: [...new Set([...heir.dependsOn, ...change.dependsOn])] })),
    );
    await disk.queue.delete([change]);
    queue.remove([change]);
    this.replica.replay();
    this.replica.changed();
    await releaseFiles(this.ports.files, [change], queue).catch(() => undefined);
  }
}
