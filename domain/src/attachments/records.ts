import { z } from 'zod';

import { id, instant } from '../values/fields';

/** A file that the server holds. Its id is the storage key, and it is never sent to devices. */
export const upload = z.object({
  id,
  userId: id,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  at: instant,
});
export type Upload = z.infer<typeof upload>;

export const attachment = z.object({
  id,
  parentId: id,
  taskId: id.optional(),
  storageKey: id,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploaded: z.boolean(),
  userId: id,
  at: instant,
});
export type Attachment = z.infer<typeof attachment>;
