import { setImmediate, setTimeout } from 'node:timers/promises';

import { readSessions, type Viewer } from '../accounts/sessions';
import { readPosition, type SitePosition } from '../db/organisation';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import type { ErrorLog } from '../error-log';
import { formatCursor } from './cursor';
import { eventFrame, type EventStream, mostNudgeCharacters } from './event-stream';
import { pageJson, type PageRow } from './page';
import { readApplied, readChanged } from './pull';

/** A pull is compressed and a nudge is not, but one nudge serves everyone. So a bigger audience is sent more. */
const carriedCharacters = (streams: number): number =>
  Math.min(Math.max(100_000, 2000 * streams), mostNudgeCharacters);
const charactersPerVersion = 250;
/** The rest after a broadcast grows with its audience, so that nudging takes a bounded share of the time. */
const restMsPerStream = 0.4;
const longestRestMs = 500;
/** A push on PostgreSQL takes a dozen turns of the event loop, and waits this long for a broadcast in each. */
const turnMs = 0.5;

interface Delta {
  since: number;
  rows: PageRow[];
  applied: string[];
}

/** Requesters each see their own requests. In every other role, all get the same. */
const audienceOf = ({ user }: Viewer): string =>
  user.role === 'requester' ? `requester ${user.id}` : user.role;

function nudgeFrame({ epoch, version }: SitePosition, viewer: Viewer, delta?: Delta): Buffer {
  const position = JSON.stringify({ epoch, version });
  if (!delta) return eventFrame('nudge', position);
  const { since, rows, applied } = delta;
  const cursor = formatCursor(epoch, viewer, { after: version, since: version });
  const page = pageJson(viewer.user, rows, since, {
    cursor,
    more: false,
    afresh: false,
    applied,
    epoch,
    version,
  });
  return eventFrame('nudge', `{"since":${since},"page":${page},${position.slice(1)}`);
}

/** The event streams of one site on this instance. */
export class SiteChannel {
  readonly streams = new Set<EventStream>();
  private sent?: SitePosition;
  private wanted = false;
  private checkEveryone = false;
  private running?: Promise<void>;

  constructor(
    private readonly store: Store,
    private readonly siteId: string,
    private readonly log: ErrorLog,
  ) {}

  /** Looks for news at once if the channel is quiet, and otherwise once it has rested. */
  wake({ checkEveryone = false } = {}): void {
    this.wanted = true;
    this.checkEveryone ||= checkEveryone;
    this.running ??= this.run();
  }

  async close(): Promise<void> {
    for (const stream of this.streams) stream.end();
    this.streams.clear();
    this.wanted = false;
    await this.running;
  }

  private async run(): Promise<void> {
    while (this.wanted) {
      this.wanted = false;
      const sent = await this.broadcast().catch((err: unknown) => this.log.error({ err }, 'A nudge failed'));
      const restMs = Math.min(longestRestMs, (sent ?? 0) * restMsPerStream);
      if (restMs >= 1) await setTimeout(restMs);
    }
    this.running = undefined;
  }

  /** Returns how many streams it nudged. */
  private async broadcast(): Promise<number> {
    const { sent, checkEveryone } = this;
    this.checkEveryone = false;
    const streams = [...this.streams];
    const { position, delta, ended } = await this.store.snapshot(async (db) => {
      const position = await readPosition(db, this.siteId);
      const doubtAll = checkEveryone || position.access_version !== sent?.access_version;
      const doubted = doubtAll ? streams : streams.filter(({ greeted }) => !greeted);
      return {
        position,
        delta: await this.readDelta(db, position),
        ended: await this.withoutAccess(db, doubted),
      };
    });
    this.sent = position;
    for (const stream of ended) {
      this.streams.delete(stream);
      stream.end();
    }

    const moved = position.version !== sent?.version || position.epoch !== sent.epoch;
    const due = streams.filter((stream) => this.streams.has(stream) && (moved || !stream.greeted));
    const frames = new Map<string, Buffer>();
    let turnEndsAt = performance.now() + turnMs;
    for (const stream of due) {
      if (performance.now() > turnEndsAt) {
        const pausedAt = performance.now();
        await setImmediate();
        // However busy the server, a broadcast gets half of the time. Devices that it is late for would all pull.
        turnEndsAt = performance.now() + Math.max(turnMs, performance.now() - pausedAt);
      }
      const carried = stream.greeted ? delta : undefined;
      const audience = carried ? audienceOf(stream.session) : '';
      const frame = frames.get(audience) ?? nudgeFrame(position, stream.session, carried);
      frames.set(audience, frame);
      stream.send(frame);
      stream.greeted = true;
    }
    return due.length;
  }

  private async readDelta(db: Db, { epoch, version }: SitePosition): Promise<Delta | undefined> {
    if (this.sent?.epoch !== epoch) return undefined;
    const since = this.sent.version;
    const characters = carriedCharacters(this.streams.size);
    const versions = characters / charactersPerVersion;
    if (version <= since || version - since > versions) return undefined;
    const { rows, more } = await readChanged(db, this.siteId, { after: since, since }, versions);
    if (more || rows.reduce((total, { data }) => total + (data?.length ?? 0), 0) > characters)
      return undefined;
    return { since, rows, applied: await readApplied(db, this.siteId, since) };
  }

  private async withoutAccess(db: Db, streams: EventStream[]): Promise<EventStream[]> {
    const sessions = await readSessions(
      db,
      streams.map(({ session }) => session.tokenHash),
    );
    const roles = new Map(
      sessions
        .filter(({ site }) => site.id === this.siteId)
        .map(({ tokenHash, user }) => [tokenHash, user.role]),
    );
    return streams.filter(({ session }) => roles.get(session.tokenHash) !== session.user.role);
  }
}
