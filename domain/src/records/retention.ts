import { dayMs, type Instant, shift } from '../values/instant';
import type { Entity, RecordOf } from './entities';

const after = (days: number, from: Instant | undefined): Instant | undefined =>
  from && shift(from, days * dayMs);

const expiries: { [E in Entity]?: (record: RecordOf<E>) => Instant | undefined } = {
  workOrder: ({ closedAt }) => after(7, closedAt),
  workHistory: ({ imported, completedAt, approvedAt }) => (imported ? completedAt : after(7, approvedAt)),
  transaction: ({ at }) => after(7, at),
  meterReading: ({ readAt }) => after(30, readAt),
  inspection: ({ at }) => after(30, at),
  workRequest: ({ closedAt }) => after(90, closedAt),
};

/**
 * When a finished record stops being sent to devices, taking its lines with it. The server keeps it,
 * and pages it out on request. Records with no such time stay on devices.
 */
export const leavesDevicesAt = <E extends Entity>(entity: E, record: RecordOf<E>): Instant | undefined =>
  expiries[entity]?.(record);
