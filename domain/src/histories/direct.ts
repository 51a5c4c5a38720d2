import { assetInService } from '../assets/status';
import { writeAttachment } from '../attachments/attach';
import type { Payload } from '../changes/change';
import { type Context, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { enterDowntime } from '../jobs/downtime';
import { editTask, requireMandatoryTasks, writeTask } from '../jobs/tasks';
import { writePartLine } from '../parts/part-lines';
import { writeTypedTime } from '../time/entries';
import { stopTimersOn } from '../time/timers';
import { blankHistory } from './blank';
import { awaitsSigning } from './kinds';
import { signHistory } from './sign';
import { findWork, type Work } from './work';

type Direct = Extract<Payload<'workHistory.create'>, { type: 'direct' }>;

function openHistory(context: Context, { id, assetId, description }: Direct): Work {
  const { records, user, at } = context;
  const existing = records.get('workHistory', id);
  if (!existing) {
    if (records.get('workOrder', id) || records.get('historyAlias', id))
      refuse('already_exists', { entity: 'workHistory' });
    assetInService(context, assetId);
    records.put(
      'workHistory',
      blankHistory({ id, type: 'direct', assetId, description, completedBy: user.id, completedAt: at }),
    );
  } else {
    if (!awaitsSigning(existing)) refuse('already_exists', { entity: 'workHistory' });
    if (existing.completedBy !== user.id) refuse('not_yours');
    const asset =
      assetId === existing.assetId || existing.supplements
        ? existing.assetId
        : assetInService(context, assetId).id;
    records.put('workHistory', { ...existing, assetId: asset, description });
  }
  return findWork(context, id);
}

export function saveDirectHistory(context: Context, direct: Direct): void {
  const { records } = context;
  const { id, cause, actionTaken, tasks = [], timeEntries = [], partLines = [], attachments = [] } = direct;
  const signedBy = requireSignature(context, direct.signature);
  const work = openHistory(context, direct);

  // A re-submission may repeat its lines, and they must not count or move stock again.
  const unrecorded = <Line extends { id: string }>(
    entity: 'timeEntry' | 'partLine' | 'attachment',
    lines: Line[],
  ): Line[] => {
    const recorded = new Set(records.list(entity, 'parent', id).map((line) => line.id));
    return lines.filter((line) => !recorded.has(line.id));
  };
  for (const task of tasks) {
    const recorded = records.get('task', task.id);
    if (recorded?.parentId === id) editTask(context, recorded, task);
    else writeTask(context, work, task);
  }
  for (const entry of unrecorded('timeEntry', timeEntries)) writeTypedTime(context, work, entry);
  for (const line of unrecorded('partLine', partLines)) writePartLine(context, work, line);
  for (const attachment of unrecorded('attachment', attachments)) writeAttachment(context, work, attachment);

  requireMandatoryTasks(context, id);
  stopTimersOn(context, id);
  enterDowntime(context, findWork(context, id), direct.downtimeMinutes);
  signHistory(context, records.need('workHistory', id), { ...signedBy, cause, actionTaken });
}
