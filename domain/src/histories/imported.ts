import { blankHistory } from './blank';
import type { WorkHistory } from './records';

export type PastWork = Pick<
  WorkHistory,
  | 'id'
  | 'assetId'
  | 'description'
  | 'completedAt'
  | 'reference'
  | 'cause'
  | 'actionTaken'
  | 'downtimeMinutes'
  | 'cost'
  | 'planned'
>;

/** Past work from a spreadsheet: taken as approved, with one total for its cost and no lines. */
export const importedHistory = (past: PastWork): WorkHistory =>
  blankHistory({
    type: past.planned ? 'workOrder' : 'direct',
    status: 'approved',
    revision: 1,
    imported: true,
    ...past,
  });
