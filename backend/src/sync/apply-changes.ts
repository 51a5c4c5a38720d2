import {
  applyChange,
  type Change,
  type ChangeResult,
  dayMs,
  type Outcome,
  type Refusal,
  refusalOf,
  shift,
  toInstant,
  type Write,
} from '@millwright/domain';
import { changeEnvelope, parseChange } from '@millwright/domain/schemas';

import type { Viewer } from '../accounts/sessions';
import { bulkInsert, forKeys } from '../db/bulk';
import type { ErrorLog } from '../error-log';
import { GuessingReader } from '../records/guessing-reader';
import { jobNumber, lockJobSerial, passJobNumbers } from '../records/job-numbers';
import type { LockedSite } from '../records/locked-site';

export type Submission = { id: string; viewer: Viewer; dependsOn: string[] } & (
  { change: Change } | { refusal: Refusal }
);

interface Step {
  result: ChangeResult;
  /** Only on a change that is applied now, rather than earlier. */
  writes?: Write[];
  jobsNumbered?: number;
  failure?: unknown;
}

/** Bounds the work that one wrong guess throws away. */
const lookAhead = 250;
/** However old its date, new work stays on devices long enough for its sender to see it arrive. */
const arrivalGraceMs = 7 * dayMs;

const insertReceipts = bulkInsert('receipts');

export function submissionOf(viewer: Viewer, sent: unknown): Submission {
  const envelope = changeEnvelope.safeParse(sent);
  if (envelope.success) {
    return {
      id: envelope.data.id,
      viewer,
      dependsOn: envelope.data.dependsOn ?? [],
      ...parseChange(envelope.data),
    };
  }
  const { id } = Object(sent) as { id?: unknown };
  const [issue] = envelope.error.issues;
  const problem = `${issue?.path.join('.') || 'change'}: ${issue?.message}`;
  return {
    id: typeof id === 'string' ? id : '',
    viewer,
    dependsOn: [],
    refusal: refusalOf('invalid', { problem }),
  };
}

async function readReceipts({ db, id: siteId }: LockedSite, submissions: Submission[]): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const submission of submissions) {
    const { id, dependsOn } = submission;
    if ('change' in submission || changeEnvelope.shape.id.safeParse(id).success) ids.add(id);
    for (const other of dependsOn) ids.add(other);
  }
  const receipts = await forKeys([...ids], (some) =>
    db.selectFrom('receipts').select(['change_id', 'site_id']).where('change_id', 'in', some),
  );
  return new Set(receipts.filter(({ site_id }) => site_id === siteId).map(({ change_id }) => change_id));
}

/** Its sender, and whatever its payload has in `id` or a field such as `partId`. */
function idsNamedBy(submission: Submission): string[] {
  const ids = [submission.viewer.user.id];
  if ('change' in submission) {
    for (const [field, value] of Object.entries(submission.change.payload))
      if (typeof value === 'string' && (field === 'id' || field.endsWith('Id'))) ids.push(value);
  }
  return ids;
}

/** One transaction's changes, run in order against the locked site. */
class Batch {
  readonly steps: Step[] = [];
  readonly now = toInstant(Date.now());
  private readonly reader: GuessingReader;
  /** Unknown until a change needs it, since reading it makes every other site wait. */
  private jobSerial?: number;
  private firstUnnumbered = Infinity;

  constructor(
    private readonly site: LockedSite,
    private readonly applied: Set<string>,
  ) {
    this.reader = new GuessingReader(site.db, site.id);
  }

  async run(submissions: Submission[]): Promise<void> {
    const { steps, reader } = this;
    await reader.readAhead(submissions.filter(({ id }) => !this.applied.has(id)).flatMap(idsNamedBy));
    while (steps.length < submissions.length) {
      const start = steps.length;
      for (const submission of submissions.slice(start, start + lookAhead)) {
        reader.step = steps.length;
        steps.push(this.attempt(submission));
      }
      const sound = Math.max(start, await reader.check(Math.min(steps.length, this.firstUnnumbered)));
      for (const { result, writes, jobsNumbered = 0 } of steps.splice(sound)) {
        if (writes) this.applied.delete(result.id);
        if (this.jobSerial !== undefined) this.jobSerial -= jobsNumbered;
      }
      if (this.firstUnnumbered < Infinity) this.jobSerial = await lockJobSerial(this.site.db);
      this.firstUnnumbered = Infinity;
    }
  }

  private attempt(submission: Submission): Step {
    const { id, dependsOn } = submission;
    const { user, site } = submission.viewer;
    if (this.applied.has(id)) return { result: { id, status: 'applied' } };
    if ('refusal' in submission) return { result: { id, status: 'refused', error: submission.refusal } };

    // What it waits for may have been refused on a wrong guess, so it runs anyway to show what it reads.
    const held = dependsOn.some((other) => !this.applied.has(other));
    let outcome: Outcome = { writes: [] };
    let failure: unknown;
    try {
      if (!held || this.reader.hasGuessed)
        outcome = applyChange(this.reader, { user, site, now: this.now }, submission.change);
    } catch (error) {
      failure = error;
      outcome = { refusal: refusalOf('server_error') };
    }
    if (held) return { result: { id, status: 'held' } };
    if ('refusal' in outcome) return { result: { id, status: 'refused', error: outcome.refusal }, failure };

    const serialBefore = this.jobSerial ?? 0;
    const writes = outcome.writes.map((write) => this.numbered(write));
    for (const write of writes) this.reader.write(write);
    this.applied.add(id);
    return { result: { id, status: 'applied' }, writes, jobsNumbered: (this.jobSerial ?? 0) - serialBefore };
  }

  private numbered(write: Write): Write {
    if (write.entity !== 'workOrder' || !write.record || write.record.number) return write;
    if (this.jobSerial !== undefined)
      return { ...write, record: { ...write.record, number: jobNumber(++this.jobSerial) } };
    this.firstUnnumbered = Math.min(this.firstUnnumbered, this.reader.step);
    return write;
  }

  get numberedJobs(): boolean {
    return this.jobSerial !== undefined;
  }
}

/** Applies changes in order, storing the effects and receipt of each one that is not refused or held. */
export async function applyChanges(
  site: LockedSite,
  submissions: Submission[],
  log: ErrorLog,
): Promise<ChangeResult[]> {
  const batch = new Batch(site, await readReceipts(site, submissions));
  await batch.run(submissions);
  const { steps, now } = batch;

  const writes = steps.flatMap((step) => step.writes ?? []);
  await site.write(writes, shift(now, arrivalGraceMs));
  if (batch.numberedJobs) await passJobNumbers(site.db, writes);
  await insertReceipts(
    site.db,
    submissions
      .filter((_, index) => steps[index]?.writes)
      .map(({ id, viewer }) => ({
        change_id: id,
        site_id: site.id,
        user_id: viewer.user.id,
        version: site.nextVersion(),
      })),
  );
  for (const { result, failure } of steps)
    if (failure) log.error({ err: failure, changeId: result.id }, 'A change failed');
  return steps.map(({ result }) => result);
}
