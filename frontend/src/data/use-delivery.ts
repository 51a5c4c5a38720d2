import type { Delivery } from '../sync/pending-change';
import { useEngineState } from './use-engine-state';

/** The worst state among the queued changes to a record or, for a job or history, to its lines. */
export const useDelivery = (recordId: string | undefined): Delivery | undefined =>
  useEngineState((engine) => (recordId === undefined ? undefined : engine.deliveryOf(recordId)));
