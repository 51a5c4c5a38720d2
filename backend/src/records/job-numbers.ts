import type { Write } from '@millwright/domain';

import type { Db } from '../db/tables';

export const jobNumber = (serial: number): string => `WO-${serial}`;

function serialOf(write: Write): number {
  const number = write.entity === 'workOrder' ? write.record?.number : undefined;
  return Number(number?.match(/^WO-(\d{1,15})$/i)?.[1] ?? 0);
}

/** The last number given, locked until the transaction ends, since every site draws on it. */
export async function lockJobSerial(db: Db): Promise<number> {
  const { last_job_number } = await db
    .updateTable('organisation')
    .set(({ ref }) => ({ last_job_number: ref('last_job_number') }))
    .returning('last_job_number')
    .executeTakeFirstOrThrow();
  return last_job_number;
}

/** Moves the counter past every number in these writes, imported ones included, so that none is given twice. */
export async function passJobNumbers(db: Db, writes: readonly Write[]): Promise<void> {
  const highest = writes.reduce((most, write) => Math.max(most, serialOf(write)), 0);
  if (highest === 0) return;
  await db
    .updateTable('organisation')
    .set({ last_job_number: highest })
    .where('last_job_number', '<', highest)
    .execute();
}
