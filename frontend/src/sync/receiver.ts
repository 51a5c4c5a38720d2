import {
  isOutstanding,
  type Nudge,
  type PullResponse,
  toInstant,
  type WorkOrder,
  type Write,
} from '@millwright/domain';
import type { Ports } from './ports';
import type { Replica } from './replica';
import { ServerRestored } from './sender';

/** The pages of a pull so far. They are kept over a failure, so that a poor link gets there in the end. */
interface Gathered {
  afresh: boolean;
  writes: Write[];
  cursor: string;
}

/** A busy site sends many nudges a second, and the copy on disk need not follow each. */
const saveDelayMs = 1000;

function writesOf({ records, removed }: PullResponse): Write[] {
  const gone = Object.entries(removed).flatMap(([entity, ids]) => ids.map((id) => ({ entity, id })));
  const here = Object.entries(records).flatMap(([entity, rows]) =>
    rows.map((record) => ({ entity, id: record.id, record })),
  );
  return [...gone, ...here] as Write[];
}

/** Brings the server's changes into the copy, by pulling them or straight from a nudge. */
export class Receiver {
  private gathered?: Gathered;
  /** Nudges that came while the copy had to stand still. */
  private deferred?: Nudge[];
  private cancelSave?: () => void;

  constructor(
    private readonly ports: Ports,
    private readonly replica: Replica,
    private readonly askForPull: () => void,
  ) {}

  forgetPages(): void {
    this.gathered = undefined;
  }

  /**
   * A whole copy does not say which changes it includes, so `mayReplace` is false unless the server
   * has answered for every change that could have reached it.
   */
  pull(mayReplace: boolean, signal: AbortSignal): Promise<void> {
    return this.withoutNudges(async () => {
      const { progress } = this.replica.disk;
      for (;;) {
        const page = await this.ports.api.pull(this.gathered?.cursor ?? progress.position?.cursor, signal);
        if (page.epoch !== (progress.epoch ??= page.epoch)) throw new ServerRestored(page.epoch);
        const { afresh, writes } = this.gather(page);
        if (afresh && !mayReplace) return this.forgetPages();
        if (page.more) continue;
        this.forgetPages();
        return this.commit(page, writes, afresh);
      }
    });
  }

  recover({ epoch }: ServerRestored): Promise<void> {
    this.forgetPages();
    return this.withoutNudges(() => this.replica.disk.requeueSent(epoch));
  }

  take(nudge: Nudge): void {
    if (this.deferred) return void this.deferred.push(nudge);
    const { position, epoch } = this.replica.disk.progress;
    if (!position || nudge.epoch !== position.epoch || nudge.epoch !== epoch) return this.askForPull();
    if (nudge.version <= position.version) return;

    const { page, since = Infinity } = nudge;
    if (!page || since > position.version || this.changesMyAccess(page)) return this.askForPull();
    this.forgetPages();
    this.commit(page, writesOf(page), false);
    this.cancelSave ??= this.ports.clock.after(saveDelayMs, () => void this.save());
  }

  save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = undefined;
    return this.replica.save();
  }

  get hasUnsaved(): boolean {
    return this.cancelSave !== undefined;
  }

  private async withoutNudges(task: () => Promise<void>): Promise<void> {
    const deferred: Nudge[] = (this.deferred = []);
    try {
      await task();
    } finally {
      this.deferred = undefined;
    }
    for (const nudge of deferred) this.take(nudge);
  }

  private changesMyAccess({ records }: PullResponse): boolean {
    const was = this.replica.view.copy.get('user', this.ports.userId);
    const now = records.user?.find(({ id }) => id === this.ports.userId);
    return now !== undefined && (now.role !== was?.role || now.siteId !== was.siteId);
  }

  private gather(page: PullResponse): Gathered {
    const { view, queue, disk } = this.replica;
    const writes = writesOf(page);
    const earlier = page.afresh ? undefined : this.gathered;
    const afresh = earlier?.afresh ?? page.afresh;
    this.gathered = { afresh, writes: earlier?.writes.concat(writes) ?? writes, cursor: page.cursor };

    // With no copy to disturb and nothing to show twice, the user's own jobs need not wait for the rest.
    if (page.more && !disk.progress.position && queue.size === 0) {
      view.receive(writes);
      this.replica.changed();
    }
    return this.gathered;
  }

  /** One synchronous step, so that a change is never shown both in the copy and from the queue, or in neither. */
  private commit(page: PullResponse, pulled: Write[], afresh: boolean): void {
    const { view, queue, disk } = this.replica;
    const { cursor, epoch, version } = page;
    const hadCopy = disk.progress.position !== undefined;
    const newJobs = hadCopy ? this.newJobsIn(pulled) : [];

    if (afresh) view.receive(this.missingFrom(pulled));
    view.receive(pulled);
    if (afresh) disk.noteWholeCopy();
    else disk.noteWrites(pulled);
    disk.progress.position = { cursor, epoch, version };
    disk.progress.syncedAt = toInstant(this.ports.clock.now());

    const applied = new Set(page.applied);
    const included = queue
      .list()
      .filter(
        ({ id, appliedBy }) =>
          applied.has(id) || (appliedBy !== undefined && (afresh || appliedBy <= version)),
      );
    queue.remove(included);
    disk.noteRetired(included);
    this.replica.replay();

    this.replica.changed();
    this.ports.observer.onPulled?.(pulled, afresh && hadCopy);
    for (const job of newJobs) this.ports.observer.onNewJob?.(job);
  }

  private missingFrom(whole: readonly Write[]): Write[] {
    const { view } = this.replica;
    return [...view.entities].flatMap((entity) => {
      const missing = new Set(view.table(entity).map(({ id }) => id));
      for (const write of whole) if (write.entity === entity) missing.delete(write.id);
      return [...missing].map((id) => ({ entity, id, record: undefined }));
    });
  }

  /** Compared with what is shown, so that a job which the user joined or planned here is no news. */
  private newJobsIn(pulled: readonly Write[]): WorkOrder[] {
    const isMine = (job: WorkOrder | undefined): job is WorkOrder =>
      job?.assigneeIds.includes(this.ports.userId) ?? false;
    const latest = new Map(
      pulled.flatMap((write) => (write.entity === 'workOrder' ? [[write.id, write.record]] : [])),
    );
    return [...latest.values()]
      .filter(isMine)
      .filter((job) => isOutstanding(job) && !isMine(this.replica.view.records.get('workOrder', job.id)));
  }
}
