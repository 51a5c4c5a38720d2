/** A table keeps its identity until it changes, so what is worked out from it is kept, and goes with it. */
export function oncePerTable<Table extends object, Result>(
  work: (table: Table) => Result,
): (table: Table) => Result {
  const results = new WeakMap<Table, Result>();
  return (table) => {
    const result = results.get(table) ?? work(table);
    results.set(table, result);
    return result;
  };
}
