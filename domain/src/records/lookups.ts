import { timeGroup } from '../time/duration';
import type { Entity, RecordOf } from './entities';

/** Besides its id, a record can be found by its parent and by one group. Both stores index the two. */
export type Lookup = 'parent' | 'group';

type Keys = { [E in Entity]?: (record: RecordOf<E>) => string | undefined };

const byParent = (record: { parentId?: string }): string | undefined => record.parentId;
const byAsset = (record: { assetId: string }): string => record.assetId;
const byPart = (record: { partId: string }): string => record.partId;
const bySupplemented = (record: { supplements?: string }): string | undefined => record.supplements;

const keys: Record<Lookup, Keys> = {
  parent: {
    asset: byParent,
    task: byParent,
    handoverNote: byParent,
    timeEntry: byParent,
    timer: byParent,
    partLine: byParent,
    attachment: byParent,
    historyAlias: byParent,
    workOrder: byAsset,
    workHistory: byAsset,
    workRequest: byAsset,
    inspection: byAsset,
    meter: byAsset,
    meterReading: byAsset,
    stockLevel: byPart,
    transaction: byPart,
  },
  group: {
    timeEntry: ({ userId, startAt }) => timeGroup(userId, startAt),
    workHistory: bySupplemented,
    partLine: bySupplemented,
    meterReading: ({ meterId }) => meterId,
  },
};

export const lookupKey = <E extends Entity>(
  lookup: Lookup,
  entity: E,
  record: RecordOf<E>,
): string | undefined => keys[lookup][entity]?.(record);

/** The records that hang under a job or history, and come and go with it. */
export const lineEntities = [
  'task',
  'handoverNote',
  'timeEntry',
  'partLine',
  'attachment',
  'historyAlias',
] as const;

/** An id that the app and the server both arrive at without talking. */
export const derivedId = (from: string, label: string | number): string => `${from}~${label}`;

export const stockLevelId = (partId: string, storeId: string): string => derivedId(partId, storeId);
