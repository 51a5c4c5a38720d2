import type { WorkOrder, Write } from '@millwright/domain';
import type { Api } from '../api/client';
import type { FileStore } from '../device/file-types';
import type { KeyValueStore } from '../device/storage-types';

export interface Clock {
  now(): number;
  /** Returns a function that cancels it. */
  after(ms: number, act: () => void): () => void;
  /** From 0 up to 1. */
  random(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, act) {
    const timer = setTimeout(act, ms);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
};

export interface Observer {
  /** The server no longer takes the token. The engine has stopped asking, and keeps everything. */
  onUnauthorized?(): void;
  onNewJob?(job: WorkOrder): void;
  /** `replaced` says that a whole copy took the place of an earlier one. */
  onPulled?(writes: readonly Write[], replaced: boolean): void;
  /** Says what failed and never what was in it, so that it can go into a crash report. */
  onFailure?(failure: { code: string; entity?: string; op?: string }): void;
}

/** All that the engine knows of the world, so that it runs alike on a phone, in a browser and in Node. */
export interface Ports {
  userId: string;
  api: Pick<Api, 'push' | 'pull' | 'listen' | 'upload'>;
  /** This account's alone. */
  storage: KeyValueStore;
  files: Pick<FileStore, 'formPart' | 'remove'>;
  /** Frees whatever else of the account can be fetched again. */
  dropCaches(): Promise<void>;
  uuid(): string;
  clock: Clock;
  observer: Observer;
}
