import {
  type AssetWorkResponse,
  can,
  compareText,
  dayMs,
  type Instant,
  isOutstandingFor,
  toInstant,
} from '@millwright/domain';
import { decode, encode } from '../sync/stored-values';
import type { Account } from './account';

export interface RecentTimeline {
  page: AssetWorkResponse;
  fetchedAt: Instant;
}

/** When each kept timeline was fetched. */
type Index = Record<string, Instant>;

const entriesKept = 20;
/** Besides those of the user's own jobs. */
const assetsKept = 50;
const indexKey = 'timelines';
const keyOf = (assetId: string): string => `timeline/${assetId}`;

/** The latest work on the assets that the user has jobs on or opened lately, kept for when there is no signal. */
export class RecentTimelines {
  private readonly outdated = new Set<string>();
  private prefetching = false;
  private indexing: Promise<unknown> = Promise.resolve();

  constructor(private readonly account: Account) {}

  async stored(assetId: string): Promise<RecentTimeline | null> {
    const text = await this.account.cache.get(keyOf(assetId));
    return text === undefined ? null : decode<RecentTimeline>(text);
  }

  async fetch(assetId: string, signal = this.account.signal): Promise<RecentTimeline> {
    const page = await this.account.api.assetWork(assetId, { limit: entriesKept }, signal);
    const timeline = { page, fetchedAt: toInstant(Date.now()) };
    // It is only a cache: if it cannot be kept, it can still be shown.
    this.indexing = this.indexing.then(() => this.keep(assetId, timeline)).catch(() => undefined);
    await this.indexing;
    return timeline;
  }

  /** Fetches, one at a time, what the user's jobs need and is missing, a day old or among `changed`. */
  async prefetch(changed: readonly string[]): Promise<void> {
    const mine = this.assetsOfMyJobs();
    for (const id of changed) if (mine.has(id)) this.outdated.add(id);
    if (this.prefetching || !this.account.engine.status.online) return;
    this.prefetching = true;
    try {
      const index = await this.index();
      const dayAgo = toInstant(Date.now() - dayMs);
      for (const id of mine) if ((index[id] ?? '') < dayAgo) this.outdated.add(id);
      for (const id of this.outdated) {
        await this.fetch(id);
        this.outdated.delete(id);
      }
    } catch {
      // The rest are fetched after the next pull or reconnection.
    } finally {
      this.prefetching = false;
    }
  }

  private assetsOfMyJobs(): Set<string> {
    const { engine, userId } = this.account;
    const role = engine.records.get('user', userId)?.role;
    const jobs = role && can(role, 'maintain') ? engine.records.all('workOrder') : [];
    return new Set(jobs.filter((job) => isOutstandingFor(job, userId)).map((job) => job.assetId));
  }

  private async index(): Promise<Index> {
    const text = await this.account.cache.get(indexKey);
    return text === undefined ? {} : decode<Index>(text);
  }

  private async keep(assetId: string, timeline: RecentTimeline): Promise<void> {
    const { cache } = this.account;
    const index: Index = { ...(await this.index()), [assetId]: timeline.fetchedAt };
    const mine = this.assetsOfMyJobs();
    const dropped = Object.entries(index)
      .filter(([id]) => !mine.has(id))
      .sort(([, a], [, b]) => compareText(b, a))
      .slice(assetsKept)
      .map(([id]) => id);
    for (const id of dropped) delete index[id];
    await cache.remove(dropped.map(keyOf));
    await cache.setMany([
      [keyOf(assetId), encode(timeline)],
      [indexKey, encode(index)],
    ]);
  }
}
