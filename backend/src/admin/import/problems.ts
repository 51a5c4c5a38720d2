import { CellProblem, quoted } from '../cells/cell-problem';
import { importLimits } from './limits';

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

interface Problem {
  row: number;
  column?: string;
  message: string;
  /** How many later rows lack the same column. */
  repeats: number;
}

/** Everything that is wrong with a file, so that it can be mended in one go. */
export class Problems {
  private readonly listed: Problem[] = [];
  private readonly ofMissingColumns = new Map<string, Problem>();
  count = 0;

  /** `headingOf` gives a column's name as the file has it, if it has it. */
  constructor(private readonly headingOf: (column: string) => string | undefined) {}

  add(row: number, column: string | undefined, message: string): void {
    const problem = { row, column, message, repeats: 0 };
    if (column && !this.headingOf(column)) {
      const first = this.ofMissingColumns.get(`${column} ${message}`);
      if (first) return void (first.repeats += 1);
      if (this.count < importLimits.problemsListed)
        this.ofMissingColumns.set(`${column} ${message}`, problem);
    }
    if (++this.count <= importLimits.problemsListed) this.listed.push(problem);
  }

  /** Notes why a row was rejected, unless that only follows from a cell that was rejected already. */
  note(row: number, thrown: unknown, rejected: readonly string[]): void {
    if (!(thrown instanceof CellProblem)) throw thrown;
    if (!thrown.column || !rejected.includes(thrown.column)) this.add(row, thrown.column, thrown.message);
  }

  throwIfAny(): void {
    if (this.count === 0) return;
    const lines = this.listed.toSorted((a, b) => a.row - b.row).map((problem) => this.lineFor(problem));
    if (this.count > lines.length)
      lines.push(`...and ${(this.count - lines.length).toLocaleString('en')} more.`);
    throw new Error(
      [`Nothing was imported. The file has ${counted(this.count, 'problem')}:`, ...lines].join('\n'),
    );
  }

  private lineFor({ row, column, message, repeats }: Problem): string {
    if (!column) return `Row ${row}: ${message}.`;
    const heading = this.headingOf(column);
    const rows = `Row ${row}${repeats > 0 ? ` and ${repeats.toLocaleString('en')} more` : ''}`;
    const line = `${rows}, column ${!heading || heading === column ? column : `${quoted(heading)} (${column})`}: ${message}.`;
    return heading ? line : `${line} The file has no such column: add it, or --map "Their column=${column}".`;
  }
}
