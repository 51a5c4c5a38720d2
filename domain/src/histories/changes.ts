import { z } from 'zod';

import { newAttachment } from '../attachments/changes';
import { newTask } from '../jobs/changes';
import { newPartLine } from '../parts/changes';
import { newTimeEntry } from '../time/changes';
import {
  downtimeMinutes,
  id,
  instant,
  lines,
  longText,
  requiredLongText,
  requiredShortText,
  signed,
} from '../values/fields';
import { scanMethod } from './records';

const account = {
  id,
  downtimeMinutes,
  cause: longText.optional(),
  actionTaken: longText.optional(),
  ...signed,
};

const completion = z.object({
  type: z.literal('workOrder'),
  workOrderId: id,
  scan: z.object({ value: longText, method: scanMethod, at: instant.optional() }).optional(),
  /** A supervisor's reason for completing with no scan. */
  overrideReason: requiredShortText.optional(),
  markRunning: z.boolean().optional(),
  /** The job's `rejections` as the signer saw them, so that a signature made earlier does not re-submit it. */
  rejectionsSeen: z.int().min(0).optional(),
  ...account,
});

/** With the id of one's own unapproved direct or supplementary history, this re-submits it. */
const direct = z.object({
  type: z.literal('direct'),
  assetId: id,
  description: requiredLongText,
  tasks: lines(newTask).optional(),
  timeEntries: lines(newTimeEntry).optional(),
  partLines: lines(newPartLine).optional(),
  attachments: lines(newAttachment).optional(),
  ...account,
});

export const historyChanges = {
  'workHistory.create': z.discriminatedUnion('type', [completion, direct]),
  'workHistory.update': z.object({
    id,
    revision: z.int(),
    status: z.enum(['approved', 'rejected']),
    rejectReason: longText.optional(),
    ...signed,
  }),
};
