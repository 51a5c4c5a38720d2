import type { Clock } from './ports';

const firstDelayMs = 1000;
const longestDelayMs = 30_000;

/** Tries again after a wait that doubles, with jitter, so that a site's devices do not all return at once. */
export class Backoff {
  private failures = 0;
  private cancelTimer?: () => void;

  constructor(private readonly clock: Clock) {}

  get isWaiting(): boolean {
    return this.cancelTimer !== undefined;
  }

  schedule(retry: () => void): void {
    this.cancel();
    const ceiling = Math.min(firstDelayMs * 2 ** this.failures++, longestDelayMs);
    this.cancelTimer = this.clock.after((ceiling * (1 + this.clock.random())) / 2, () => {
      this.cancelTimer = undefined;
      retry();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  reset(): void {
    this.cancel();
    this.failures = 0;
  }
}
