import type { Entity, Instant, Site } from '@millwright/domain';

import type { Account } from '../../accounts/accounts';
import type { Columns, Values } from '../cells/columns';
import type { Catalogue } from '../import/catalogue';
import type { Problems } from '../import/problems';
import type { Row } from '../import/table';

export type Outcome = 'added' | 'updated' | 'unchanged';

export interface Tally {
  tally: Record<Outcome, number>;
  /** Counts of what was assumed or left alone, by their wording. */
  remarks: Map<string, number>;
}

export const newTally = (): Tally => ({ tally: { added: 0, updated: 0, unchanged: 0 }, remarks: new Map() });

/** What an import or export of a kind can read. */
export interface Holdings {
  catalogue: Catalogue;
  accounts: readonly Account[];
}

/** One attempt to apply a file's rows. It changes only the catalogue, so it can be made again. */
export interface Plan extends Holdings, Tally {
  now: Instant;
  /** From --site. */
  site?: Site;
  problems: Problems;
  changedAccounts: Account[];
  /** Whether records of these entities hang under this one. */
  hasUnder(parentId: string, entities: readonly Entity[]): Promise<boolean>;
  hasReadings(meterId: string): Promise<boolean>;
}

export interface KindDescription<C extends Columns = Columns> {
  name: string;
  about: string;
  columns: C;
  rowLimit: number;
}

/** Every kind but histories, which are too many to hold in memory. */
export interface Kind<C extends Columns = Columns> extends KindDescription<C> {
  /** Besides sites. */
  reads: readonly Entity[];
  /** The jobs that these rows name, since those long closed are not read with the rest. */
  jobNumbers?(rows: readonly Row<C>[]): string[];
  apply(rows: readonly Row<C>[], plan: Plan): Promise<void>;
  exported(holdings: Holdings): { siteId?: string; values: Values<C> }[];
}
