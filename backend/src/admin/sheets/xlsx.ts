// Workbooks are streamed through a zip reader and an XML parser. The all-in-one readers hold every
// row in memory, or drop the formats that give a code its leading zeros.
import { posix } from 'node:path';

import { format, isDateFormat } from 'numfmt';

import { importLimits } from '../import/limits';
import { fromSerialDate } from '../cells/dates';
import type { Cell, Sheet, SheetRow } from './sheet';
import type { XlsxPackage, XmlVisitor } from './xlsx-package';

interface NumberFormat {
  pattern: string;
  isDate: boolean;
}

interface Workbook {
  texts: string[];
  formats: (NumberFormat | undefined)[];
  /** Old Mac workbooks count days from 1904 rather than 1900. */
  epochDays: number;
}

const settingsBytes = 32 * 1024 * 1024;
const lastColumn = 16_384;

function builtInPattern(id: number): string | undefined {
  if ((id >= 14 && id <= 17) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)) return 'yyyy-mm-dd';
  if ((id >= 18 && id <= 21) || (id >= 45 && id <= 47)) return 'h:mm';
  return { 2: '0.00', 9: '0%', 10: '0.00%', 22: 'yyyy-mm-dd hh:mm' }[id];
}

const unescaped = (text: string): string =>
  text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Gathers a string that may come in styled runs, less its phonetic guides. */
function richText(): { close: NonNullable<XmlVisitor['close']>; take(): string } {
  let runs: string[] = [];
  return {
    close(name, text) {
      if (name === 't') runs.push(text);
      else if (name === 'rPh') runs.pop();
    },
    take() {
      const text = unescaped(runs.join(''));
      runs = [];
      return text;
    },
  };
}

async function readTexts(xlsx: XlsxPackage, part: string): Promise<string[]> {
  const texts: string[] = [];
  const rich = richText();
  await xlsx.read(part, importLimits.sharedTextBytes, {
    close: (name, text) => (name === 'si' ? texts.push(rich.take()) : rich.close(name, text)),
  });
  return texts;
}

async function readFormats(xlsx: XlsxPackage, part: string): Promise<Workbook['formats']> {
  const custom = new Map<string | undefined, string | undefined>();
  const formats: Workbook['formats'] = [];
  let ofCells = false;
  await xlsx.read(part, settingsBytes, {
    open(name, { numFmtId, formatCode }) {
      if (name === 'numFmt') custom.set(numFmtId, formatCode);
      if (name === 'cellXfs') ofCells = true;
      if (name !== 'xf' || !ofCells) return;
      const pattern = custom.get(numFmtId) ?? builtInPattern(Number(numFmtId));
      const plain = !pattern || /^(general|@)$/i.test(pattern);
      formats.push(plain ? undefined : { pattern, isDate: isDateFormat(pattern) });
    },
    close: (name) => (ofCells &&= name !== 'cellXfs'),
  });
  return formats;
}

function numberCell(stored: number, style: NumberFormat | undefined, { epochDays }: Workbook): Cell {
  // A spreadsheet keeps 15 digits; the rest is the noise of binary fractions.
  const number = Number(stored.toPrecision(15));
  const serial = style?.isDate ? stored + epochDays : undefined;
  const plain = Math.abs(number) < 1e15 ? String(number) : number.toExponential();
  return {
    type: serial === undefined ? 'number' : 'date',
    value: serial === undefined ? plain : fromSerialDate(serial),
    shown: () => (style ? format(style.pattern, serial ?? number, { throws: false }) : plain),
  };
}

const columnOf = (address: string): number =>
  [...address.replace(/\d+$/, '')].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0) - 1;

function sheetAt(xlsx: XlsxPackage, part: string, name: string, workbook: Workbook): Sheet {
  const merges: Sheet['merges'] = new Map();

  async function* rows(): AsyncGenerator<SheetRow> {
    const ready: SheetRow[] = [];
    const inline = richText();
    let row: SheetRow = { number: 0, cells: [] };
    let cell: Record<string, string> = {};
    let column = -1;
    let value: string | undefined;
    let isFormula = false;

    function finishedCell(): Cell {
      if (cell.t === 'inlineStr') return inline.take();
      if (!value) return isFormula && cell.t !== 'str' ? '#UNCALCULATED!' : '';
      if (cell.t === 's') return workbook.texts[Number(value)] ?? '#REF!';
      if (cell.t === 'b') return value === '1' ? 'TRUE' : 'FALSE';
      if (cell.t === 'd') return value.replace(/(T00:00:00(\.0+)?)?Z?$/, '');
      if ((cell.t ?? 'n') !== 'n' || !Number.isFinite(Number(value))) return unescaped(value);
      return numberCell(Number(value), workbook.formats[Number(cell.s ?? 0)], workbook);
    }

    const visitor: XmlVisitor = {
      open(element, attributes) {
        if (element === 'c') {
          [cell, value, isFormula] = [attributes, undefined, false];
          column = cell.r ? columnOf(cell.r) : column + 1;
          if (column < 0 || column >= lastColumn) throw new Error('a cell lies outside the sheet');
        } else if (element === 'row') {
          row = { number: Number(attributes.r ?? row.number + 1), cells: [] };
          column = -1;
        } else if (element === 'mergeCell') {
          const [range, first = '', top, bottom] =
            /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attributes.ref ?? '') ?? [];
          if (range && top !== bottom)
            merges?.set(range, { column: columnOf(first), lastRow: Number(bottom) });
        }
      },
      close(element, text) {
        if (element === 'v') value = text;
        else if (element === 'f') isFormula = true;
        else if (element === 'row') ready.push(row);
        else if (element !== 'c') inline.close(element, text);
        else {
          const content = finishedCell();
          if (content !== '') row.cells[column] = content;
        }
      },
    };
    yield* xlsx.scan(part, importLimits.sheetBytes, visitor, ready);
  }
  return { name, rows, merges };
}

/** The workbook's visible sheets. */
export async function xlsxSheets(xlsx: XlsxPackage): Promise<Sheet[]> {
  const workbook: Workbook = { texts: [], formats: [], epochDays: 0 };
  const tabs: { name: string; link?: string }[] = [];
  await xlsx.read('xl/workbook.xml', settingsBytes, {
    open(element, { name = '', state = 'visible', date1904, ...others }) {
      if (element === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) workbook.epochDays = 1462;
      if (element === 'sheet' && state === 'visible')
        tabs.push({ name, link: Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1] });
    },
  });

  const links: { id?: string; type: string; part: string }[] = [];
  await xlsx.read('xl/_rels/workbook.xml.rels', settingsBytes, {
    open: (_element, { Id: id, Type = '', Target = '' }) =>
      links.push({ id, type: posix.basename(Type), part: posix.resolve('/xl', Target).slice(1) }),
  });
  for (const { type, part } of links.filter((link) => xlsx.has(link.part))) {
    if (type === 'sharedStrings') workbook.texts = await readTexts(xlsx, part);
    if (type === 'styles') workbook.formats = await readFormats(xlsx, part);
  }

  return tabs.flatMap(({ name, link }) => {
    const found = links.find(({ id, type }) => id === link && type === 'worksheet');
    return found ? sheetAt(xlsx, found.part, name, workbook) : [];
  });
}
