import { type Instant, type Intent, type Timer, toInstant } from '@millwright/domain';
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
