import { z } from 'zod';

import { limits } from '../limits';
import { id, newId, requiredShortText } from '../values/fields';

export const newAttachment = z.object({
  id: newId,
  storageKey: id,
  taskId: id.optional(),
  name: requiredShortText.optional(),
  mime: requiredShortText.optional(),
  sizeBytes: z.int().min(0).max(limits.attachmentBytes).optional(),
});

export const attachmentChanges = {
  'attachment.create': newAttachment.extend({ parentId: id }),
  'attachment.delete': z.object({ id }),
};
