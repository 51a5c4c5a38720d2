import type { AccountLock, LockAccount, LockOptions } from './account-lock';

/** Long enough for a page that is being reloaded to let go. */
const HANDOVER_MS = 1000;

async function holdWebLock(
  name: string,
  { takeOver, onLost }: LockOptions,
): Promise<AccountLock | undefined> {
  // Asks the browser not to evict unsent work when the disk runs low. It may decline.
  void navigator.storage.persist();

  const ask = (how: globalThis.LockOptions): Promise<AccountLock | undefined> =>
    new Promise((resolve) => {
      let held = false;
      navigator.locks
        .request(name, how, (lock) => {
          held = lock !== null;
          return held ? new Promise<void>((release) => resolve({ release })) : resolve(undefined);
        })
        .catch(() => (held ? onLost() : resolve(undefined)));
    });

  if (takeOver) return ask({ steal: true });
  // A free lock is taken with no time limit, which could run out while a slow device is busy starting.
  return (await ask({ ifAvailable: true })) ?? ask({ signal: AbortSignal.timeout(HANDOVER_MS) });
}

/** Pages served over plain HTTP have no Web Locks. There the newest tab wins and tells the others. */
function claimByBroadcast(name: string, { onLost }: LockOptions): AccountLock {
  const channel = new BroadcastChannel(name);
  channel.onmessage = () => {
    channel.close();
    onLost();
  };
  channel.postMessage('claimed');
  return { release: () => channel.close() };
}

export const lockAccount: LockAccount = async (account, options) =>
  (isSecureContext ? holdWebLock : claimByBroadcast)(`millwright/${account}`, options);
