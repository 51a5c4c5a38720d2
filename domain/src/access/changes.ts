import { z } from 'zod';

export const accessChanges = {
  'user.update': z.object({ biometricEnrolled: z.boolean() }),
};
