import { CellProblem } from '../cells/cell-problem';
import { importLimits } from './limits';

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Everything that is wrong with a file, so that it can be mended in one go. */
export class Problems {
  private readonly listed: { row: number; text: string }[] = [];
  count = 0;

  /** `headingOf` gives a column's name as the file has it. */
  constructor(private readonly headingOf: (column: string) => string) {}

  add(row: number, column: string | undefined, message: string): void {
    if (++this.count > importLimits.problemsListed) return;
    const place = column ? `Row ${row}, column ${this.headingOf(column)}` : `Row ${row}`;
    this.listed.push({ row, text: `${place}: ${message}.` });
  }

  /** Notes why a row was rejected, unless that only follows from a cell that was rejected already. */
  note(row: number, thrown: unknown, rejected: readonly string[]): void {
    if (!(thrown instanceof CellProblem)) throw thrown;
    if (!thrown.column || !rejected.includes(thrown.column)) this.add(row, thrown.column, thrown.message);
  }

  throwIfAny(): void {
    if (this.count === 0) return;
    const lines = this.listed.toSorted((a, b) => a.row - b.row).map(({ text }) => text);
    if (this.count > lines.length)
      lines.push(`...and ${(this.count - lines.length).toLocaleString('en')} more.`);
    throw new Error(
      [`Nothing was imported. The file has ${counted(this.count, 'problem')}:`, ...lines].join('\n'),
    );
  }
}
