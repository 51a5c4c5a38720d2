import type { HistoryDetail } from '@millwright/domain';
import { dotted } from '@/src/components/dotted';
import { isPhoto, type AttachedFile } from '@/src/features/attachments/attached-file';
import type { Wording } from './use-wording';

export interface SheetPhoto extends AttachedFile {
  caption: string;
}

/** Keeps the file small enough to e-mail. Further photos are listed by name, as documents are. */
const mostPhotos = 24;

/** The photos that a job sheet shows: the fault as it was reported, then the work. */
export function sheetPhotos(
  { t, format, nameOf }: Wording,
  { request, attachments, tasks }: HistoryDetail,
): SheetPhoto[] {
  const caption = (subject: string | undefined, userId: string, at: string): string =>
    dotted([subject, nameOf(userId), format.dateTime(at)]);
  const reported = request?.photoKeys.map((storageKey) => ({
    storageKey,
    caption: caption(t('pdf.reported'), request.createdBy, request.createdAt),
  }));
  const taken = attachments.filter(isPhoto).map((file) => ({
    ...file,
    caption: caption(tasks.find(({ id }) => id === file.taskId)?.text, file.userId, file.at),
  }));
  return [...(reported ?? []), ...taken].slice(0, mostPhotos);
}
