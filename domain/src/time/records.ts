import { z } from 'zod';

import { decimal, id, instant } from '../values/fields';

export const timeEntry = z.object({
  id,
  parentId: id,
  userId: id,
  startAt: instant,
  endAt: instant,
  minutes: z.int(),
  labourRate: decimal,
  /** Set when another action ended the timer. Its owner's own stop may still arrive, and wins. */
  stoppedBy: id.optional(),
  overlaps: z.literal(true).optional(),
});
export type TimeEntry = z.infer<typeof timeEntry>;

/** Its id is its owner's, so nobody can have two. */
export const timer = z.object({
  id,
  /** The id of the time entry that it becomes. */
  entryId: id,
  parentId: id,
  startAt: instant,
  /** How far the owner's clock was ahead of the server's, so that a colleague can stop it fairly. */
  clockLeadMs: z.int(),
});
export type Timer = z.infer<typeof timer>;
