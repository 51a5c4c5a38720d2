import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import type { ChangeListener, Engine } from './engine';
import { statementNameOf } from './prepared';

const channel = 'millwright';
const migrationLock = 0x6d696c6c;
const reconnectMs = 500;

/** A lost connection also fails its query, or is replaced by the pool. Unheard, it would end the process. */
const ignoreLostConnection = (): void => {};

function listen(config: pg.ClientConfig, listener: ChangeListener): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  function connect(): void {
    const attempt = (client = new pg.Client(config));
    attempt.on('error', ignoreLostConnection);
    attempt.on('notification', ({ payload }) => listener(payload));
    attempt.once('end', () => {
      if (!stopped) retry = setTimeout(connect, reconnectMs);
    });
    attempt
      .connect()
      .then(() => attempt.query(`listen ${channel}`))
      // Anything may have been written while nobody was listening.
      .then(
        () => listener(),
        () => attempt.end(),
      );
  }

  connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

/** Kysely has every statement parsed and planned anew, which is a third of the time of a long insert. */
const preparing = (client: pg.PoolClient): PostgresPoolClient => ({
  query: ((text: string, values: unknown[]) =>
    client.query({ text, values, name: statementNameOf(text) })) as unknown as PostgresPoolClient['query'],
  release: (destroy) => client.release(destroy),
});

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    application_name: 'millwright',
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // An instance that froze or lost its network must not keep a site locked.
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool(config);
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));

  return {
    name: 'postgres',
    db: new Kysely({
      dialect: new PostgresDialect({
        pool: { connect: () => pool.connect().then(preparing), end: () => pool.end() },
      }),
    }),
    wording: { text: 'text collate "C"', inKeyOrder: '', andLongText: () => '' },
    beginMigration: ['begin', `select pg_advisory_xact_lock(${migrationLock})`],
    async tellOtherProcesses(siteId) {
      await pool.query('select pg_notify($1, $2)', [channel, siteId]);
    },
    watchOtherProcesses: (listener) => listen(config, listener),
  };
}
