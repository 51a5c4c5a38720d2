import type { Ability } from '../access/abilities';
import { recordEnrolment } from '../access/enrolment';
import { setAssetStatus } from '../assets/status';
import { addAttachment, removeAttachment } from '../attachments/attach';
import { completeJob } from '../histories/complete-job';
import { decideHistory } from '../histories/decide';
import { saveDirectHistory } from '../histories/direct';
import { recordInspection } from '../inspections/inspect';
import { addHandoverNote } from '../jobs/handover';
import { decideOverride, requestOverride } from '../jobs/override';
import { planJob } from '../jobs/plan';
import { addTask, updateTask } from '../jobs/tasks';
import { updateJob } from '../jobs/update';
import { recordReading } from '../meters/read';
import { addPartLine, removePartLine } from '../parts/part-lines';
import { recordTransaction } from '../parts/transactions';
import type { RecordReader, Write } from '../records/reader';
import { NotOnDevice, StagedRecords } from '../records/staged-records';
import { decideRequest, logRequest } from '../requests/request';
import { addTimeEntry, correctTimeEntry, removeTimeEntry } from '../time/entries';
import { startTimer, stopTimer } from '../time/timers';
import { earlier } from '../values/instant';
import type { Change, ChangeName, Intent } from './change';
import { type Actor, type Context, type Handler, requireAbility } from './context';
import { type Refusal, Refused } from './refusal';

const handlers: { [Name in ChangeName]: [Ability, Handler<Name>] } = {
  'user.update': ['signIn', recordEnrolment],
  'asset.update': ['maintain', setAssetStatus],
  'attachment.create': ['maintain', addAttachment],
  'attachment.delete': ['maintain', removeAttachment],
  'workHistory.create': [
    'maintain',
    (context, payload) =>
      payload.type === 'direct' ? saveDirectHistory(context, payload) : completeJob(context, payload),
  ],
  'workHistory.update': ['supervise', decideHistory],
  'inspection.create': ['report', recordInspection],
  'workOrder.create': ['supervise', planJob],
  'workOrder.update': ['maintain', updateJob],
  'task.create': ['maintain', addTask],
  'task.update': ['maintain', updateTask],
  'handoverNote.create': ['maintain', addHandoverNote],
  'override.create': ['maintain', requestOverride],
  'override.update': ['supervise', decideOverride],
  'meterReading.create': ['maintain', recordReading],
  'partLine.create': ['maintain', addPartLine],
  'partLine.delete': ['maintain', removePartLine],
  'transaction.create': ['moveStock', recordTransaction],
  'workRequest.create': ['report', logRequest],
  'workRequest.update': ['supervise', decideRequest],
  'timeEntry.create': ['maintain', addTimeEntry],
  'timeEntry.update': ['maintain', correctTimeEntry],
  'timeEntry.delete': ['maintain', removeTimeEntry],
  'timer.create': ['maintain', startTimer],
  'timer.delete': ['maintain', stopTimer],
};

export const changeName = ({ entity, op }: Intent): ChangeName => `${entity}.${op}` as ChangeName;

export type Outcome = { writes: Write[] } | { refusal: Refusal };

/**
 * Runs a parsed change and returns what it would write, leaving `records` as they were. A device
 * that lacks the records to judge it gets no writes and no refusal. Whatever `records` throws passes
 * through, so a reader may stop the run to fetch what it lacks.
 */
export function applyChange(records: RecordReader, actor: Actor, change: Change): Outcome {
  const [ability, handler] = handlers[changeName(change)] as [Ability, Handler<ChangeName>];
  const context: Context = {
    user: actor.user,
    site: actor.site,
    now: actor.now,
    records: new StagedRecords(records),
    changeId: change.id,
    at: earlier(change.at ?? actor.now, actor.now),
  };
  try {
    requireAbility(context, ability);
    handler(context, change.payload);
    return { writes: context.records.writes() };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    if (error instanceof NotOnDevice) return { writes: [] };
    throw error;
  }
}
