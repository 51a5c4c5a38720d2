import type { Intent, RecordReader, Write } from '@millwright/domain';
import type { PendingChange } from './pending-change';

/**
 * A queued change carries marks that say what it does, and a new change depends on those whose marks
 * it needs. It depends on nothing else, so that a refusal holds no more than it must.
 */
export interface Relations {
  workId?: string;
  marks: string[];
  /** It follows the latest change with each of these marks. */
  followsLast: string[];
  /** It follows every change with one of these. */
  followsAll: string[];
}

type Fields = Partial<Record<'id' | 'parentId' | 'workOrderId' | 'jobId' | 'taskId' | 'meterId', string>>;

export const about = (recordId: string): string => `about ${recordId}`;
const made = (recordId: string): string => `made ${recordId}`;
const present = (ids: (string | undefined)[]): string[] => [...new Set(ids.flatMap((id) => id ?? []))];

/** A signature on a history, or a decision on it, stands for all that is recorded under it. */
export const coversWork = ({ entity }: Intent): boolean => entity === 'workHistory';

function workIdOf(intent: Intent, records: RecordReader): string | undefined {
  const { id = '', parentId, workOrderId, jobId } = intent.payload as Fields;
  const named = parentId ?? workOrderId ?? jobId;
  if (named) return named;
  switch (intent.entity) {
    case 'workOrder':
      return id;
    case 'workHistory': {
      const history = records.get('workHistory', id);
      return (!history?.supplements && history?.workOrderId) || id;
    }
    case 'task':
    case 'timeEntry':
    case 'partLine':
    case 'attachment':
      return records.get(intent.entity, id)?.parentId;
    default:
      return undefined;
  }
}

/** A later edit of a field follows the earlier one, so that a retry cannot put the old value back. */
function editedFields({ entity, op, payload }: Intent): string[] {
  if (op !== 'update') return [];
  const { id, workOrderId } = payload as Fields;
  return Object.entries(payload)
    .filter(([field, value]) => value !== undefined && !['id', 'workOrderId', 'signature'].includes(field))
    .map(([field]) => `set ${entity} ${id ?? workOrderId ?? ''} ${field}`);
}

function stockMove(intent: Intent): { partId?: string; returns: boolean } | undefined {
  if (intent.op !== 'create') return undefined;
  if (intent.entity === 'partLine')
    return { partId: intent.payload.partId, returns: intent.payload.action === 'return' };
  if (intent.entity === 'transaction')
    return { partId: intent.payload.partId, returns: intent.payload.type === 'return' };
  return undefined;
}

/** These share their ids with a user, an asset or a bin, which no change makes. */
const sideEffects = new Set<string>(['timer', 'assetSummary', 'stockLevel']);

/** `records` are as they stood before the change, and `writes` are what it does to them. */
export function relationsOf(intent: Intent, records: RecordReader, writes: readonly Write[]): Relations {
  const { id, parentId, workOrderId, jobId, taskId, meterId } = intent.payload as Fields;
  const workId = workIdOf(intent, records);
  const created = present([
    intent.op === 'create' ? id : undefined,
    ...writes.map((write) =>
      sideEffects.has(write.entity) || records.get(write.entity, write.id) ? undefined : write.id,
    ),
  ]);
  const edited = editedFields(intent);

  const marks = [...present([id, workId, meterId, ...created]).map(about), ...created.map(made), ...edited];
  const followsLast = [...present([id, parentId, workOrderId, jobId, taskId]).map(made), ...edited];
  const followsAll: string[] = [];

  if (workId) {
    marks.push(`on ${workId}`);
    if (coversWork(intent)) followsAll.push(`on ${workId}`);
    const move = stockMove(intent);
    if (move?.partId) (move.returns ? followsAll : marks).push(`issued ${workId} ${move.partId}`);
  }
  if (intent.entity === 'meterReading') {
    followsLast.push(`reset ${meterId}`);
    if (intent.payload.reset) marks.push(`reset ${meterId}`);
  }
  return { workId, marks, followsLast, followsAll };
}

export function dependenciesOf(
  { followsLast, followsAll }: Relations,
  marked: (mark: string) => readonly string[],
): string[] {
  return present([...followsLast.map((mark) => marked(mark).at(-1)), ...followsAll.flatMap(marked)]);
}

/** The changes, of those given in order, that depend on this one directly or through others. */
export function dependentsOf(id: string, changes: Iterable<PendingChange>): PendingChange[] {
  const reached = new Set([id]);
  const dependents: PendingChange[] = [];
  for (const change of changes) {
    if (!change.dependsOn.some((other) => reached.has(other))) continue;
    reached.add(change.id);
    dependents.push(change);
  }
  return dependents;
}
