import { type Change, type Intent, toInstant } from '@millwright/domain';
import type { Fix } from '@/src/data/use-kept-fix';
import { uuid } from '@/src/device/uuid';

export interface Words {
  assetId: string;
  description: string;
  cause: string;
  actionTaken: string;
  downtimeMinutes: string;
}

/** A direct history that has not been signed yet. What is typed in its fields is kept under `wordsKey`. */
export interface HistoryDraft {
  id: string;
  /** The link that prefilled it, so that following the same link again resumes it. */
  origin: string;
  prefill: Words;
  suggestedPartIds: string[];
  /** Its tasks, time, parts and files, as the changes that would have recorded them. */
  steps: Change[];
  linesEdited: boolean;
}

export const draftKey = 'directHistory';
export const wordsKey = (historyId: string): string => `work:${historyId}:words`;

export const stepOf = (intent: Intent): Change => ({ ...intent, id: uuid(), at: toInstant(Date.now()) });

/** An earlier fix lends its words, tasks and parts, and never its ticks, time or downtime. */
export function newDraft(origin: string, assetId = '', fix?: Fix): HistoryDraft {
  const id = uuid();
  return {
    id,
    origin,
    prefill: {
      assetId: assetId || (fix?.assetId ?? ''),
      description: fix?.description ?? '',
      cause: fix?.cause ?? '',
      actionTaken: fix?.actionTaken ?? '',
      downtimeMinutes: '',
    },
    suggestedPartIds: fix?.parts?.flatMap(({ partId }) => partId ?? []) ?? [],
    steps: (fix?.tasks ?? []).map(({ text }) =>
      stepOf({ entity: 'task', op: 'create', payload: { id: uuid(), parentId: id, text } }),
    ),
    linesEdited: false,
  };
}

export const holdsWork = ({ linesEdited, prefill }: HistoryDraft, typed: Words | undefined): boolean =>
  linesEdited ||
  (Object.keys(prefill) as (keyof Words)[]).some((field) => typed && typed[field] !== prefill[field]);
