import type { ChangeName, Payload } from '../../src';

/** Changes as tests spell them, each with an id of its own. */
export const newId = () => globalThis.crypto.randomUUID();

export const signature = () => ({ method: 'device' as const, at: new Date().toISOString() });

export function change<Name extends ChangeName>(
  name: Name,
  payload: Payload<Name>,
  rest: { id?: string; at?: string; dependsOn?: string[] } = {},
) {
  const [entity, op] = name.split('.') as [string, string];
  return { id: newId(), entity, op, payload, ...rest };
}

export const tick = (taskId: string, done = true) => change('task.update', { id: taskId, done });

export const tickMandatory = (jobId = 'job1') => [tick(`${jobId}~0`), tick(`${jobId}~1`)];

export function logTime(minutes: number, parentId = 'job1', startAt = '2027-01-04T09:00:00.000Z') {
  const endAt = new Date(Date.parse(startAt) + minutes * 60_000).toISOString();
  return change('timeEntry.create', { id: newId(), parentId, startAt, endAt });
}

export const usePart = (
  action: 'issue' | 'return' | 'reserve',
  qty: string,
  partId = 'seal',
  parentId = 'job1',
) => change('partLine.create', { id: newId(), parentId, action, qty, partId, storeId: 'main' });

export const complete = (rest = {}) =>
  change('workHistory.create', {
    id: newId(),
    type: 'workOrder',
    workOrderId: 'job1',
    downtimeMinutes: 0,
    scan: { value: 'TAG-PUMP', method: 'camera' },
    signature: signature(),
    ...rest,
  });

export const directHistory = (rest = {}) =>
  change('workHistory.create', {
    id: newId(),
    type: 'direct',
    assetId: 'pump',
    description: 'Leak at drive end',
    downtimeMinutes: 0,
    signature: signature(),
    ...rest,
  });

export const approve = ({ id, revision }: { id: string; revision: number }) =>
  change('workHistory.update', { id, revision, status: 'approved', signature: signature() });

export const reject = ({ id, revision }: { id: string; revision: number }, rejectReason = 'Photo missing') =>
  change('workHistory.update', { id, revision, status: 'rejected', rejectReason, signature: signature() });

export const readMeter = (value: string, rest = {}) =>
  change('meterReading.create', {
    id: newId(),
    meterId: 'hours',
    value,
    readAt: new Date().toISOString(),
    signature: signature(),
    ...rest,
  });

export const logRequest = (rest = {}) =>
  change('workRequest.create', {
    id: newId(),
    assetId: 'pump',
    description: 'Water on the floor',
    priority: 2,
    photoKeys: [],
    signature: signature(),
    ...rest,
  });
