import { mayOpenUpload } from '../access/visibility';
import type { Payload } from '../changes/change';
import { type Context, type Handler, requireOwner } from '../changes/context';
import { refuse } from '../changes/refusal';
import { amendOn, recordOn, type Work } from '../histories/work';
import type { Upload } from './records';

/** The server takes no record whose file it lacks. On a device the file is still to be sent. */
export function requireUpload({ records, user }: Context, storageKey: string): Upload | undefined {
  if (!records.complete) return undefined;
  const upload = records.get('upload', storageKey);
  if (!upload || !mayOpenUpload(user, upload)) refuse('upload_missing');
  return upload;
}

export function writeAttachment(
  context: Context,
  work: Work,
  added: Omit<Payload<'attachment.create'>, 'parentId'>,
): void {
  const { id, taskId, storageKey } = added;
  const upload = requireUpload(context, storageKey);
  context.records.create('attachment', {
    id,
    parentId: work.id,
    taskId,
    storageKey,
    name: added.name ?? upload?.name ?? storageKey,
    mime: upload?.mime ?? added.mime ?? 'application/octet-stream',
    sizeBytes: upload?.sizeBytes ?? added.sizeBytes ?? 0,
    uploaded: upload !== undefined,
    userId: context.user.id,
    at: context.at,
  });
}

export const addAttachment: Handler<'attachment.create'> = (context, added) =>
  recordOn(context, added.parentId, (work) => writeAttachment(context, work, added));

export const removeAttachment: Handler<'attachment.delete'> = (context, { id }) => {
  const attachment = context.records.get('attachment', id);
  if (!attachment) return;
  requireOwner(context, attachment);
  amendOn(context, attachment.parentId, () => context.records.remove('attachment', id));
};
