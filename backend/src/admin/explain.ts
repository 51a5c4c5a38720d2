type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

const causes: Record<string, (error: SystemError) => string> = {
  ENOENT: ({ path }) => `${path}: no such file or folder.`,
  EACCES: ({ path }) => `${path ?? 'That'}: permission denied.`,
  EISDIR: ({ path }) => `${path ?? 'That'} is a folder, not a file.`,
  ENOTDIR: ({ path }) => `${path}: part of that path is a file, not a folder.`,
  ENOSPC: () => 'The disk is full.',
  ECONNREFUSED: ({ address, port }) =>
    `PostgreSQL at ${address}:${port} refused the connection. Check DATABASE_URL.`,
};

/** Installing succeeds without the SQLite module where npm runs no install scripts, as npm 12 does unless told. */
const sqliteNotBuilt =
  'The SQLite module was not built, because npm skipped its install script. ' +
  'For a global install, run: npm rebuild -g --allow-scripts=better-sqlite3 better-sqlite3';

/** A failure's cause in a line or two, for someone who runs the server rather than develops it. */
export function explain(error: unknown): string {
  if (error instanceof AggregateError && error.errors.length > 0) return explain(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  if (error.message.includes('Could not locate the bindings file')) return sqliteNotBuilt;
  return causes[(error as SystemError).code ?? '']?.(error) ?? error.message;
}
