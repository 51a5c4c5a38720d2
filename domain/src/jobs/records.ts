import { z } from 'zod';

import { id, instant, priority, signature } from '../values/fields';

export const sop = z.object({
  id,
  code: z.string(),
  title: z.string(),
  steps: z.array(z.object({ text: z.string(), mandatory: z.boolean() })),
  /** Some asset of the site is inspected with it, so requesters may read it. */
  checklist: z.boolean(),
});
export type Sop = z.infer<typeof sop>;

/** Who signed, how and when. */
export const signedBy = signature.extend({ userId: id });
export type SignedBy = z.infer<typeof signedBy>;

/** Each person's latest figure, oldest first. */
export const downtimeEntries = z.array(z.object({ userId: id, minutes: z.int(), at: instant }));
export type DowntimeEntries = z.infer<typeof downtimeEntries>;

export const workOrder = z.object({
  id,
  /** Missing until the server has taken the job. */
  number: z.string().optional(),
  assetId: id,
  description: z.string(),
  sopId: id.optional(),
  assigneeIds: z.array(id),
  priority,
  dueAt: instant,
  status: z.enum(['open', 'in_progress', 'completed', 'approved', 'cancelled']),
  origin: z.enum(['planned', 'meter', 'request']),
  createdAt: instant,
  requestId: id.optional(),
  meterId: id.optional(),
  /** The latest supervisor to create, assign or cancel it. */
  plannedBy: signedBy.optional(),
  /** Who has started work, and so acknowledged the asset's warnings. */
  acknowledgedBy: z.array(id).optional(),
  downtimeMinutes: z.int().optional(),
  downtimeEntries: downtimeEntries.optional(),
  override: z
    .object({
      status: z.enum(['requested', 'granted', 'declined']),
      requestedBy: id.optional(),
      requestedAt: instant.optional(),
      requestReason: z.string().optional(),
      decidedBy: signedBy.optional(),
      reason: z.string().optional(),
    })
    .optional(),
  historyId: id.optional(),
  rejectReason: z.string().optional(),
  rejections: z.int().optional(),
  cancelReason: z.string().optional(),
  /** When it was approved or cancelled. */
  closedAt: instant.optional(),
});
export type WorkOrder = z.infer<typeof workOrder>;

export const task = z.object({
  id,
  parentId: id,
  parentType: z.enum(['workOrder', 'directHistory']),
  position: z.int(),
  text: z.string(),
  mandatory: z.boolean(),
  done: z.boolean(),
  doneBy: id.optional(),
  doneAt: instant.optional(),
  /** Everyone's notes, a line each. */
  note: z.string().optional(),
  notes: z.array(z.object({ userId: id, text: z.string(), at: instant })).optional(),
  /** On a supplementary history, the closed job's task that this one repeats. */
  copyOf: id.optional(),
});
export type Task = z.infer<typeof task>;

export const handoverNote = z.object({ id, parentId: id, userId: id, text: z.string(), at: instant });
export type HandoverNote = z.infer<typeof handoverNote>;
