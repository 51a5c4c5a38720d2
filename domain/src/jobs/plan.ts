import { can } from '../access/abilities';
import { assetInService } from '../assets/status';
import type { Payload } from '../changes/change';
import { type Context, type Handler, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { untilInstant } from '../values/site-time';
import { newJobDefaults, tasksFromSop } from './new-job';
import type { WorkOrder } from './records';

export type Plan = Pick<Payload<'workOrder.update'>, 'assigneeIds' | 'priority' | 'dueAt'>;

export function withPlan(
  { records, site }: Context,
  job: WorkOrder,
  { assigneeIds, priority, dueAt }: Plan,
): WorkOrder {
  for (const id of assigneeIds ?? []) {
    if (job.assigneeIds.includes(id)) continue;
    const { name, role, active } = records.need('user', id);
    if (!active || !can(role, 'maintain')) refuse('not_assignable', { name });
  }
  return {
    ...job,
    assigneeIds: assigneeIds ? [...new Set(assigneeIds)] : job.assigneeIds,
    priority: priority ?? job.priority,
    dueAt: dueAt ? untilInstant(dueAt, site.timeZone) : job.dueAt,
  };
}

type JobSource = Pick<
  WorkOrder,
  'id' | 'assetId' | 'description' | 'origin' | 'sopId' | 'requestId' | 'meterId' | 'plannedBy'
>;

export function createJob(context: Context, source: JobSource, plan: Plan = {}): void {
  const { records, at } = context;
  assetInService(context, source.assetId);
  // Jobs and direct histories share one space of parent ids.
  if (records.get('workHistory', source.id)) refuse('already_exists', { entity: 'workHistory' });
  const job: WorkOrder = { ...source, ...newJobDefaults(at) };
  records.create('workOrder', withPlan(context, job, plan));
  if (job.sopId)
    for (const task of tasksFromSop(job.id, records.need('sop', job.sopId))) records.put('task', task);
}

export const planJob: Handler<'workOrder.create'> = (
  context,
  { id, assetId, sopId, description, signature, ...plan },
) =>
  createJob(
    context,
    { id, assetId, sopId, description, origin: 'planned', plannedBy: requireSignature(context, signature) },
    plan,
  );

export function closeJob({ records, now }: Context, job: WorkOrder, status: 'approved' | 'cancelled'): void {
  records.put('workOrder', { ...job, status, closedAt: now, override: undefined });
  if (!job.requestId) return;
  const request = records.need('workRequest', job.requestId);
  records.put('workRequest', {
    ...request,
    outcome: status === 'approved' ? 'done' : 'cancelled',
    closedAt: now,
  });
}
