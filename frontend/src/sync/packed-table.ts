import { type Entity, type Lookup, lookupKey, type RecordOf, sortedByText } from '@millwright/domain';
import { decode, encode } from './stored-values';

type Row = RecordOf<Entity>;

/** The tables that grow with a site, and the keys that find a record's block. Rows are in the order of the first. */
export const packedBy: Partial<Record<Entity, ('id' | Lookup)[]>> = {
  asset: ['id'],
  assetSummary: ['id'],
  inspection: ['id'],
  meterReading: ['id'],
  part: ['id'],
  // A stock level's id begins with its part's.
  stockLevel: ['id', 'parent'],
  task: ['parent'],
  transaction: ['id'],
};

const rowsPerBlock = 25;

function keyOf(entity: Entity, row: Row): string {
  const by = packedBy[entity]?.[0] ?? 'id';
  return by === 'id' ? row.id : (lookupKey(by, entity, row) ?? '');
}

export const inPackingOrder = (entity: Entity, rows: readonly Row[]): Row[] =>
  sortedByText(rows, (row) => keyOf(entity, row));

/** A line of JSON for each block of rows. Their first keys come last, so that a value cut short cannot be read. */
export function pack(entity: Entity, rows: readonly Row[]): string {
  const firstKeys: string[] = [];
  const lines: string[] = [];
  rows.forEach((row, index) => {
    if (index % rowsPerBlock > 0) return;
    firstKeys.push(keyOf(entity, row));
    lines.push(JSON.stringify(rows.slice(index, index + rowsPerBlock)));
  });
  return [...lines, encode(firstKeys)].join('\n');
}

/** Stored rows, still as text. Each block is parsed and handed over once, when one of its rows is wanted. */
export class PackedTable {
  private readonly firstKeys: string[] = [];
  private readonly blocks = new Map<number, string>();

  constructor(values: readonly (string | undefined)[]) {
    for (const value of values) {
      const lines = value?.split('\n') ?? [];
      const firstKeys = decode<string[]>(lines.pop());
      lines.forEach((line) => this.blocks.set(this.blocks.size, line));
      this.firstKeys.push(...firstKeys);
    }
  }

  /** Rounded up to whole blocks. */
  get rowsLeft(): number {
    return this.blocks.size * rowsPerBlock;
  }

  take(rows: number): Row[] {
    const taken: Row[] = [];
    for (const block of this.blocks.keys()) if (taken.push(...this.open(block)) >= rows) break;
    return taken;
  }

  /** Every row whose key begins with this one, among their neighbours. */
  takeAround(key: string): Row[] {
    const next = this.blocksStartingBefore(key);
    const rows = this.open(next - 1);
    for (let block = next; this.firstKeys[block]?.startsWith(key); block++) rows.push(...this.open(block));
    return rows;
  }

  private blocksStartingBefore(key: string): number {
    let [low, high] = [0, this.firstKeys.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.firstKeys[middle] ?? '') < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private open(block: number): Row[] {
    const text = this.blocks.get(block);
    this.blocks.delete(block);
    return text ? (JSON.parse(text) as Row[]) : [];
  }
}
