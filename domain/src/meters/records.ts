import { z } from 'zod';

import { signedBy } from '../jobs/records';
import { decimal, id, instant } from '../values/fields';

export const meter = z.object({
  id,
  code: z.string(),
  assetId: id,
  name: z.string(),
  unit: z.string(),
  tagValues: z.array(z.string()),
  lastValue: decimal,
  /** Missing until it has been read. */
  lastAt: instant.optional(),
  lastResetAt: instant.optional(),
  /** Both missing on a meter that triggers no work. */
  triggerInterval: decimal.optional(),
  nextTriggerAt: decimal.optional(),
  sopId: id.optional(),
});
export type Meter = z.infer<typeof meter>;

export const meterReading = z.object({
  id,
  meterId: id,
  assetId: id,
  meterName: z.string(),
  unit: z.string(),
  value: decimal,
  readAt: instant,
  userId: id,
  reset: z.literal(true).optional(),
  /** The value that it replaced, which may have been imported and so have no reading of its own. */
  previous: z.object({ value: decimal, readAt: instant }).optional(),
  /** The job that it triggered. */
  workOrderId: id.optional(),
  signature: signedBy,
});
export type MeterReading = z.infer<typeof meterReading>;
