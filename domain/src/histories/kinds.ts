import type { WorkHistory } from './records';

/** The `parentId` of a history's lines: its job, or the history itself if direct or supplementary. */
export const linesParentOf = ({ id, workOrderId, supplements }: WorkHistory): string =>
  workOrderId && !supplements ? workOrderId : id;

/** Unplanned work. A supplement belongs to a repair that is counted already. */
export const isRepair = ({ planned, supplements }: WorkHistory): boolean => !planned && !supplements;

/** Nobody decides on work that they signed or, for a supplement, did. */
export const isOwnHistory = (history: WorkHistory, userId: string): boolean =>
  history.completedBy === userId || history.signatures.some((signature) => signature.userId === userId);

/** Awaiting approval under somebody's signature. */
export const isSigned = (history: WorkHistory | undefined): boolean =>
  history?.status === 'pending_approval' && history.signatures.length > 0;

/** A direct or supplementary history that its author can edit and sign: sent back, or never signed. */
export const awaitsSigning = (history: WorkHistory): boolean =>
  linesParentOf(history) === history.id && history.status !== 'approved' && !isSigned(history);

export const awaitsAuthor = (history: WorkHistory, userId: string): boolean =>
  history.completedBy === userId && awaitsSigning(history);
