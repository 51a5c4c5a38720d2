import { z } from 'zod';

import { id, instant, newId, reading, signed } from '../values/fields';

export const meterChanges = {
  'meterReading.create': z.object({
    id: newId,
    meterId: id,
    value: reading,
    readAt: instant,
    reset: z.boolean().optional(),
    ...signed,
  }),
};
