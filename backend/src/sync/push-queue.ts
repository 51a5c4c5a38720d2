import { setImmediate } from 'node:timers/promises';

import { limits, type PushResponse } from '@millwright/domain';

import type { Viewer } from '../accounts/sessions';
import type { Store } from '../db/store';
import type { ErrorLog } from '../error-log';
import { ApiError } from '../http/api-error';
import { lockSite } from '../records/write';
import { applyChanges, type Submission, submissionOf } from './apply-changes';

interface Push {
  submissions: Submission[];
  epoch?: string;
  resolve(response: PushResponse): void;
  reject(error: unknown): void;
}

const epochChanged = (): ApiError =>
  new ApiError(
    412,
    'epoch_changed',
    'The server was restored from a backup. Pull afresh, then send recent changes again.',
  );

function takeGroup(waiting: Push[]): Push[] {
  let changes = 0;
  const tooMany = waiting.findIndex(
    ({ submissions }) => (changes += submissions.length) > limits.changesPerPush,
  );
  return waiting.splice(0, tooMany < 0 ? waiting.length : Math.max(1, tooMany));
}

/** Pushes that arrive while a site is being written share its next commit, and so one flush to disk. */
export class PushQueue {
  private readonly waiting = new Map<string, Push[]>();

  constructor(
    private readonly store: Store,
    private readonly log: ErrorLog,
  ) {}

  /** Resolves once the changes are on disk. */
  push(
    viewer: Viewer,
    { changes, epoch }: { changes: readonly unknown[]; epoch?: string },
  ): Promise<PushResponse> {
    return new Promise((resolve, reject) => {
      const push = {
        submissions: changes.map((change) => submissionOf(viewer, change)),
        epoch,
        resolve,
        reject,
      };
      const waiting = this.waiting.get(viewer.site.id);
      if (waiting) waiting.push(push);
      else void this.drain(viewer.site.id, [push]);
    });
  }

  private async drain(siteId: string, waiting: Push[]): Promise<void> {
    this.waiting.set(siteId, waiting);
    while (waiting.length > 0) {
      await setImmediate();
      await this.commit(siteId, takeGroup(waiting));
    }
    this.waiting.delete(siteId);
  }

  private async commit(siteId: string, group: Push[]): Promise<void> {
    try {
      const { current, results, position } = await lockSite(this.store, siteId, async (site) => {
        const current = group.filter(({ epoch = site.epoch }) => epoch === site.epoch);
        const results = await applyChanges(
          site,
          current.flatMap(({ submissions }) => submissions),
          this.log,
        );
        return { current, results, position: { epoch: site.epoch, version: site.version } };
      });
      // The nudge goes first if it can: colleagues see the work sooner, and its sender need not pull it.
      await setImmediate();
      for (const push of group) {
        if (current.includes(push))
          push.resolve({ results: results.splice(0, push.submissions.length), ...position });
        else push.reject(epochChanged());
      }
    } catch (error) {
      // One sender's failure must not become their colleagues'.
      if (group.length > 1) for (const push of group) await this.commit(siteId, [push]);
      else group[0]?.reject(error);
    }
  }
}
