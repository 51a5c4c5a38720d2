import { type Ability, can } from '../access/abilities';
import type { Site, User } from '../access/records';
import type { SignedBy } from '../jobs/records';
import type { StagedRecords } from '../records/staged-records';
import type { Signature } from '../values/fields';
import type { Instant } from '../values/instant';
import type { ChangeName, Payload } from './change';
import { refuse } from './refusal';

/** Who makes a change, where, and the time by the clock of whoever runs it. */
export interface Actor {
  user: Pick<User, 'id' | 'role'>;
  site: Pick<Site, 'timeZone'>;
  now: Instant;
}

export interface Context extends Actor {
  records: StagedRecords;
  changeId: string;
  /** When the user acted, but never later than `now`. */
  at: Instant;
}

export type Handler<Name extends ChangeName> = (context: Context, payload: Payload<Name>) => void;

export function requireAbility({ user }: Context, ability: Ability): void {
  if (!can(user.role, ability)) refuse('forbidden');
}

export function requireSignature({ user }: Context, signature: Signature | undefined): SignedBy {
  if (!signature) refuse('signature_required');
  return { userId: user.id, ...signature };
}

export function requireReason(reason: string | undefined): string {
  if (!reason) refuse('reason_required');
  return reason;
}

export function requireOwner({ user }: Context, record: { userId: string }): void {
  if (record.userId !== user.id) refuse('not_yours');
}
