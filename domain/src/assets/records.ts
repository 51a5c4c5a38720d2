import { z } from 'zod';

import { decimal, id, instant } from '../values/fields';

export const asset = z.object({
  id,
  code: z.string(),
  name: z.string(),
  location: z.string(),
  tagValues: z.array(z.string()),
  warnings: z.array(z.string()),
  parentId: id.optional(),
  status: z.enum(['active', 'down', 'retired']),
  downSince: instant.optional(),
  inspectionSopId: id.optional(),
});
export type Asset = z.infer<typeof asset>;

const wording = z.array(z.object({ text: z.string(), at: instant }));

/** Running totals over an asset's approved histories, which never change. Its id is the asset's. */
export const assetSummary = z.object({
  id,
  historyCount: z.int(),
  labourCost: decimal,
  partsCost: decimal,
  importedCost: decimal,
  downtimeMinutes: z.int(),
  downtimeByMonth: z.record(z.string(), z.int()),
  repairCount: z.int(),
  repairsByDay: z.record(z.string(), z.int()),
  firstRepairAt: instant.optional(),
  /** Repairs that recorded downtime or labour, and those minutes. */
  timedRepairCount: z.int(),
  repairMinutes: z.int(),
  lastFix: z
    .object({
      historyId: id,
      at: instant,
      description: z.string(),
      cause: z.string().optional(),
      actionTaken: z.string().optional(),
      by: id.optional(),
    })
    .optional(),
  /** Most often used first. */
  parts: z.array(z.object({ partId: id, name: z.string(), times: z.int(), qty: decimal })),
  /** Newest first. */
  causes: wording,
  actions: wording,
});
export type AssetSummary = z.infer<typeof assetSummary>;

export const assetFigures = assetSummary
  .pick({ labourCost: true, partsCost: true, importedCost: true, downtimeMinutes: true, repairCount: true })
  .extend({
    /** Approved labour, parts and imported totals. */
    cost: decimal,
    pendingCost: decimal,
    historyCount: z.int(),
    /** The last twelve months at the site, oldest first. */
    downtimeByMonth: z.array(z.object({ month: z.string(), minutes: z.int() })),
    recentRepairs: z.int(),
    /** The first site day that `recentRepairs` counts. */
    recentSince: z.string(),
    repeatFailure: z.boolean(),
    meanMinutesBetweenFailures: z.int().optional(),
    meanMinutesToRepair: z.int().optional(),
    ...assetSummary.pick({ lastFix: true, parts: true, causes: true, actions: true }).shape,
  });
export type AssetFigures = z.infer<typeof assetFigures>;
