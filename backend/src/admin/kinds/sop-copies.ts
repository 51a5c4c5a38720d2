// An SOP belongs to the whole organisation, but devices sync by site, so every site holds a copy.
import { createHash } from 'node:crypto';

import { derivedId, type Sop } from '@millwright/domain';

import { keyOf } from '../../key-of';
import type { Catalogue } from '../import/catalogue';

export type SopText = Pick<Sop, 'code' | 'title' | 'steps'>;

/** Gives one catalogue's copies by site and code. */
export function sopCopies(catalogue: Catalogue): {
  /** The id of the site's copy of the SOP that a cell names, made if the site has none. */
  idAt(siteId: string, code: string, column: string): string;
  /** Whether this changed the site's copy. */
  put(siteId: string, sop: SopText): boolean;
} {
  const slotOf = (siteId: string, code: string): string => `${siteId} ${keyOf(code)}`;
  const copies = new Map(
    catalogue.all('sop').map(({ siteId, record }) => [slotOf(siteId, record.code), record]),
  );

  function put(siteId: string, { code, title, steps }: SopText): boolean {
    const { id, checklist } = copies.get(slotOf(siteId, code)) ?? {
      id: derivedId(siteId, createHash('sha256').update(keyOf(code)).digest('hex').slice(0, 16)),
      checklist: false,
    };
    const copy = { id, code, title, steps, checklist };
    copies.set(slotOf(siteId, code), copy);
    return catalogue.put(siteId, 'sop', copy);
  }

  function idAt(siteId: string, code: string, column: string): string {
    if (!copies.has(slotOf(siteId, code))) put(siteId, catalogue.need('sop', code, column).record);
    return (copies.get(slotOf(siteId, code)) as Sop).id;
  }
  return { idAt, put };
}

export const sopCodeOf = (catalogue: Catalogue, siteId: string, id: string | undefined): string | undefined =>
  id && catalogue.get(siteId, 'sop', id)?.code;

/** Requesters may read just the SOPs that their site's assets are inspected with. */
export function markChecklists(catalogue: Catalogue): void {
  const used = new Set(catalogue.all('asset').map(({ record }) => record.inspectionSopId));
  for (const { siteId, record } of catalogue.all('sop'))
    catalogue.put(siteId, 'sop', { ...record, checklist: used.has(record.id) });
}
