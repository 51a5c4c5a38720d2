const intervalMs = 2000;

/** Reports on a step of a long import every two seconds. A short import says nothing. */
export function progressOf(
  step: string,
  total: number | undefined,
  say?: (line: string) => void,
): (done: number) => void {
  let dueAt = Date.now() + intervalMs;
  return (done) => {
    if (Date.now() < dueAt) return;
    dueAt = Date.now() + intervalMs;
    say?.(`${step} ${done.toLocaleString('en')}${total ? ` of ${total.toLocaleString('en')}` : ''} rows`);
  };
}
