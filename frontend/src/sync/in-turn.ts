export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another, in the order asked. A failure goes to its own caller alone. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
