import { assetLabel, setAssetStatus } from '../assets/status';
import type { Payload } from '../changes/change';
import { type Context, requireAbility, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { enterDowntime } from '../jobs/downtime';
import type { WorkOrder } from '../jobs/records';
import { requireMandatoryTasks } from '../jobs/tasks';
import { hasTag } from '../tags/tags';
import { stopTimersOn } from '../time/timers';
import { blankHistory } from './blank';
import { findHistory } from './detail';
import type { Confirmation, WorkHistory } from './records';
import { signHistory } from './sign';
import { findWork, fromJob, isClosed, supplementTo } from './work';

type Completion = Extract<Payload<'workHistory.create'>, { type: 'workOrder' }>;

function confirmAsset(context: Context, job: WorkOrder, { scan, overrideReason }: Completion): Confirmation {
  const { records, at } = context;
  const asset = records.need('asset', job.assetId);
  if (scan) {
    if (!hasTag(asset, scan.value)) refuse('wrong_asset', { asset: assetLabel(asset) });
    return { method: scan.method, at: scan.at ?? at };
  }
  if (overrideReason) {
    requireAbility(context, 'supervise');
    return { method: 'override', at, by: context.user.id, reason: overrideReason };
  }
  const { status, decidedBy, reason } = job.override ?? {};
  if (status !== 'granted' || !decidedBy || !reason) refuse('scan_required', { asset: assetLabel(asset) });
  return { method: 'override', at: decidedBy.at, by: decidedBy.userId, reason };
}

/** An override serves one completion. A colleague who did without it leaves it to the one who asked. */
function overrideLeft(
  { override }: WorkOrder,
  completion: Completion,
  userId: string,
): WorkOrder['override'] {
  const didWithout = completion.scan ?? completion.overrideReason;
  return didWithout && override?.requestedBy && override.requestedBy !== userId ? override : undefined;
}

const takenAtEachSigning = (
  job: WorkOrder,
): Pick<WorkHistory, 'planned' | 'downtimeMinutes' | 'downtimeEntries'> => ({
  planned: job.origin !== 'request',
  downtimeMinutes: job.downtimeMinutes ?? 0,
  downtimeEntries: job.downtimeEntries,
});

export function completeJob(context: Context, completion: Completion): void {
  const { records, user, at } = context;
  const { id, workOrderId, cause, actionTaken } = completion;
  const signedBy = requireSignature(context, completion.signature);
  const job = records.need('workOrder', workOrderId);

  const known = findHistory(records, id);
  if (known && known.workOrderId !== job.id) refuse('already_exists', { entity: 'workHistory' });
  if (known && known.status !== 'rejected' && known.signatures.some(({ userId }) => userId === user.id))
    return;
  if (!known && records.get('workOrder', id)) refuse('already_exists', { entity: 'workOrder' });

  requireMandatoryTasks(context, job.id);
  const signature = { ...signedBy, confirmation: confirmAsset(context, job, completion), cause, actionTaken };
  stopTimersOn(context, job.id);

  const found = findWork(context, job.id);
  const late = isClosed(found);
  const workId = late ? supplementTo(context, found, user.id).id : job.id;
  enterDowntime(context, findWork(context, workId), completion.downtimeMinutes);

  const work = findWork(context, workId);
  const history =
    work.history ?? blankHistory({ id, ...fromJob(job), completedBy: user.id, completedAt: at });
  const sawRejection = late || (completion.rejectionsSeen ?? Infinity) >= (job.rejections ?? 0);
  signHistory(
    context,
    { ...history, ...(work.job && takenAtEachSigning(work.job)) },
    signature,
    sawRejection,
  );
  if (!known && history.id !== id)
    records.put('historyAlias', { id, historyId: history.id, parentId: work.id });

  const submitted =
    !late &&
    sawRejection &&
    ({ status: 'completed', historyId: history.id, rejectReason: undefined } as const);
  const override = overrideLeft(job, completion, user.id);
  records.put('workOrder', { ...records.need('workOrder', job.id), ...submitted, override });

  if (completion.markRunning && records.need('asset', job.assetId).status === 'down') {
    setAssetStatus(context, { id: job.assetId, status: 'active' });
  }
}
