import {
  type Actor,
  applyChange,
  blankHistory,
  type Change,
  linesOf,
  type Payload,
  type RecordReader,
  type Refusal,
  StagedRecords,
} from '@millwright/domain';

type Direct = Extract<Payload<'workHistory.create'>, { type: 'direct' }>;
export type DirectLines = Pick<Direct, 'tasks' | 'timeEntries' | 'partLines' | 'attachments'>;

export interface Rehearsal {
  /** The device's records as they would be with the draft saved. */
  records: RecordReader;
  refused: { step: Change; refusal: Refusal }[];
}

export const subjectOf = ({ payload }: Change): string | undefined =>
  'id' in payload ? payload.id : undefined;

/** Runs a draft's steps through the real rules, on a stand-in history and without keeping anything. */
export function rehearse(below: RecordReader, actor: Actor, id: string, steps: readonly Change[]): Rehearsal {
  const records = new StagedRecords(below);
  const completedAt = actor.now;
  records.put('workHistory', blankHistory({ id, type: 'direct', assetId: '', description: '', completedAt }));
  const refused: Rehearsal['refused'] = [];
  for (const step of steps) {
    const outcome = applyChange(records, actor, step);
    if ('refusal' in outcome) refused.push({ step, refusal: outcome.refusal });
    else {
      for (const { entity, id: recordId, record } of outcome.writes) {
        if (record) records.put(entity, record);
        else records.remove(entity, recordId);
      }
    }
  }
  return { records, refused };
}

/** What the steps add up to, as the lines of one all-or-nothing change. */
export function directLines({ records }: Rehearsal, id: string, steps: readonly Change[]): DirectLines {
  const { tasks, timeEntries, attachments } = linesOf(records, id);
  return {
    tasks: tasks.map(({ id: taskId, text, done, note }) => ({ id: taskId, text, done, note })),
    timeEntries: timeEntries.map(({ id: entryId, startAt, endAt }) => ({ id: entryId, startAt, endAt })),
    // These go as they were entered, since the server works out their prices and what a return credits.
    partLines: steps.flatMap((step) =>
      step.entity === 'partLine' && step.op === 'create' ? step.payload : [],
    ),
    attachments: attachments.map(({ id: fileId, taskId, storageKey, name, mime, sizeBytes }) => ({
      id: fileId,
      taskId,
      storageKey,
      name,
      mime,
      sizeBytes,
    })),
  };
}
