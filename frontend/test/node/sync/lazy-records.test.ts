import { MemoryRecords, stockLevelId, type Task } from '@millwright/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LazyRecords } from '@/src/sync/lazy-records';
import { inPackingOrder, pack, PackedTable } from '@/src/sync/packed-table';

type Packed = 'asset' | 'task' | 'stockLevel';

const row = (id: number, parent: number, text = 'Two\nlines\u2028é') =>
  ({ id: `r${id}`, parentId: `p${parent}`, text }) as Task;
const byId = (rows: readonly { id: string }[]) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

function stored(entity: Packed, rows: Task[], cut = 0) {
  const ordered = inPackingOrder(entity, rows);
  const records = new LazyRecords();
  const values = [ordered.slice(0, cut), ordered.slice(cut)].map((part) => pack(entity, part));
  records.fill(entity, new PackedTable(values));
  return records;
}

const step = fc.record({
  act: fc.constantFrom('get', 'list', 'set', 'remove', 'unpack'),
  id: fc.nat(320),
  parent: fc.nat(12),
});

test.each<Packed>(['asset', 'task'])('a packed %s table answers as a parsed one does', (entity) => {
  const parents = fc.array(fc.nat(10), { maxLength: 300, size: 'max' });
  const steps = fc.array(step, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(parents, fc.nat(300), steps, (parentOfEach, cut, acts) => {
      const rows = parentOfEach.map((parent, id) => row(id, parent));
      const [lazy, plain] = [stored(entity, rows, cut), new MemoryRecords(false)];
      for (const one of rows) plain.set(entity, one.id, one);

      for (const { act, id, parent } of acts) {
        if (act === 'unpack') lazy.unpack(entity, 50);
        const [got, wanted] = [lazy, plain].map((records) => {
          if (act === 'list') return byId(records.list(entity, 'parent', `p${parent}`));
          if (act === 'set') records.set(entity, `r${id}`, row(id, parent, 'Newer'));
          if (act === 'remove') records.set(entity, `r${id}`, undefined);
          return records.get(entity, `r${id}`);
        });
        expect(got).toEqual(wanted);
      }
      expect(lazy.roughCount(entity)).toBeGreaterThanOrEqual(plain.all(entity).length);
      expect(byId(lazy.all(entity))).toEqual(byId(plain.all(entity)));
    }),
    { seed: 8, numRuns: 100 },
  );
});

test("one job's tasks are read without the site's, and keep their identity when the rest follow", () => {
  const tasks = Array.from({ length: 5000 }, (_, id) => row(id, id % 1000));
  const records = stored('task', tasks);
  const parse = vi.spyOn(JSON, 'parse');
  const own = records.list('task', 'parent', 'p500');
  expect(own).toHaveLength(5);
  expect(parse.mock.results.flatMap(({ value }) => value).length).toBeLessThanOrEqual(50);
  parse.mockRestore();

  expect(records.all('task')).toHaveLength(5000);
  expect(records.list('task', 'parent', 'p500')).toBe(own);
});

test("a part's stock is found in every store, by its part or its id", () => {
  const levels = Array.from({ length: 1200 }, (_, at) => {
    const partId = `part${at % 20}`;
    return { id: stockLevelId(partId, `store${at}`), partId };
  });
  for (const { id, partId } of levels.slice(0, 20)) {
    const records = stored('stockLevel', levels as never, 610);
    expect(records.get('stockLevel', id)).toEqual({ id, partId });
    expect(records.list('stockLevel', 'parent', partId)).toHaveLength(60);
  }
});

test('a value that was cut short or lost is refused when it is opened, not when a screen reads it', () => {
  const value = pack('task', [row(1, 1), row(2, 1)]);
  for (let length = 0; length < value.length; length++)
    expect(() => new PackedTable([value.slice(0, length)])).toThrow();
  expect(() => new PackedTable([undefined])).toThrow(/missing/);
});
