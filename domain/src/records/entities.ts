import type { z } from 'zod';

import { site, user } from '../access/records';
import { asset, assetSummary } from '../assets/records';
import { attachment, upload } from '../attachments/records';
import { historyAlias, workHistory } from '../histories/records';
import { inspection } from '../inspections/records';
import { handoverNote, sop, task, workOrder } from '../jobs/records';
import { meter, meterReading } from '../meters/records';
import { part, partLine, stockLevel, store, transaction } from '../parts/records';
import { workRequest } from '../requests/records';
import { timeEntry, timer } from '../time/records';

export const recordSchemas = {
  site,
  user,
  asset,
  assetSummary,
  sop,
  workOrder,
  task,
  handoverNote,
  timeEntry,
  timer,
  store,
  part,
  stockLevel,
  partLine,
  transaction,
  meter,
  meterReading,
  workHistory,
  historyAlias,
  workRequest,
  inspection,
  attachment,
  upload,
};

export type Entity = keyof typeof recordSchemas;

type RecordTypes = { [E in Entity]: z.infer<(typeof recordSchemas)[E]> };
export type RecordOf<E extends Entity> = RecordTypes[E];
