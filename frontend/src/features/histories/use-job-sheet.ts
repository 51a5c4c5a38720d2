import {
  historyDetailOf,
  linesParentOf,
  toInstant,
  type HistoryDetail,
  type WorkHistory,
} from '@millwright/domain';
import { useDelivery } from '@/src/data/use-delivery';
import { useMe } from '@/src/data/use-me';
import { useInlinePhotos } from '@/src/features/pdf/use-inline-photos';
import { useSharePdf } from '@/src/features/pdf/use-share-pdf';
import { jobSheet } from './job-sheet';
import { sheetPhotos } from './sheet-photos';
import { useHistoryLook } from './use-history-look';
import { useWording } from './use-wording';

/** The button that shares a history as a PDF. Given one without its lines, it reads them from the device. */
export function useJobSheet(history: HistoryDetail | WorkHistory): {
  label: string;
  busy: boolean;
  onPress: () => void;
} {
  const wording = useWording();
  const { user, site } = useMe();
  const { share, busy } = useSharePdf();
  const inlinePhotos = useInlinePhotos();
  const stamp = useHistoryLook()(history).pill;
  const deliveries = [useDelivery(history.id), useDelivery(linesParentOf(history))];
  const printing = { site, userId: user.id, stamp, unsent: deliveries.some(Boolean) };

  const onPress = (): void => {
    const detail = 'tasks' in history ? history : historyDetailOf(wording.records, history.id);
    if (!detail) return;
    void share(async () => {
      const wanted = sheetPhotos(wording, detail);
      const sources = await inlinePhotos(wanted);
      const photos = wanted.map((photo) => ({ ...photo, source: sources.get(photo.storageKey) }));
      return jobSheet(wording, detail, { ...printing, photos, at: toInstant(Date.now()) });
    });
  };
  return { label: wording.t('pdf.button'), busy, onPress };
}
