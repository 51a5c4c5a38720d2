import type { Intent, Payload } from '@millwright/domain';
import { uuid } from '@/src/device/uuid';

type NewLine = Omit<Payload<'partLine.create'>, 'id' | 'parentId'>;

export const addPartLine = (parentId: string, line: NewLine, id: string = uuid()): Intent => ({
  entity: 'partLine',
  op: 'create',
  payload: { id, parentId, ...line },
});

export const removePartLine = (id: string): Intent => ({ entity: 'partLine', op: 'delete', payload: { id } });
