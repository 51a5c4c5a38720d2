import { type Instant, type Intent, type Span, type Timer, toInstant } from '@millwright/domain';
import { uuid } from '@/src/device/uuid';

export const startTimer = (parentId: string, startAt: Instant): Intent => ({
  entity: 'timer',
  op: 'create',
  payload: { id: uuid(), parentId, startAt },
});

export const stopTimer = (
  { entryId, parentId, startAt }: Timer,
  endAt: Instant = toInstant(Date.now()),
): Intent => ({ entity: 'timer', op: 'delete', payload: { id: entryId, parentId, startAt, endAt } });

export const logTime = (id: string, parentId: string, { startAt, endAt }: Span): Intent => ({
  entity: 'timeEntry',
  op: 'create',
  payload: { id, parentId, startAt, endAt },
});

export const removeTime = (id: string): Intent => ({ entity: 'timeEntry', op: 'delete', payload: { id } });
