import { z } from 'zod';

import {
  dayOrInstant,
  downtimeMinutes,
  id,
  lines,
  longText,
  newId,
  priority,
  requiredLongText,
  requiredShortText,
  signed,
} from '../values/fields';

export const plan = {
  assigneeIds: lines(id).optional(),
  priority: priority.optional(),
  dueAt: dayOrInstant.optional(),
};

export const newTask = z.object({
  id: newId,
  text: requiredShortText,
  mandatory: z.boolean().optional(),
  done: z.boolean().optional(),
  note: longText.optional(),
});

export const jobChanges = {
  'workOrder.create': z.object({
    id: newId,
    assetId: id,
    sopId: id.optional(),
    description: requiredLongText,
    ...plan,
    ...signed,
  }),
  'workOrder.update': z.object({
    id,
    status: z.enum(['in_progress', 'cancelled']).optional(),
    downtimeMinutes: downtimeMinutes.optional(),
    join: z.literal(true).optional(),
    cancelReason: longText.optional(),
    ...plan,
    ...signed,
  }),
  'task.create': newTask.extend({ parentId: id }),
  'task.update': z.object({ id, done: z.boolean().optional(), note: longText.optional() }),
  'handoverNote.create': z.object({ id: newId, parentId: id, text: requiredLongText }),
  'override.create': z.object({ workOrderId: id, reason: requiredShortText }),
  'override.update': z.object({
    workOrderId: id,
    status: z.enum(['granted', 'declined']),
    reason: requiredShortText,
    ...signed,
  }),
};
