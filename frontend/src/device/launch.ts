import { installMark } from './install-mark';
import { once } from './once';
import { storage } from './storage';

export type Launch = 'first' | 'usual' | 'emptied';

const STORE_MARK = 'device/launched';

/**
 * Both phones replace a store that they cannot open with an empty one, silently. A mark inside the store
 * and another outside it tell that apart from a fresh install.
 */
export const inspectLaunch: () => Promise<Launch> = once(async () => {
  const launchedBefore = installMark.exists();
  const storeSurvived = (await storage.get(STORE_MARK)) !== undefined;
  if (!storeSurvived) await storage.set(STORE_MARK, '1');
  if (!launchedBefore) installMark.leave();
  if (storeSurvived) return 'usual';
  return launchedBefore ? 'emptied' : 'first';
});
