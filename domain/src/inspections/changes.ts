import { z } from 'zod';

import { id, lines, longText, newId, requiredShortText, signed } from '../values/fields';
import { inspectionResult } from './records';

const answer = z.object({
  stepIndex: z.int().min(0),
  result: inspectionResult,
  note: longText.optional(),
  /** The step as it was asked, in case the checklist has changed since. */
  text: requiredShortText.optional(),
});

export const inspectionChanges = {
  'inspection.create': z.object({
    id: newId,
    assetId: id,
    sopId: id,
    answers: lines(answer).min(1),
    ...signed,
  }),
};
