import type { Change, Instant } from '@millwright/domain';
import type { Problem } from '../api/failure';

export type Delivery = 'unsent' | 'refused' | 'held';

export type PendingChange = Change & {
  at: Instant;
  dependsOn: string[];
  /** Its place in the order of sending. */
  seq: number;
  /** The `seq` of the first change that was submitted with it. They share a storage key. */
  submission: number;
  /** The job or history that it is recorded on. */
  workId?: string;
  /** What later changes and screens find it by: see dependencies.ts. */
  marks: string[];
  delivery: Delivery;
  attempts: number;
  refusals: number;
  lastError?: Problem;
  /** The server has applied it, and any copy of this version or later includes it. */
  appliedBy?: number;
  /** It is being sent again after a restore, and a copy from this epoch shows it already. */
  includedIn?: string;
};

export const bySeq = (a: PendingChange, b: PendingChange): number => a.seq - b.seq;

/** What was under a signature has changed, so this cannot be sent as it is. */
export const signAgain: Problem = {
  code: 'sign_again',
  message: 'Something that this signature covered has changed. Review it and sign again.',
};

export const canRetry = ({ delivery, lastError }: PendingChange): boolean =>
  delivery === 'refused' && lastError?.code !== signAgain.code;
