import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

const names = new Map<string, string>();

export const statementNameOf = (text: string): string | undefined => names.get(text);

/** Has PostgreSQL keep a statement's plan. Only those that repeat very often are worth each connection's memory. */
export function keepPrepared(text: string): void {
  if (!names.has(text)) names.set(text, `kept${names.size}`);
}

/** A query that every request makes, built and planned once. `build` puts `slot(n)` where the nth value goes. */
export function prepared<Row>(
  build: (db: Db, slot: (index: number) => string) => Compilable<Row>,
): (db: Db, ...values: string[]) => Promise<Row[]> {
  const queries = new WeakMap<Db, CompiledQuery<Row>>();
  const slot = (index: number): string => `\0${index}`;
  return async (db, ...values) => {
    const query = queries.get(db) ?? build(db, slot).compile();
    queries.set(db, query);
    keepPrepared(query.sql);
    const parameters = query.parameters.map(
      (fixed) => values.find((_, index) => fixed === slot(index)) ?? fixed,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
