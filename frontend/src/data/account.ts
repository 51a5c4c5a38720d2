import { assetLabel, type WorkOrder, type Write } from '@millwright/domain';
import { type Api, createApi } from '../api/client';
import { lockAccount } from '../device/account-lock';
import { onForegroundChange, onLinkChange } from '../device/connectivity';
import { crashReports } from '../device/crash-reports';
import { fileStore } from '../device/file-store';
import { pushService } from '../device/push';
import { storage } from '../device/storage';
import type { KeyValueStore } from '../device/storage-types';
import { uuid } from '../device/uuid';
import { i18n } from '../i18n';
import { Engine } from '../sync/engine';
import { systemClock } from '../sync/ports';
import { storeUnder } from '../sync/stored-values';
import { Drafts } from './drafts';

export interface Identity {
  serverUrl: string;
  userId: string;
  email: string;
}

type PullListener = (writes: readonly Write[], replaced: boolean) => void;

/** Everything on this device that belongs to one user on one server. */
export interface Account extends Identity {
  key: string;
  api: Api;
  engine: Engine;
  drafts: Drafts;
  /** For answers from the server. It is emptied when room runs out or the user's access changes. */
  cache: KeyValueStore;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  onPulled(listener: PullListener): void;
  close(): Promise<void>;
}

export interface AccountEvents {
  onUnauthorized(): void;
  /** Another tab has taken the account over. */
  onLost(): void;
}

function announce(job: WorkOrder, engine: Engine): void {
  const asset = engine.records.get('asset', job.assetId);
  const title = i18n.t('sync:newJob', { number: job.number ?? '' });
  const body = asset ? `${assetLabel(asset)}: ${job.description}` : job.description;
  pushService.deliver({ workOrderId: job.id, title, body }).catch(crashReports.reportError);
}

function followDevice(engine: Engine, drafts: Drafts, signal: AbortSignal): void {
  // Phones report the link on subscribing, and again whenever any detail of it changes.
  let linked = true;
  const stopLink = onLinkChange((connected) => {
    if (connected !== linked) void engine.linkChanged();
    else if (connected && !engine.status.online) void engine.syncNow();
    linked = connected;
  });
  signal.addEventListener('abort', stopLink);
  const stopForeground = onForegroundChange((active) => {
    void drafts.flush();
    void engine.foregroundChanged(active);
  });
  signal.addEventListener('abort', stopForeground);
}

/** Opens what is stored, with no network. Resolves to nothing if another tab has the account. */
export async function openAccount(
  identity: Identity,
  token: string,
  { takeOver, onLost, onUnauthorized }: AccountEvents & { takeOver: boolean },
): Promise<Account | undefined> {
  const { serverUrl, userId } = identity;
  const key = `${userId}@${encodeURIComponent(serverUrl)}`;
  let isOpen = true;
  const lock = await lockAccount(key, {
    takeOver,
    onLost() {
      isOpen = false;
      onLost();
    },
  });
  if (!lock) return undefined;

  const own = (part: string): KeyValueStore => storeUnder(storage, `account/${key}/${part}/`, () => isOpen);
  const [cache, files, api] = [own('cache'), fileStore(key), createApi({ serverUrl, token })];
  const dropCaches = async (): Promise<void> => {
    await Promise.all([cache.remove(await cache.keys('')), files.dropDownloads()]);
  };
  const pullListeners: PullListener[] = [];

  const opening: Promise<Engine> = Engine.open({
    ...{ userId, api, files, dropCaches, uuid },
    storage: own('sync'),
    clock: systemClock,
    observer: {
      onUnauthorized,
      onFailure: crashReports.reportSyncFailure,
      onNewJob: (job) => announce(job, engine),
      onPulled(writes, replaced) {
        if (replaced) dropCaches().catch(crashReports.reportError);
        for (const listener of pullListeners) listener(writes, replaced);
      },
    },
  });
  const [engine, stored] = await Promise.all([opening, Drafts.read(own('drafts'))]).catch(
    (error: unknown) => {
      lock.release();
      throw error;
    },
  );

  const drafts = new Drafts(stored, own('drafts'), (write) => engine.withRoom(write));
  const closing = new AbortController();
  followDevice(engine, drafts, closing.signal);
  return {
    ...identity,
    ...{ key, api, engine, drafts, cache },
    signal: closing.signal,
    onPulled: (listener) => void pullListeners.push(listener),
    async close() {
      closing.abort();
      await Promise.all([engine.stop(), drafts.flush()]);
      isOpen = false;
      lock.release();
    },
  };
}
