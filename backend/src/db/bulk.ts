import type { CompiledQuery, InsertQueryBuilder, OnConflictBuilder } from 'kysely';

import { keepPrepared } from './prepared';
import type { Db, Tables } from './tables';

const rowsPerStatement = 100;
const keysPerStatement = 1000;

export function chunked<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Runs a query on a list of any length, within both engines' limits on parameters. */
export async function forKeys<Key, Row>(
  keys: readonly Key[],
  query: (some: Key[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const some of chunked(keys, keysPerStatement)) pages.push(await query(some).execute());
  return pages.flat();
}

type AnyInsert = InsertQueryBuilder<Tables, keyof Tables, unknown>;
type OnConflict = Parameters<AnyInsert['onConflict']>[0];
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/**
 * Makes a function that inserts whole rows, replacing any that have the same `key`. Building the SQL
 * takes longer than running it, so each statement is compiled once for its engine and row count.
 */
export function bulkInsert<Table extends keyof Tables>(
  table: Table,
  key?: readonly Column<Table>[],
): (db: Db, rows: readonly Tables[Table][]) => Promise<void> {
  const statements = new Map<string, CompiledQuery>();
  let columns: Column<Table>[] | undefined;

  function compile(db: Db, names: Column<Table>[], rowCount: number): CompiledQuery {
    const blank = Object.fromEntries(names.map((name) => [name, '']));
    const insert = (db.insertInto(table) as unknown as AnyInsert).values(Array(rowCount).fill(blank));
    if (!key) return insert.compile();
    const replace = (conflict: OnConflictBuilder<Record<string, Record<string, unknown>>, string>) =>
      conflict
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(
            names.filter((name) => !key.includes(name)).map((name) => [name, ref(`excluded.${name}`)]),
          ),
        );
    return insert.onConflict(replace as unknown as OnConflict).compile();
  }

  return async (db, rows) => {
    for (const some of chunked(rows, rowsPerStatement)) {
      const names = (columns ??= Object.keys(some[0] ?? {}) as Column<Table>[]);
      const shape = `${db.getExecutor().adapter.constructor.name} ${some.length}`;
      const statement = statements.get(shape) ?? compile(db, names, some.length);
      statements.set(shape, statement);
      if (some.length === rowsPerStatement) keepPrepared(statement.sql);
      const parameters: unknown[] = [];
      for (const row of some) for (const name of names) parameters.push(row[name]);
      await db.executeQuery({ ...statement, parameters });
    }
  };
}
