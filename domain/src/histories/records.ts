import { z } from 'zod';

import { downtimeEntries, signedBy } from '../jobs/records';
import { decimal, id, instant } from '../values/fields';

export const scanMethod = z.enum(['camera', 'nfc', 'reader', 'typed']);
export type ScanMethod = z.infer<typeof scanMethod>;

/** How a signer showed that they were at the asset. The tag itself is never stored. */
const confirmation = z.union([
  z.object({ method: scanMethod, at: instant }),
  z.object({ method: z.literal('override'), at: instant, by: id, reason: z.string() }),
]);
export type Confirmation = z.infer<typeof confirmation>;

const historySignature = signedBy.extend({
  confirmation: confirmation.optional(),
  cause: z.string().optional(),
  actionTaken: z.string().optional(),
});
export type HistorySignature = z.infer<typeof historySignature>;

const trailStep = z.object({
  event: z.enum(['opened', 'submitted', 'cosigned', 'amended', 'rejected', 'resubmitted', 'approved']),
  userId: id,
  at: instant,
  cost: decimal,
  reason: z.string().optional(),
  method: signedBy.shape.method.optional(),
});
export type TrailStep = z.infer<typeof trailStep>;

const historyFlag = z.enum([
  'unsigned',
  'amended',
  'override',
  'typed_tag',
  'no_time',
  'time_overlap',
  'long_time',
  'downtime_differs',
]);
export type HistoryFlag = z.infer<typeof historyFlag>;

export const historyType = z.enum(['workOrder', 'direct']);
export const historyStatus = z.enum(['pending_approval', 'approved', 'rejected']);

export const workHistory = z.object({
  id,
  type: historyType,
  workOrderId: id.optional(),
  number: z.string().optional(),
  requestId: id.optional(),
  /** On a supplementary history: the approved or cancelled job, or direct history, that it adds to. */
  supplements: id.optional(),
  assetId: id,
  description: z.string(),
  cause: z.string().optional(),
  actionTaken: z.string().optional(),
  downtimeMinutes: z.int(),
  downtimeEntries: downtimeEntries.optional(),
  status: historyStatus,
  rejectReason: z.string().optional(),
  /** Missing on imported work. */
  completedBy: id.optional(),
  completedAt: instant,
  approvedBy: id.optional(),
  approvedAt: instant.optional(),
  revision: z.int(),
  planned: z.boolean(),
  imported: z.literal(true).optional(),
  reference: z.string().optional(),
  signatures: z.array(historySignature),
  trail: z.array(trailStep),

  // Derived from its lines, so that a list can be drawn and searched without them.
  minutes: z.int(),
  labourCost: decimal,
  partsCost: decimal,
  cost: decimal,
  engineerIds: z.array(id),
  parts: z.array(
    z.object({ partId: id.optional(), code: z.string().optional(), name: z.string(), qty: decimal }),
  ),
  notes: z.string().optional(),
  thumbnailKey: id.optional(),
  flags: z.array(historyFlag),
});
export type WorkHistory = z.infer<typeof workHistory>;

/** Left by a completion that merged into a colleague's history, so that its own id still leads there. */
export const historyAlias = z.object({ id, historyId: id, parentId: id });
