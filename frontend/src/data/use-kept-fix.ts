import type { WorkHistory } from '@millwright/domain';
import { useRecentTimeline } from './use-recent-timeline';
import { useRecord } from './use-records';

/** What was wrong and what was done, with whichever of its lines are known. */
export interface Fix extends Pick<WorkHistory, 'id' | 'assetId' | 'description' | 'cause' | 'actionTaken'> {
  status?: WorkHistory['status'];
  parts?: readonly { partId?: string }[];
  tasks?: readonly { text: string }[];
}

/** What the device knows of an old history with no signal: its row among the asset's latest, or the last fix. */
export function useKeptFix(id: string, assetId = ''): Fix | undefined {
  const { page, reading } = useRecentTimeline(assetId, { enabled: false });
  const last = useRecord('assetSummary', assetId)?.lastFix;
  if (reading) return undefined;
  const row = page?.timeline.find((entry) => entry.id === id);
  if (row?.kind === 'job' || row?.kind === 'direct') return row;
  return last?.historyId === id ? { ...last, id, assetId } : undefined;
}
