/** Why a cell cannot be used. It is no Error, since a file may hold a million and a stack trace is slow. */
export class CellProblem {
  constructor(
    readonly message: string,
    /** Known already when a cell is being read. */
    readonly column?: string,
  ) {}
}

export function reject(message: string, column?: string): never {
  throw new CellProblem(message, column);
}

/** A user's text for a message: short, on one line, and unable to steer the terminal. */
export const quoted = (text: string): string =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 57)}...` : text);
