import type { Upload } from '../attachments/records';
import type { Entity, RecordOf } from '../records/entities';
import { can } from './abilities';
import type { User } from './records';

type Viewer = Pick<User, 'id' | 'role'>;
type Views = { [E in Entity]?: (record: RecordOf<E>, viewer: Viewer) => RecordOf<E> | undefined };

const whole = <T>(record: T): T => record;
const ownOnly = <T extends { createdBy: string }>(record: T, viewer: Viewer): T | undefined =>
  record.createdBy === viewer.id ? record : undefined;

const everyone: Views = { site: whole, asset: whole, user: ({ labourRate: _rate, ...user }) => user };

const requester: Views = {
  ...everyone,
  sop: (sop) => (sop.checklist ? sop : undefined),
  workRequest: ownOnly,
  inspection: ownOnly,
};

const storeperson: Views = {
  ...everyone,
  store: whole,
  part: whole,
  stockLevel: whole,
  transaction: whole,
  partLine: whole,
  workOrder: ({ id, number, assetId, description, priority, dueAt, status, origin, createdAt, closedAt }) =>
    closedAt
      ? undefined
      : { id, number, assetId, description, priority, dueAt, status, origin, createdAt, assigneeIds: [] },
};

/** Whether every synced record of the site reaches this role unchanged. */
export const seesEverything = (viewer: Pick<User, 'role'>): boolean => can(viewer.role, 'maintain');

const viewsOf = (viewer: Pick<User, 'role'>): Views =>
  viewer.role === 'requester' ? requester : storeperson;

/** Whether any record of this kind can reach the viewer. */
export const seesEntity = (viewer: Pick<User, 'role'>, entity: Entity): boolean =>
  entity !== 'upload' && (seesEverything(viewer) || entity in viewsOf(viewer));

/** A record of the viewer's own site as they may receive it, or nothing. */
export function viewOf<E extends Entity>(
  viewer: Viewer,
  entity: E,
  record: RecordOf<E>,
): RecordOf<E> | undefined {
  if (!seesEntity(viewer, entity)) return undefined;
  return seesEverything(viewer) ? record : viewsOf(viewer)[entity]?.(record, viewer);
}

export const mayOpenUpload = (viewer: Viewer, upload: Upload): boolean =>
  seesEverything(viewer) || upload.userId === viewer.id;
