import {
  type Entity,
  type PullResponse,
  seesEntity,
  seesEverything,
  type User,
  viewOf,
} from '@millwright/domain';

import type { RecordRow } from '../db/tables';
import { parseRecord } from '../records/rows';

export type PageRow = Pick<RecordRow, 'entity' | 'id' | 'version' | 'state' | 'data'>;

function append(lists: Map<Entity, string[]>, entity: Entity, json: string): void {
  const list = lists.get(entity);
  if (list) list.push(json);
  else lists.set(entity, [json]);
}

const listsJson = (lists: Map<Entity, string[]>): string =>
  `{${[...lists].map(([entity, items]) => `"${entity}":[${items.join(',')}]`).join(',')}}`;

/** A `pullResponse` as JSON. For a role that sees everything, stored records are joined without being parsed. */
export function pageJson(
  user: User,
  rows: readonly PageRow[],
  since: number,
  rest: Omit<PullResponse, 'records' | 'removed'>,
): string {
  const records = new Map<Entity, string[]>();
  const removed = new Map<Entity, string[]>();
  for (const { entity, id, version, state, data } of rows) {
    if (!seesEntity(user, entity)) continue;
    let json = data;
    if (data && !seesEverything(user)) {
      const record = parseRecord(data);
      const view = viewOf(user, entity, record);
      // Authorship never changes, so somebody else's record was never in view, and its id stays unknown.
      if (!view && 'createdBy' in record) continue;
      json = view ? JSON.stringify(view) : null;
    }
    if (json && state === 'live') append(records, entity, json);
    else if (version > since) append(removed, entity, JSON.stringify(id));
  }
  return `{"records":${listsJson(records)},"removed":${listsJson(removed)},${JSON.stringify(rest).slice(1)}`;
}
