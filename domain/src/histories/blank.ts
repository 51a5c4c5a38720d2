import type { WorkHistory } from './records';

type Given = 'id' | 'type' | 'assetId' | 'description' | 'completedAt';

/** A history with nothing recorded on it yet. */
export const blankHistory = (given: Pick<WorkHistory, Given> & Partial<WorkHistory>): WorkHistory => ({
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
