import type { WorkHistory } from './records';

type Given = 'id' | 'assetId' | 'description' | 'completedAt';

/** A history with nothing recorded on it yet. */
export const blankHistory = (
  given: Pick<WorkHistory, Given | 'type'> & Partial<WorkHistory>,
): WorkHistory => ({
  status: 'pending_approval',
  revision: 0,
  planned: false,
  downtimeMinutes: 0,
  minutes: 0,
  labourCost: '0.00',
  partsCost: '0.00',
  cost: '0.00',
  engineerIds: [],
  parts: [],
  flags: [],
  signatures: [],
  trail: [],
  ...given,
});

export type PastWork = Pick<
  WorkHistory,
  Given | 'reference' | 'cause' | 'actionTaken' | 'downtimeMinutes' | 'cost' | 'planned'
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
