import type { Engine, SyncStatus } from '../sync/engine';
import { useEngineFields } from './use-engine-state';

/** The time is cut to the minute, so that a busy site does not redraw the pill on every live update. */
function statusOf({ status }: Engine): SyncStatus {
  return { ...status, lastSyncedAt: status.lastSyncedAt?.replace(/[\d.]+Z$/, '00.000Z') };
}

export const useSyncStatus = (): SyncStatus => useEngineFields(statusOf);
