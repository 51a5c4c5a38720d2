import {
  historyOfPerson,
  signatureStands,
  type Asset,
  type WorkHistory,
  type WorkOrder,
} from '@millwright/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useMe } from '@/src/data/use-me';
import { useReady, useRecord, useSelect } from '@/src/data/use-records';
import { AbsentJob } from '@/src/features/jobs/absent-job';

export interface StepProps {
  job: WorkOrder;
  asset: Asset;
  /** The history that holds this user's work on the job, once there is one. */
  history?: WorkHistory;
  /** This user's signature stands on it, so they have nothing left to complete. */
  signed: boolean;
}

/** Finds the route's job for a step of completing it. */
export function JobGate({ step: Step }: { step: ComponentType<StepProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useMe();
  const ready = useReady('workOrder', 'asset', 'task', 'timeEntry', 'timer', 'partLine', 'workHistory');
  const job = useRecord('workOrder', id);
  const asset = useRecord('asset', job?.assetId);
  const history = useSelect((records) => job && historyOfPerson(records, job, user.id), [job, user.id]);

  if (ready && job && asset)
    return <Step {...{ job, asset, history }} signed={history ? signatureStands(history, user.id) : false} />;
  return <AbsentJob ready={ready} />;
}
