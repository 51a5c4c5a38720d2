import { randomUUID } from 'node:crypto';

import { type Asset, timelineEntities } from '@millwright/domain';

import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import { always, code, list, oneOf, tags, text, whenNew } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind, Plan } from './kind';
import {
  eachRow,
  inCodeOrder,
  optional,
  refuseMove,
  remark,
  required,
  save,
  siteColumn,
  siteFor,
} from './rows';
import { markChecklists, sopCodeOf, sopCopies } from './sop-copies';
import { checkTags, newTag, taggedEntities } from './tags';

const columns = {
  code: always(code('The key')),
  name: whenNew(text('As people know it')),
  site: siteColumn,
  location: text('Where to find it'),
  parent: code('The code of the asset that it is part of, anywhere in the file'),
  tags: tags('Barcode or NFC values. An asset with none keeps its own, or is given one'),
  warnings: list(text('Shown to whoever works on it')),
  status: oneOf(['active', 'down', 'retired'], '. New assets are active'),
  inspectionSop: code('The code of the SOP that it is inspected with'),
};

const workEntities = ['workOrder', 'meter', ...timelineEntities] as const;

/** Checked once every row is in, since a parent may come after its child, or move with it. */
function checkHierarchy({ catalogue, problems }: Plan, rowOf: ReadonlyMap<string, number>): void {
  const assets = new Map(catalogue.all('asset').map((placed) => [placed.record.id, placed]));
  for (const { siteId, record } of assets.values()) {
    const parent = assets.get(record.parentId ?? '');
    const row = rowOf.get(record.id) ?? rowOf.get(record.parentId ?? '');
    if (!parent || !row || parent.siteId === siteId) continue;
    const [here, there] = [siteId, parent.siteId].map((id) => catalogue.site(id).code);
    const message = `${record.code} would be at ${here}, and its parent ${parent.record.code} at ${there}`;
    problems.add(row, rowOf.has(record.id) ? 'parent' : 'site', message);
  }

  const walkOf = new Map<string, number>();
  for (const [start, row] of rowOf) {
    let at = assets.get(start)?.record;
    for (; at && !walkOf.has(at.id); at = assets.get(at.parentId ?? '')?.record) walkOf.set(at.id, row);
    if (at && walkOf.get(at.id) === row)
      problems.add(
        rowOf.get(at.id) ?? row,
        'parent',
        `${at.code} would be its own ancestor: the parents form a cycle`,
      );
  }
}

export const assets: Kind<typeof columns> = {
  name: 'assets',
  about: 'The equipment',
  columns,
  rowLimit: importLimits.rows,
  reads: [...taggedEntities, 'sop'],

  async apply(rows, plan) {
    const { catalogue } = plan;
    const copies = sopCopies(catalogue);
    const rowOf = new Map<string, number>();
    const idsInFile = new Map(rows.map(({ values }) => [keyOf(values.code), randomUUID()]));
    const idOf = (assetCode: string): string =>
      catalogue.find('asset', assetCode)?.record.id ??
      idsInFile.get(keyOf(assetCode)) ??
      reject(`there is no asset ${quoted(assetCode)}, in this file or imported before`, 'parent');

    await eachRow(rows, plan, ['code'], async (given, row) => {
      const before = catalogue.find('asset', given.code);
      const stored = before?.record;
      const id = idOf(given.code);
      const siteId = siteFor(plan, given.site, before?.siteId);
      if (before && before.siteId !== siteId && (await plan.hasUnder(id, workEntities)))
        refuseMove(plan, before.siteId, 'work or meters');

      const status = given.status ?? stored?.status ?? 'active';
      const sopCode = optional(
        given.inspectionSop,
        before && sopCodeOf(catalogue, before.siteId, stored?.inspectionSopId),
      );
      const tagValues = given.tags?.length ? given.tags : (stored?.tagValues ?? []);
      const record: Asset = {
        id,
        code: stored?.code ?? given.code,
        name: required(given.name ?? stored?.name, 'name'),
        location: optional(given.location, stored?.location) ?? '',
        tagValues: tagValues.length > 0 ? tagValues : [newTag()],
        warnings: optional(given.warnings, stored?.warnings) ?? [],
        parentId: optional(given.parent && idOf(given.parent), stored?.parentId),
        status,
        downSince: status === stored?.status ? stored.downSince : status === 'down' ? plan.now : undefined,
        inspectionSopId: sopCode && copies.idAt(siteId, sopCode, 'inspectionSop'),
      };
      if (tagValues.length === 0) remark(plan, 'Assets given a tag, which `millwright labels FILE` prints');
      rowOf.set(id, row);
      return save(plan, 'asset', before, { siteId, record });
    });
    checkHierarchy(plan, rowOf);
    checkTags(plan, rowOf);
    markChecklists(catalogue);
  },

  exported: ({ catalogue }) =>
    inCodeOrder(catalogue, 'asset').map(({ siteId, record }) => ({
      siteId,
      values: {
        ...record,
        site: catalogue.site(siteId).code,
        parent: record.parentId && catalogue.get(siteId, 'asset', record.parentId)?.code,
        tags: record.tagValues,
        inspectionSop: sopCodeOf(catalogue, siteId, record.inspectionSopId),
      },
    })),
};
