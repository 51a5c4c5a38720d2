import { z } from 'zod';

import { id } from '../values/fields';

export const assetChanges = {
  'asset.update': z.object({ id, status: z.enum(['active', 'down']) }),
};
