import { truncateSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readTable } from '../../src/admin/import/table';
import { histories } from '../../src/admin/kinds/histories';
import { parts } from '../../src/admin/kinds/parts';
import { openSpreadsheet } from '../../src/admin/sheets/open-file';
import { fileOf } from './scratch';
import { row, workbook } from './workbook';

async function read(content, options = {}, kind = parts) {
  const file = await openSpreadsheet(fileOf(content), options.encoding);
  try {
    const table = await readTable(file, kind, options);
    const rows = [];
    for await (const { values } of table.rows()) rows.push(values);
    table.problems.throwIfAny();
    return rows;
  } finally {
    file.close();
  }
}

const clean = 'code,name,unitCost\n007,"Café, 2"" €",1234.5\nB,Belt,2\n';
const expected = [
  { code: '007', name: 'Café, 2" €', unitCost: '1234.50' },
  { code: 'B', name: 'Belt', unitCost: '2.00' },
];

describe('CSV as people save it', () => {
  test.each(
    Object.entries({
      clean,
      'a byte-order mark and Windows line ends': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
      'UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le'),
      'Windows-1252': Buffer.from(clean.replace('€', '\x80'), 'latin1'),
      'accents as separate characters': clean.normalize('NFD'),
      'semicolons and decimal commas': 'sep=;\ncode;name;unitCost\n007;Café, 2" €;1.234,50\nB;Belt;2',
      'tabs and an empty column': 'code\tnote\tname\tunitCost\n007\t\tCafé, 2" €\t1 234.5\nB\t\tBelt\t2\n',
      'a title, blank rows and loose headings':
        'Parts list\nSite,RIV\n\nUnit Cost , CODE,Name,Shelf\n1234.5, 007, "Café, 2"" €",A\n,,,\n  \n2,B,Belt,C\n',
    }),
  )('%s', async (_name, content) => expect(await read(content)).toEqual(expected));

  test('other headings and encodings take an option', async () => {
    const polish = Buffer.from('Kod,code,Nazwa\nA,x,\xa3o\xbfysko\n', 'latin1');
    const options = { encoding: 'windows-1250', map: ['Kod=code', 'nazwa=name'] };
    expect(await read(polish, options)).toEqual([{ code: 'A', name: 'Łożysko' }]);
    await expect(read(clean, { map: ['Kod=code'] })).rejects.toThrow(
      /"Kod", but the file has no such column/,
    );
  });

  test('an ambiguous number is settled by the rest of the file or an option, or else refused', async () => {
    expect((await read('code;unitCost\nA;1,234\nB;0,5'))[0].unitCost).toBe('1.234');
    expect((await read('code;unitCost\nA;1,234', { decimalMark: '.' }))[0].unitCost).toBe('1234.00');
    await expect(read('code;unitCost\nA;1,234\nB;0,5\nC;0.5')).rejects.toThrow(
      /Row 2, column unitCost: "1,234" is ambiguous/,
    );
  });

  test('an ambiguous date follows the others in the file, unless they disagree', async () => {
    const dates = (...written) => read(['completedAt', ...written].join('\n'), {}, histories);
    expect((await dates('01/02/2024', '03/25/2024'))[0].completedAt.day).toBe('2024-01-02');
    await expect(dates('01/02/2024', '25/03/2024', '03/25/2024')).rejects.toThrow(/Row 4.*dmy order/);
    await expect(dates('25/03/2024', '03/25/2024', '01/02/2024')).rejects.toThrow(/Row 4.*ambiguous/);
  });

  test('every problem is listed with its row and column', async () => {
    const failure = read('Title\n\ncode,name,unitCost\n,a,1\nB,#REF!,x\nC,Oil, ISO 46,2\nD,cut\n');
    await expect(failure).rejects.toThrow(
      /5 problems:\nRow 4, column code: is empty.\nRow 5, column name: .*#REF!.\nRow 5, column unitCost: .*\nRow 6: has 4 cells.*\nRow 7: has 2 cells/,
    );
  });

  test.each([
    ['', /is empty/],
    ['name\nBelt', /no column named code/],
    ['code,Code\na,b', /both code/],
    ['code,name\nA,"Belt\nB,Oil', /Row 2: a quotation mark/],
    [`code\n${'A\n'.repeat(50_001)}`, /limit of 50,000 rows/],
  ])('unusable file %#', (content, message) => expect(read(content)).rejects.toThrow(message));

  test('a file past the size limit is refused unread', async () => {
    const path = fileOf('code');
    truncateSync(path, 1100 * 1024 * 1024);
    await expect(openSpreadsheet(path)).rejects.toThrow(/over the limit of 1,024 MB/);
  });
});

describe('workbooks', () => {
  const header = row('code', 'name', 'unitCost');

  test('numbers and dates are exact, and codes are as shown', async () => {
    const cells = row(
      '<c s="2"><v>7</v></c>',
      '<c t="s"><v>0</v></c>',
      '<c r="D2"><v>1.1000000000000001</v></c>',
      '<c s="1"><v>46392.375</v></c>',
    );
    const texts = ['<r><t>Seal </t></r><r><t>&amp; gland</t></r><rPh><t>guide</t></rPh>'];
    const file = await workbook(
      { Notes: row('Read me'), Log: row('reference', 'description', 'cause', 'cost', 'completedAt') + cells },
      { texts },
    );
    expect(await read(file, {}, histories)).toEqual([
      {
        reference: '000007',
        description: 'Seal & gland',
        cause: null,
        cost: '1.10',
        completedAt: { day: '2027-01-05', time: '09:00:00.000' },
      },
    ]);
  });

  test('what would be misread is refused', async () => {
    const cells = row('<c s="1"><v>46392</v></c>', '<c t="e"><v>#N/A</v></c>', '<c><f>A1</f></c>');
    await expect(read(await workbook({ A: header + cells }))).rejects.toThrow(
      /into a date.*\n.*#N\/A.*\n.*UNCALCULATED/,
    );
    const merged = await workbook(
      { A: header + row('a', 'b') + row('c') },
      { after: '<mergeCell ref="B2:B3"/>' },
    );
    await expect(read(merged)).rejects.toThrow(/B2:B3 are merged/);
  });

  test('one of several likely sheets has to be chosen', async () => {
    const file = await workbook({ North: header + row('N'), South: header + row('S') });
    await expect(read(file)).rejects.toThrow(/North, South. Choose one with --sheet/);
    expect(await read(file, { sheet: 'south' })).toMatchObject([{ code: 'S' }]);
  });

  test('a zip bomb and a broken file are refused', async () => {
    await expect(read(await workbook({ A: ' '.repeat(20_000_000) }))).rejects.toThrow(/unpacks to 20 MB/);
    await expect(read((await workbook({ A: header })).subarray(0, 200))).rejects.toThrow(
      /workbook cannot be read/,
    );
  });
});
