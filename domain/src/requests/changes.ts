import { z } from 'zod';

import { plan } from '../jobs/changes';
import { limits } from '../limits';
import { id, longText, newId, priority, requiredLongText, signed } from '../values/fields';

export const requestChanges = {
  'workRequest.create': z.object({
    id: newId,
    assetId: id,
    description: requiredLongText,
    priority,
    photoKeys: z
      .array(id)
      .max(limits.requestPhotos, `can hold at most ${limits.requestPhotos} photos`)
      .default([]),
    inspectionId: id.optional(),
    ...signed,
  }),
  'workRequest.update': z.object({
    id,
    status: z.enum(['accepted', 'declined']),
    declineReason: longText.optional(),
    sopId: id.optional(),
    ...plan,
    ...signed,
  }),
};
