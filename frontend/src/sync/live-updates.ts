import type { Nudge } from '@millwright/domain';
import { Backoff } from './backoff';
import type { Ports } from './ports';

/** A stream that lasted this long was sound, so its end is no reason to wait longer next time. */
const soundStreamMs = 10_000;

/**
 * The server's event stream. Its first nudge says where the site stands. When it ends it asks for a sync,
 * and a sync that works opens it again, so a device behind a proxy that blocks streams still catches up.
 */
export class LiveUpdates {
  private stream?: AbortController;
  private heard?: AbortController;
  private readonly backoff: Backoff;

  constructor(
    private readonly ports: Pick<Ports, 'api' | 'clock'>,
    private readonly onNudge: (nudge: Nudge) => void,
    private readonly askForSync: () => void,
  ) {
    this.backoff = new Backoff(ports.clock);
  }

  /** The open stream has brought a nudge, so no proxy is holding them back. */
  get isDelivering(): boolean {
    return this.stream !== undefined && this.heard === this.stream;
  }

  connect(): void {
    if (this.stream || this.backoff.isWaiting) return;
    const { api, clock } = this.ports;
    const stream = (this.stream = new AbortController());
    let openedAt = Infinity;
    const onOpen = (): void => void (openedAt = clock.now());
    const onNudge = (nudge: Nudge): void => {
      this.heard = stream;
      this.onNudge(nudge);
    };
    const onEnd = (): void => {
      if (this.stream !== stream) return;
      this.stream = undefined;
      if (clock.now() - openedAt > soundStreamMs) this.backoff.reset();
      this.backoff.schedule(this.askForSync);
    };
    api.listen({ onOpen, onNudge }, stream.signal).then(onEnd, onEnd);
  }

  disconnect(): void {
    this.backoff.reset();
    this.stream?.abort();
    this.stream = undefined;
  }
}
