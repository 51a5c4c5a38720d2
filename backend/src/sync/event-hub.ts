import type { Store } from '../db/store';
import type { ErrorLog } from '../error-log';
import { eventFrame, type EventStream } from './event-stream';
import { SiteChannel } from './site-channel';

const heartbeatMs = 20_000;
const heartbeat = eventFrame('heartbeat', '{}');

/** Turns commits, made by this process or any other, into nudges. */
export class EventHub {
  private readonly channels = new Map<string, SiteChannel>();
  private readonly stopWatching: () => Promise<void>;
  private readonly timer = setInterval(() => this.beat(), heartbeatMs).unref();
  private closed = false;

  constructor(
    private readonly store: Store,
    private readonly log: ErrorLog,
  ) {
    this.stopWatching = store.watch((siteId) => {
      for (const [id, channel] of this.channels)
        if ((siteId ?? id) === id && channel.streams.size > 0) channel.wake();
    });
  }

  add(stream: EventStream): void {
    if (this.closed) return stream.end();
    const siteId = stream.session.site.id;
    const channel = this.channels.get(siteId) ?? new SiteChannel(this.store, siteId, this.log);
    this.channels.set(siteId, channel);
    channel.streams.add(stream);
    stream.onClose(() => channel.streams.delete(stream));
    channel.wake();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.timer);
    await Promise.all([
      this.stopWatching(),
      ...[...this.channels.values()].map((channel) => channel.close()),
    ]);
  }

  private beat(): void {
    for (const channel of this.channels.values()) {
      for (const stream of channel.streams) stream.send(heartbeat);
      // Nothing announces that a sign-in has expired, and an announcement can be lost.
      if (channel.streams.size > 0) channel.wake({ checkEveryone: true });
    }
  }
}
