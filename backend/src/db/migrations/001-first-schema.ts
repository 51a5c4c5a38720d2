import { randomUUID } from 'node:crypto';

import type { SchemaWording } from '../engine';

/**
 * Each index starts with the column that only its own queries name. SQLite, having no statistics,
 * would otherwise take a scan of the whole site to be cheaper than a long list of keys.
 */
export const firstSchema = ({ text, inKeyOrder, andLongText }: SchemaWording): string[] => [
  `create table organisation (
    id integer primary key check (id = 1),
    epoch ${text} not null,
    last_job_number bigint not null,
    published_batch integer not null,
    staging_by ${text}
  )`,
  `insert into organisation (id, epoch, last_job_number, published_batch) values (1, '${randomUUID()}', 1000, 0)`,

  `create table sites (id ${text} primary key, version bigint not null, access_version bigint not null)`,

  `create table records (
    site_id ${text} not null,
    entity ${text} not null,
    id ${text} not null,
    version bigint not null,
    state ${text} not null,
    parent_key ${text},
    group_key ${text},
    natural_key ${text},
    leaves_at ${text},
    data ${text},
    primary key (id, entity, site_id)
  )`,
  `create index records_by_version on records (state, site_id, version)`,
  `create index records_by_entity on records (state, entity, site_id, leaves_at)`,
  `create index records_by_parent on records (parent_key, entity, site_id, state) where parent_key is not null`,
  `create index records_by_group on records (group_key, entity, site_id) where group_key is not null`,
  `create unique index records_by_natural_key on records (natural_key, entity) where natural_key is not null`,

  `create table timeline (
    site_id ${text} not null,
    entity ${text} not null,
    id ${text} not null,
    batch integer not null,
    replaced_in integer,
    asset_id ${text} not null,
    position ${text} not null,
    kind ${text} not null,
    status ${text},
    is_repair integer not null,
    has_downtime integer not null,
    people ${text} not null,
    parts ${text} not null,
    search ${text} not null,
    data ${text} not null,
    primary key (id, entity, site_id, batch)
  )`,
  `create index timeline_by_asset on timeline (asset_id, position, kind, is_repair, has_downtime${andLongText('search')})`,

  `create table shortlists (
    list ${text} not null,
    position ${text} not null,
    site_id ${text} not null,
    entity ${text} not null,
    id ${text} not null,
    batch integer not null,
    primary key (list, position, batch)
  ) ${inKeyOrder}`,
  `create index shortlists_by_record on shortlists (id) where batch = 0`,

  `create table history_references (reference ${text} primary key, history_id ${text} not null) ${inKeyOrder}`,

  `create table deferred_writes (id ${text} primary key, site_id ${text} not null, data ${text} not null)`,

  `create table receipts (
    change_id ${text} not null,
    site_id ${text} not null,
    user_id ${text} not null,
    version bigint not null,
    primary key (change_id, site_id)
  )`,
  `create index receipts_by_version on receipts (site_id, version, user_id)`,

  `create table accounts (
    user_id ${text} primary key,
    site_id ${text} not null,
    email ${text} not null unique,
    password_hash ${text}
  )`,

  `create table sessions (token_hash ${text} primary key, user_id ${text} not null, expires_at ${text} not null)`,
  `create index sessions_by_user on sessions (user_id)`,

  `create table login_attempts (subject ${text} primary key, attempts integer not null, resets_at ${text} not null)`,
];
