import type { Intent, WorkOrder } from '@millwright/domain';
import { createApi } from '@/src/api/client';
import { Engine } from '@/src/sync/engine';
import { MemoryStorage } from './memory-storage';
import type { SiteServer } from './site-server';

type Fetch = SiteServer['fetch'];

/** Stands between a device and the server, to lose, repeat or forge what passes. */
export type Link = (request: { url: string; init: RequestInit }, forward: Fetch) => Promise<Response>;

export const clearLink: Link = ({ url, init }, forward) => forward(url, init);

export const noSignal: Link = () => Promise.reject(new TypeError('Network request failed'));

export const losesReplies: Link = async ({ url, init }, forward) => {
  await (await forward(url, init)).body?.cancel();
  throw new TypeError('Network request failed');
};

export const captivePortal: Link = async () => new Response('<html>Accept the terms</html>');

/** The real engine and API client, on a fake disk, radio and clock. Its timers fire only when told to. */
export class Device {
  engine!: Engine;
  link = clearLink;
  clockErrorMs = 0;
  /** The app is killed at this many writes from now. */
  writesToLive = Infinity;
  token?: string;
  readonly disk = new MemoryStorage();
  readonly files = new Map<string, File>();
  readonly newJobs: WorkOrder[] = [];
  readonly failures: object[] = [];
  readonly timers = new Map<() => void, number>();
  private life = new AbortController();

  constructor(
    private readonly server: SiteServer,
    readonly userId: string,
  ) {}

  get isRunning() {
    return !this.life.signal.aborted && this.token !== undefined;
  }

  /** Starts the app from what is on its disk, signing in if it must. */
  async launch() {
    this.kill();
    const { signal } = (this.life = new AbortController());
    this.writesToLive = Infinity;
    this.token ??= await this.server.tokenFor(this.userId);
    const fetch: Fetch = async (url, init) => {
      signal.throwIfAborted();
      const withLife = { ...init, signal: AbortSignal.any([signal, init.signal!]) };
      return this.link({ url, init: withLife }, this.server.fetch);
    };
    this.engine = await Engine.open({
      userId: this.userId,
      api: createApi({ serverUrl: this.server.apiUrl, token: this.token, fetch }),
      storage: this.disk.open(() => {
        if (!signal.aborted && this.writesToLive-- <= 0) this.kill();
        signal.throwIfAborted();
      }),
      files: {
        formPart: async (key) => this.files.get(key),
        remove: async (key) => void this.files.delete(key),
      },
      dropCaches: async () => {},
      uuid: () => crypto.randomUUID(),
      clock: {
        now: () => Date.now() + this.clockErrorMs,
        random: () => 0.5,
        after: (ms, act) => {
          const timer = () => act();
          if (!signal.aborted) this.timers.set(timer, ms);
          return () => void this.timers.delete(timer);
        },
      },
      observer: {
        onUnauthorized: () => void (signal.aborted || (this.token = undefined)),
        onNewJob: (job) => this.newJobs.push(job),
        onFailure: (failure) => signal.aborted || this.failures.push(failure),
      },
    });
    return this;
  }

  /** With no chance to save or finish anything. */
  kill() {
    this.life.abort();
    this.timers.clear();
  }

  fireTimers() {
    const due = [...this.timers.keys()];
    this.timers.clear();
    for (const fire of due) fire();
  }

  /** Changes the link and tells the app, as a phone does. */
  useLink(link: Link) {
    this.link = link;
    return this.engine.linkChanged();
  }

  takePhoto() {
    const storageKey = crypto.randomUUID();
    const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF\0'), 0xff, 0xd9);
    this.files.set(storageKey, new File([jpeg], 'photo.jpg', { type: 'image/jpeg' }));
    return storageKey;
  }

  /** Submits each in turn, and returns the ids that they were given. */
  async does(...intents: object[]) {
    const ids: string[] = [];
    for (const intent of intents) {
      const verdict = await this.engine.submit(intent as Intent);
      if (!verdict.ok) throw new Error(verdict.refusal.message);
      ids.push(...verdict.changeIds);
    }
    return ids;
  }

  get deliveries() {
    return this.engine.pending.map(({ delivery }) => delivery);
  }
}
