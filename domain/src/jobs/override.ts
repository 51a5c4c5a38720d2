import { type Handler, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { takesSignatures } from './state';

export const requestOverride: Handler<'override.create'> = (
  { records, user, at },
  { workOrderId, reason },
) => {
  const job = records.need('workOrder', workOrderId);
  if (!takesSignatures(job) || job.override?.status === 'granted') return;
  records.put('workOrder', {
    ...job,
    override: { status: 'requested', requestedBy: user.id, requestedAt: at, requestReason: reason },
  });
};

export const decideOverride: Handler<'override.update'> = (
  context,
  { workOrderId, status, reason, signature },
) => {
  const decidedBy = requireSignature(context, signature);
  const job = context.records.need('workOrder', workOrderId);
  if (!takesSignatures(job)) refuse('job_closed', { status: job.status });
  // The engineer may be completing on the strength of the grant already, with no signal.
  if (job.override?.status === 'granted') refuse('already_decided', { status: 'granted' });
  context.records.put('workOrder', { ...job, override: { ...job.override, status, decidedBy, reason } });
};
