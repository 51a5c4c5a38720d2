import type { Entity, TimelineEntity, TimelineEntry } from '@millwright/domain';
import type { Kysely } from 'kysely';

/** One row, for what spans the sites. */
interface OrganisationRow {
  id: 1;
  /** Changes when the database is restored, which makes every device fetch afresh. */
  epoch: string;
  last_job_number: number;
  /** The latest history import that shows. */
  published_batch: number;
  /** Set while a history import has rows staged, so that the next one knows to clear them if it died. */
  staging_by: string | null;
}

/** Locking this row orders a site's writes. */
export interface SiteRow {
  id: string;
  /** Rises with every record written and every change applied. */
  version: number;
  /** Rises whenever somebody's right to an open event stream may have ended. */
  access_version: number;
}

/** `live` records are on devices, `gone` ones were removed or retired, and `private` ones are never sent. */
export type RecordState = 'live' | 'gone' | 'private';

export interface RecordRow {
  site_id: string;
  entity: Entity;
  id: string;
  /** Unique within the site. */
  version: number;
  state: RecordState;
  parent_key: string | null;
  group_key: string | null;
  natural_key: string | null;
  leaves_at: string | null;
  /** JSON. A removed record has none; a retired one keeps it. */
  data: string | null;
}

/** Histories, inspections, requests and readings, for paging. Imported histories are kept here alone. */
export interface TimelineRow {
  site_id: string;
  entity: TimelineEntity;
  id: string;
  /** The import that staged it, or 0. */
  batch: number;
  /** The import that staged a newer copy. */
  replaced_in: number | null;
  asset_id: string;
  /** Time, id and entity: a total order, compared byte by byte. */
  position: string;
  kind: TimelineEntry['kind'];
  status: string | null;
  is_repair: 0 | 1;
  has_downtime: 0 | 1;
  /** Ids, with a space on each side of every one. */
  people: string;
  parts: string;
  search: string;
  data: string;
}

/**
 * Lists into the timeline, such as a site's direct histories or one person's work on one asset. This and
 * `history_references` are tables rather than indexes so that an import can fill each in its own order.
 */
export interface ShortlistRow {
  list: string;
  position: string;
  site_id: string;
  entity: TimelineEntity;
  id: string;
  /** That of the timeline's row. */
  batch: number;
}

/** Finds an imported history again. One left by an import that died leads to no row. */
export interface HistoryReferenceRow {
  reference: string;
  history_id: string;
}

/** Writes that an import has committed, but not yet made into records. */
interface DeferredWritesRow {
  id: string;
  site_id: string;
  /** JSON. */
  data: string;
}

/** Proof that a change was applied, committed with its effects. */
export interface ReceiptRow {
  change_id: string;
  site_id: string;
  user_id: string;
  version: number;
}

interface AccountRow {
  user_id: string;
  site_id: string;
  email: string;
  password_hash: string | null;
}

interface SessionRow {
  token_hash: string;
  user_id: string;
  expires_at: string;
}

interface LoginAttemptRow {
  subject: string;
  attempts: number;
  resets_at: string;
}

export interface Tables {
  organisation: OrganisationRow;
  sites: SiteRow;
  records: RecordRow;
  timeline: TimelineRow;
  shortlists: ShortlistRow;
  history_references: HistoryReferenceRow;
  deferred_writes: DeferredWritesRow;
  receipts: ReceiptRow;
  accounts: AccountRow;
  sessions: SessionRow;
  login_attempts: LoginAttemptRow;
}

export type Db = Kysely<Tables>;

export const tableNames = [
  'organisation',
  'sites',
  'records',
  'timeline',
  'shortlists',
  'history_references',
  'deferred_writes',
  'receipts',
  'accounts',
  'sessions',
  'login_attempts',
] as const satisfies readonly (keyof Tables)[];
