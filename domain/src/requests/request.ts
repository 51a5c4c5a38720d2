import { assetInService } from '../assets/status';
import { requireUpload } from '../attachments/attach';
import { type Handler, requireReason, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { createJob } from '../jobs/plan';
import { derivedId } from '../records/lookups';

export const logRequest: Handler<'workRequest.create'> = (context, request) => {
  const signature = requireSignature(context, request.signature);
  assetInService(context, request.assetId);
  for (const key of request.photoKeys) requireUpload(context, key);
  context.records.create('workRequest', {
    ...request,
    status: 'submitted',
    createdBy: context.user.id,
    createdAt: context.at,
    signature,
  });
};

export const decideRequest: Handler<'workRequest.update'> = (
  context,
  { id, status, declineReason, sopId, signature, ...plan },
) => {
  const { records, now } = context;
  const decidedBy = requireSignature(context, signature);
  const request = records.need('workRequest', id);
  if (request.status === status) return;
  if (request.status !== 'submitted') refuse('already_decided', { status: request.status });

  if (status === 'declined') {
    return records.put('workRequest', {
      ...request,
      status,
      decidedBy,
      declineReason: requireReason(declineReason),
      closedAt: now,
    });
  }
  const { assetId, description } = request;
  const workOrderId = derivedId(id, 'job');
  createJob(
    context,
    { id: workOrderId, assetId, description, sopId, origin: 'request', requestId: id, plannedBy: decidedBy },
    { ...plan, priority: plan.priority ?? request.priority },
  );
  records.put('workRequest', { ...request, status, decidedBy, workOrderId });
};
