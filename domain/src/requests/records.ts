import { z } from 'zod';

import { signedBy } from '../jobs/records';
import { id, instant, priority } from '../values/fields';

export const workRequest = z.object({
  id,
  assetId: id,
  description: z.string(),
  priority,
  photoKeys: z.array(id),
  status: z.enum(['submitted', 'accepted', 'declined']),
  createdBy: id,
  createdAt: instant,
  signature: signedBy,
  inspectionId: id.optional(),
  decidedBy: signedBy.optional(),
  declineReason: z.string().optional(),
  workOrderId: id.optional(),
  /** What became of its job, for a requester, who sees no jobs. */
  outcome: z.enum(['done', 'cancelled']).optional(),
  closedAt: instant.optional(),
});
export type WorkRequest = z.infer<typeof workRequest>;
