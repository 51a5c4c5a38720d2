import { z } from 'zod';

import { limits } from '../limits';
import { isPositive, toPrice, toQuantity } from './decimal';
import { toInstant } from './instant';

/** An id that a client makes. It cannot hold "~", which marks the ids that handlers derive. */
export const newId = z.string().regex(/^[\w-]{1,64}$/, 'must be a UUID');

export const id = z.string().regex(/^[\w~-]{1,200}$/, 'must be an id');

export const instant = z.iso
  .datetime({ offset: true, error: 'must be a date and time such as 2027-01-15T09:00:00Z' })
  .regex(/^(19|2\d)\d\d/, { error: 'must be between the years 1900 and 2999', abort: true })
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : toInstant(value)));

export const dayOrInstant = z.union([z.iso.date().regex(/^(19|2\d)/), instant], {
  error: 'must be a date such as 2027-01-15, or a date and time',
});

export const decimal = z.string().meta({ description: 'An exact decimal', examples: ['10.00'] });

const decimalHint =
  'must be a decimal in a string, such as "1.5": not negative, with up to 12 digits and 4 places';
const unsignedDecimal = z.string(decimalHint).regex(/^\d{1,12}(\.\d{1,4})?$/, decimalHint);

export const reading = unsignedDecimal.transform((value) => toQuantity(value));

export const quantity = reading.refine(isPositive, 'must be more than 0');

export const price = unsignedDecimal.transform((value) => toPrice(value));

const textUpTo = (length: number): z.ZodString =>
  z
    .string()
    .max(length, `must be at most ${length} characters`)
    // PostgreSQL cannot store NUL, and nobody types it on purpose.
    .overwrite((value) => value.replaceAll('\0', '').trim());

export const shortText = textUpTo(limits.shortText);
export const longText = textUpTo(limits.longText);
export const requiredShortText = shortText.min(1, 'must not be empty');
export const requiredLongText = longText.min(1, 'must not be empty');

const downtimeHint = `must be whole minutes from 0 to ${limits.downtimeMinutes}`;
export const downtimeMinutes = z
  .int(downtimeHint)
  .min(0, downtimeHint)
  .max(limits.downtimeMinutes, downtimeHint);

export const priority = z.literal([1, 2, 3, 4], 'must be 1 (highest), 2, 3 or 4');
export type Priority = z.infer<typeof priority>;

export const signature = z.object({ method: z.enum(['device', 'passkey', 'pin']), at: instant });
export type Signature = z.infer<typeof signature>;

/** Optional in the shape, so that its absence gets the refusal `signature_required`. */
export const signed = { signature: signature.optional() };

export const lines = <Line extends z.ZodType>(line: Line): z.ZodArray<Line> =>
  z.array(line).max(limits.linesPerChange);
