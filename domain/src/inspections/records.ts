import { z } from 'zod';

import { signedBy } from '../jobs/records';
import { id, instant } from '../values/fields';

export const inspectionResult = z.enum(['pass', 'fail']);

export const inspection = z.object({
  id,
  assetId: id,
  sopId: id,
  title: z.string(),
  answers: z.array(
    z.object({ stepIndex: z.int(), text: z.string(), result: inspectionResult, note: z.string() }),
  ),
  createdBy: id,
  at: instant,
  signature: signedBy,
});
export type Inspection = z.infer<typeof inspection>;
