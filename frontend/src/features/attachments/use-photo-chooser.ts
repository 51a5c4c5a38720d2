import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '@/src/data/use-account';
import type { PickedFile } from '@/src/device/file-types';
import { choosePhotos, recoverChosenPhotos } from '@/src/device/pickers';

const CHOOSING_FOR = 'attachments:choosingFor';

/**
 * Android may close the app while its photo picker is open. The place that asked is noted first, and
 * gets the photos through `onRecovered` when it is next shown.
 */
export function usePhotoChooser(
  target: string,
  onRecovered: (recover: () => Promise<PickedFile[]>) => void,
): (limit?: number) => Promise<PickedFile[]> {
  const { drafts } = useAccount();

  const recover = useEffectEvent(onRecovered);
  useEffect(() => {
    if (drafts.get(CHOOSING_FOR) !== target) return;
    drafts.clear(CHOOSING_FOR);
    recover(recoverChosenPhotos);
  }, [drafts, target]);

  return async (limit) => {
    if (Platform.OS !== 'android') return choosePhotos(limit);
    drafts.set(CHOOSING_FOR, target);
    try {
      await drafts.flush();
      return await choosePhotos(limit);
    } finally {
      drafts.clear(CHOOSING_FOR);
    }
  };
}
