import { compareText, type Entity, type RecordOf } from '@millwright/domain';

import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import { code, type Columns, type Values, whenNew } from '../cells/columns';
import type { Catalogue, Placed } from '../import/catalogue';
import type { Row } from '../import/table';
import type { Outcome, Plan, Tally } from './kind';

export const siteColumn = whenNew(code("The site's code. --site stands in for it"));

/** Applies each row in turn, noting those that are rejected and those that repeat a key. */
export async function eachRow<C extends Columns>(
  rows: readonly Row<C>[],
  plan: Plan,
  keyColumns: readonly (keyof C & string)[],
  apply: (values: Values<C>, row: number) => Outcome | Promise<Outcome>,
): Promise<void> {
  const firstRows = new Map<string, number>();
  for (const { number, values, rejected } of rows) {
    try {
      const keys = keyColumns.map((column) => String(values[column]));
      const key = keys.map(keyOf).join('\n');
      const first = firstRows.get(key);
      if (first) reject(`${keys.map(quoted).join(' in ')} is also on row ${first}`, keyColumns[0]);
      firstRows.set(key, number);
      plan.tally[await apply(values, number)] += 1;
    } catch (thrown) {
      plan.problems.note(number, thrown, rejected);
    }
  }
}

const neededWhenNew = 'is needed, since the row matches nothing stored and would add a record';

export const required = <T>(value: T | null | undefined, column: string): T =>
  value ?? reject(neededWhenNew, column);

/** For a value that a record can do without: a missing column keeps it, and an empty cell clears it. */
export const optional = <T>(given: T | null | undefined, stored: T | undefined): T | undefined =>
  given === undefined ? stored : (given ?? undefined);

export function remark({ remarks }: Tally, wording: string): void {
  remarks.set(wording, (remarks.get(wording) ?? 0) + 1);
}

/** The site that a row names. Only a site column moves a record, since --site may be a slip. */
export function siteFor(
  { catalogue, site }: Plan,
  given: string | null | undefined,
  storedAt?: string,
): string {
  if (given) return catalogue.need('site', given, 'site').siteId;
  if (site && storedAt && site.id !== storedAt)
    reject(
      `it exists already at ${catalogue.site(storedAt).code}. To move it, give its new site in a site column`,
    );
  return storedAt ?? site?.id ?? reject(`${neededWhenNew}. Fill it in, or add --site CODE`, 'site');
}

/** A record that a cell refers to, which must be at the site that --site names. */
export function atChosenSite<E extends 'asset' | 'part'>(
  { catalogue, site }: Pick<Plan, 'catalogue' | 'site'>,
  entity: E,
  given: string,
): Placed<E> {
  const placed = catalogue.need(entity, given, entity);
  if (site && site.id !== placed.siteId)
    reject(`${quoted(given)} is at ${catalogue.site(placed.siteId).code}, not ${site.code}`, entity);
  return placed;
}

export function refuseMove({ catalogue }: Plan, from: string, reason: string, column = 'site'): never {
  return reject(`it cannot leave ${catalogue.site(from).code}, where it has ${reason}`, column);
}

/** Puts a record at its site, taking it from any other. */
export function save<E extends Entity>(
  { catalogue }: Plan,
  entity: E,
  before: Placed<E> | undefined,
  { siteId, record }: Placed<E>,
): Outcome {
  if (before && before.siteId !== siteId) catalogue.remove(before.siteId, entity, before.record.id);
  if (!catalogue.put(siteId, entity, record)) return 'unchanged';
  return before ? 'updated' : 'added';
}

export const inCodeOrder = <E extends 'site' | 'store' | 'asset' | 'part' | 'meter' | 'sop'>(
  catalogue: Catalogue,
  entity: E,
): { siteId: string; record: RecordOf<E> }[] =>
  catalogue.all(entity).sort((a, b) => compareText(a.record.code, b.record.code));
