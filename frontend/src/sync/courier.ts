import { failedAs, type Problem, problemOf } from '../api/failure';
import { Backoff } from './backoff';
import { LiveUpdates } from './live-updates';
import { canRetry, type PendingChange } from './pending-change';
import type { Ports } from './ports';
import { Receiver } from './receiver';
import type { Replica } from './replica';
import { Sender, ServerRestored } from './sender';

/** With no signal, a run of ticks is not a run of attempts. */
const offlineAttemptGapMs = 5000;
const mostAutomaticRetries = 5;
/** Longer than a busy server rests between nudges. */
export const nudgeWaitMs = 2000;

/** Decides when to talk to the server. One round runs at a time: send all that can go, then pull. */
export class Courier {
  /** Unknown until the first round ends. Only an answer from our server makes it true. */
  online?: boolean;
  /** Why the last round failed. */
  problem?: Problem;
  private readonly sender: Sender;
  private readonly receiver: Receiver;
  private readonly live: LiveUpdates;
  private readonly backoff: Backoff;
  private requests = new AbortController();
  private running?: Promise<void>;
  private wanted?: 'send' | 'pull';
  private cancelNudgeWait?: () => void;
  private failedAt = 0;
  private stopped = false;

  constructor(
    private readonly ports: Ports,
    private readonly replica: Replica,
  ) {
    const sync = (): void => void this.sync();
    this.backoff = new Backoff(ports.clock);
    this.receiver = new Receiver(ports, replica, sync);
    this.sender = new Sender(ports, replica, () => this.receiver.forgetPages());
    this.live = new LiveUpdates(
      ports,
      (nudge) => {
        if (this.stopped) return;
        this.receiver.take(nudge);
        if (this.nowPossible().length > 0) sync();
      },
      sync,
    );
  }

  /** Resolves once a round that began after the call has ended, however it went. */
  sync(): Promise<void> {
    this.wanted = 'pull';
    return this.run();
  }

  /** There is something new to send. */
  send(): void {
    const justFailed = Math.abs(this.ports.clock.now() - this.failedAt) < offlineAttemptGapMs;
    if (this.backoff.isWaiting && justFailed) return;
    this.wanted ??= 'send';
    void this.run();
  }

  /** The network has changed or the app has slept, so open connections may be dead without saying so. */
  reconnect(): Promise<void> {
    this.live.disconnect();
    this.backoff.reset();
    return this.sync();
  }

  abandonRequests(): void {
    this.requests.abort();
    this.requests = new AbortController();
  }

  async stop(): Promise<void> {
    this.halt();
    await this.running;
    await this.saveNow();
  }

  async saveNow(): Promise<void> {
    if (this.receiver.hasUnsaved) await this.receiver.save();
  }

  private halt(): void {
    this.stopped = true;
    this.requests.abort();
    this.backoff.cancel();
    this.cancelNudgeWait?.();
    this.live.disconnect();
  }

  private run(): Promise<void> {
    return (this.running ??= this.runWhileWanted());
  }

  private async runWhileWanted(): Promise<void> {
    await this.replica.loadRest();
    while (this.wanted && !this.stopped) {
      const mustPull = this.wanted === 'pull' || !this.online || this.backoff.isWaiting;
      this.wanted = undefined;
      this.backoff.cancel();
      await this.round(mustPull).then(
        () => this.succeeded(),
        (error: unknown) => this.failed(error),
      );
      this.replica.changed();
    }
    this.running = undefined;
  }

  private async round(mustPull: boolean): Promise<void> {
    const { signal } = this.requests;
    try {
      const uploadFailure = await this.sender.sendAll(signal);
      if (mustPull || !this.leaveToNudge()) {
        await this.receiver.pull(uploadFailure === undefined, signal);
        await this.receiver.save();
      }
      if (uploadFailure !== undefined) throw uploadFailure;
    } catch (error) {
      if (!(error instanceof ServerRestored)) throw error;
      this.sender.forgetUploads();
      await this.receiver.recover(error);
      return this.round(true);
    }

    const again = this.nowPossible();
    if (again.length === 0) return;
    await this.replica.revise(again.map((change) => ({ ...change, delivery: 'unsent' })));
    this.wanted ??= 'send';
  }

  /**
   * What was applied comes back in a nudge, which spares a busy server a pull for every push. False if
   * none can be expected, or if anything else is queued: a refusal means that this copy is behind.
   */
  private leaveToNudge(): boolean {
    const { queue } = this.replica;
    const sent = queue.list();
    if (sent.length === 0) return true;
    if (!this.live.isDelivering || sent.some(({ appliedBy }) => appliedBy === undefined)) return false;
    this.cancelNudgeWait?.();
    this.cancelNudgeWait = this.ports.clock.after(nudgeWaitMs, () => {
      if (sent.some(({ id }) => queue.get(id))) void this.sync();
    });
    return true;
  }

  /** After a restore, a change can arrive before the colleague's work that it rests on. */
  private nowPossible(): PendingChange[] {
    const { queue, view } = this.replica;
    if (queue.refused === 0) return [];
    return queue
      .list()
      .filter((change) => canRetry(change) && change.refusals < mostAutomaticRetries)
      .filter(({ includedIn, lastError }) => includedIn !== undefined || lastError?.code === 'not_found')
      .filter((change) => this.replica.tryOut(view.copy, change).length > 0);
  }

  private succeeded(): void {
    this.online = true;
    this.problem = undefined;
    this.backoff.reset();
    if (!this.stopped) this.live.connect();
  }

  private failed(error: unknown): void {
    if (this.stopped) return;
    if (failedAs(error, 'unauthorized')) {
      this.halt();
      return this.ports.observer.onUnauthorized?.();
    }
    const problem = problemOf(error);
    const isNoSignal = failedAs(error, 'unreachable', 'timeout', 'notOurServer');
    if (!isNoSignal && problem.code !== this.problem?.code)
      this.ports.observer.onFailure?.({ code: problem.code });
    this.online = false;
    this.problem = problem;
    this.failedAt = this.ports.clock.now();
    if (this.wanted === 'send') this.wanted = undefined;
    this.backoff.schedule(() => void this.sync());
  }
}
