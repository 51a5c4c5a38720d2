import { z } from 'zod';

import { accessChanges } from '../access/changes';
import { assetChanges } from '../assets/changes';
import { attachmentChanges } from '../attachments/changes';
import { historyChanges } from '../histories/changes';
import { inspectionChanges } from '../inspections/changes';
import { jobChanges } from '../jobs/changes';
import { limits } from '../limits';
import { meterChanges } from '../meters/changes';
import { partChanges } from '../parts/changes';
import { requestChanges } from '../requests/changes';
import { timeChanges } from '../time/changes';
import { instant, newId } from '../values/fields';
import type { Instant } from '../values/instant';
import { type Refusal, refusalOf } from './refusal';

export const payloadSchemas = {
  ...accessChanges,
  ...assetChanges,
  ...attachmentChanges,
  ...historyChanges,
  ...inspectionChanges,
  ...jobChanges,
  ...meterChanges,
  ...partChanges,
  ...requestChanges,
  ...timeChanges,
};

/** "entity.op" */
export type ChangeName = keyof typeof payloadSchemas;

export type Payload<Name extends ChangeName> = z.output<(typeof payloadSchemas)[Name]>;

/** What a user means to do, such as "issue 2 of this part". Never a row to overwrite. */
export type Intent = {
  [Name in ChangeName]: Name extends `${infer Entity}.${infer Op}`
    ? { entity: Entity; op: Op; payload: Payload<Name> }
    : never;
}[ChangeName];

export type Change = Intent & { id: string; at?: Instant; dependsOn?: string[] };

/** Loose about the payload, so that one bad change is refused alone and the rest of its batch goes on. */
export const changeEnvelope = z.object({
  id: newId,
  entity: z.string().max(50),
  op: z.string().max(50),
  payload: z.unknown(),
  at: instant.optional(),
  dependsOn: z.array(newId).max(limits.dependencies).optional(),
});
export type ChangeEnvelope = z.infer<typeof changeEnvelope>;

const problemsNamed = 5;

/** Checks a change's payload, and gives its numbers, times and text their one spelling. */
export function parseChange(envelope: ChangeEnvelope): { change: Change } | { refusal: Refusal } {
  const name = `${envelope.entity}.${envelope.op}`;
  if (!(name in payloadSchemas)) {
    return {
      refusal: refusalOf('invalid', { problem: `There is no change "${envelope.entity}, ${envelope.op}".` }),
    };
  }
  const parsed = payloadSchemas[name as ChangeName].safeParse(envelope.payload);
  if (parsed.success) return { change: { ...envelope, payload: parsed.data } as Change };

  const issues = parsed.error.issues.slice(0, problemsNamed);
  const problem = issues.map(({ path, message }) => `${path.join('.') || 'payload'}: ${message}`).join('; ');
  return { refusal: refusalOf('invalid', { problem, field: issues[0]?.path.join('.') ?? '' }) };
}
