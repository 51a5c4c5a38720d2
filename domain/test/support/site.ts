import {
  applyChange,
  type ChangeEnvelope,
  type Entity,
  MemoryRecords,
  type RecordOf,
  type Write,
} from '../../src';
import { parseChange } from '../../src/schemas';
import { put, riverside, riversideRecords } from './plant';

/** The fixture site in memory, taking changes as the server does. */
export class TestSite {
  readonly records = new MemoryRecords(true);
  now = '2027-01-06T12:00:00.000Z';

  constructor(...more: Write[]) {
    this.records.write([...riversideRecords(), ...more]);
  }

  /** Applies a change, or returns why it was refused. */
  try(userId: string, envelope: ChangeEnvelope) {
    const parsed = parseChange(envelope);
    if ('refusal' in parsed) return parsed.refusal;
    const outcome = applyChange(
      this.records,
      { user: this.get('user', userId), site: riverside, now: this.now },
      parsed.change,
    );
    if ('refusal' in outcome) return outcome.refusal;
    this.records.write(outcome.writes);
    return undefined;
  }

  do(userId: string, ...envelopes: ChangeEnvelope[]) {
    for (const envelope of envelopes) {
      const refusal = this.try(userId, envelope);
      if (refusal) throw new Error(`${envelope.entity}.${envelope.op} was refused: ${refusal.message}`);
    }
    return this;
  }

  get<E extends Entity>(entity: E, id: string) {
    const record = this.records.get(entity, id);
    if (!record) throw new Error(`No ${entity} ${id}`);
    return record;
  }

  all<E extends Entity>(entity: E) {
    return this.records.all(entity);
  }

  /** An administrator's edit. */
  edit<E extends Entity>(entity: E, id: string, fields: Partial<RecordOf<E>>) {
    this.records.write([put(entity, { ...this.get(entity, id), ...fields })]);
    return this;
  }

  get job() {
    return this.get('workOrder', 'job1');
  }

  get history() {
    return this.get('workHistory', this.job.historyId ?? 'none');
  }

  get supplements() {
    return this.all('workHistory').filter(({ supplements }) => supplements);
  }

  get seals() {
    const { onHand, reserved } = this.get('stockLevel', 'seal~main');
    return { onHand, reserved };
  }
}

/** A time on the day of the tests. */
export const today = (time: string) => new Date(`2027-01-06T${time}Z`).toISOString();
