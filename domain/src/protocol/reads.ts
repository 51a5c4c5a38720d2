import { z } from 'zod';

import { assetFigures } from '../assets/records';
import { attachment } from '../attachments/records';
import { historyStatus, historyType, workHistory } from '../histories/records';
import { inspection } from '../inspections/records';
import { handoverNote, task, workOrder } from '../jobs/records';
import { meterReading } from '../meters/records';
import { partLine } from '../parts/records';
import { workRequest } from '../requests/records';
import { timeEntry } from '../time/records';
import { dayOrInstant, id, instant, shortText } from '../values/fields';

const row = { at: instant, description: z.string() };

const timelineEntry = z.discriminatedUnion('kind', [
  workHistory.extend({ kind: z.literal('job'), ...row }),
  workHistory.extend({ kind: z.literal('direct'), ...row }),
  inspection.extend({ kind: z.literal('inspection'), ...row }),
  workRequest.extend({ kind: z.literal('request'), ...row }),
  meterReading.extend({ kind: z.literal('reading'), ...row }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;

const sharedFilter = {
  engineerId: id.optional(),
  /** A date alone is a whole day at the site. */
  from: dayOrInstant.optional(),
  to: dayOrInstant.optional(),
  status: historyStatus.optional(),
};

const paging = {
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(500).optional(),
};

const timelineFilter = z.object({
  q: shortText.optional(),
  kind: z.enum(['job', 'direct', 'inspection', 'request', 'reading']).optional(),
  only: z.enum(['repairs', 'downtime']).optional(),
  partId: id.optional(),
  ...sharedFilter,
});
export type TimelineFilter = z.infer<typeof timelineFilter>;

export const assetWorkQuery = timelineFilter.extend({
  scope: z.enum(['asset', 'components', 'parent']).optional(),
  ...paging,
});
export type AssetWorkQuery = z.infer<typeof assetWorkQuery>;

export const assetWorkResponse = z.object({
  /** Of the whole scope, whatever the filter. Requesters get none. */
  summary: assetFigures.optional(),
  open: z.array(workOrder),
  timeline: z.array(timelineEntry),
  cursor: z.string().nullable(),
});
export type AssetWorkResponse = z.infer<typeof assetWorkResponse>;

export const historiesQuery = z.object({
  assetId: id.optional(),
  type: historyType.optional(),
  ...sharedFilter,
  ...paging,
});
export type HistoriesQuery = z.infer<typeof historiesQuery>;

export const historiesResponse = z.object({ items: z.array(workHistory), cursor: z.string().nullable() });
export type HistoriesResponse = z.infer<typeof historiesResponse>;

export const historyDetail = workHistory.extend({
  tasks: z.array(task),
  timeEntries: z.array(timeEntry),
  partLines: z.array(partLine),
  attachments: z.array(attachment),
  handoverNotes: z.array(handoverNote),
  request: workRequest.optional(),
});
export type HistoryDetail = z.infer<typeof historyDetail>;
