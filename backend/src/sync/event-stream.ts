import type { ServerResponse } from 'node:http';

import type { Session } from '../accounts/sessions';

export const mostNudgeCharacters = 1_000_000;
/** A device this far behind is cut off, and pulls when it reconnects. Streams share the bytes that wait. */
const unsentBytesAllowed = 2 * mostNudgeCharacters;

export const eventFrame = (event: 'nudge' | 'heartbeat', json: string): Buffer =>
  Buffer.from(`event: ${event}\ndata: ${json}\n\n`);

/** One device's open `GET /events`. */
export class EventStream {
  /** Until its first nudge, it gets no records. */
  greeted = false;

  constructor(
    readonly session: Session,
    private readonly response: ServerResponse,
  ) {}

  send(frame: Buffer): void {
    if (this.response.writableLength > unsentBytesAllowed) this.response.destroy();
    else if (!this.response.writableEnded) {
      // Node would otherwise put the write off until the turn's end, where a broadcast cannot time it.
      this.response.cork();
      this.response.write(frame);
      this.response.uncork();
    }
  }

  end(): void {
    this.response.end();
  }

  onClose(listener: () => void): void {
    if (this.response.closed) listener();
    else this.response.once('close', listener);
  }
}
