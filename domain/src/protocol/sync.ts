import { z } from 'zod';

import { user } from '../access/records';
import { changeEnvelope } from '../changes/change';
import { limits } from '../limits';
import { type Entity, type RecordOf, recordSchemas } from '../records/entities';
import { id } from '../values/fields';

const problem = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.string()).optional(),
});

/** The body of every failed request, except a push's 409. */
export const errorResponse = z.object({ error: problem });
export type ErrorResponse = z.infer<typeof errorResponse>;

export const healthResponse = z.object({ service: z.literal('millwright'), version: z.string() });

export const loginRequest = z.object({ email: z.string().max(320), password: z.string().max(1024) });

export const loginResponse = z.object({ token: z.string(), user: user.extend({ email: z.string() }) });
export type LoginResponse = z.infer<typeof loginResponse>;

export const uploadResponse = z.object({ storageKey: id });

/** A point in a site's life. The epoch changes when the database is restored; versions only rise within one. */
const position = { epoch: z.string(), version: z.int() };

export const pushRequest = z.object({
  changes: z.array(changeEnvelope).max(limits.changesPerPush),
  /** If given and out of date, the answer is 412 and nothing is applied: older changes must be sent again first. */
  epoch: z.string().optional(),
});
export type PushRequest = z.infer<typeof pushRequest>;

export const pushResponse = z.object({
  results: z.array(
    z.object({ id, status: z.enum(['applied', 'refused', 'held']), error: problem.optional() }),
  ),
  /** Any pull that reaches this version includes every change that is `applied` here. */
  ...position,
});
export type PushResponse = z.infer<typeof pushResponse>;
export type ChangeResult = PushResponse['results'][number];

export type RecordsByEntity = { [E in Entity]?: RecordOf<E>[] };

const recordsByEntity = z.object(
  Object.fromEntries(
    Object.entries(recordSchemas).map(([entity, schema]) => [entity, z.array(schema).optional()]),
  ),
) as z.ZodType<RecordsByEntity>;

export const pullResponse = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** This is the first page of a whole copy, which replaces what the device holds. */
  afresh: z.boolean(),
  records: recordsByEntity,
  removed: z.record(z.string(), z.array(id)) as z.ZodType<{ [E in Entity]?: string[] }>,
  /** On the last page of a pull from a cursor: the user's changes applied since that cursor. */
  applied: z.array(id),
  /** Once `more` is false, the pages together are the site exactly as it stood at this version. */
  ...position,
});
export type PullResponse = z.infer<typeof pullResponse>;

/**
 * The data of a `nudge` event. A small one carries the pull itself, which serves any device of that
 * epoch whose version is `since` or later, and whose `applied` may also list colleagues' changes.
 */
export const nudge = z.object({ ...position, since: z.int().optional(), page: pullResponse.optional() });
export type Nudge = z.infer<typeof nudge>;
