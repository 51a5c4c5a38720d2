import { z } from 'zod';

import { decimal, id } from '../values/fields';

export const site = z.object({
  id,
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
});
export type Site = z.infer<typeof site>;

export const role = z.enum(['engineer', 'requester', 'supervisor', 'storeperson']);
export type Role = z.infer<typeof role>;

export const user = z.object({
  id,
  name: z.string(),
  role,
  siteId: id,
  biometricEnrolled: z.boolean(),
  active: z.boolean(),
  labourRate: decimal.optional(),
});
export type User = z.infer<typeof user>;
