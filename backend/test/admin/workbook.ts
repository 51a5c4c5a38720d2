import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

/** The smallest workbook around these rows of XML. Style 1 is a date, and style 2 pads to six digits. */
export function workbook(sheets: Record<string, string>, { texts = [] as string[], after = '' } = {}) {
  const zip = new ZipFile();
  const add = (name, xml) => zip.addBuffer(Buffer.from(xml), `xl/${name}`);
  const link = (id, type, target) => `<Relationship Id="${id}" Type="t/${type}" Target="${target}"/>`;
  const names = Object.keys(sheets);

  add(
    'workbook.xml',
    `<workbook>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</workbook>`,
  );
  const links = names.map((name) => link(name, 'worksheet', `/xl/${name}.xml`)).join('');
  add(
    '_rels/workbook.xml.rels',
    `<r>${links}${link('s', 'styles', 's.xml')}${link('t', 'sharedStrings', 't.xml')}</r>`,
  );
  add(
    's.xml',
    '<s><numFmt numFmtId="164" formatCode="000000"/><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/><xf numFmtId="164"/></cellXfs></s>',
  );
  add('t.xml', `<sst>${texts.map((text) => `<si>${text}</si>`).join('')}</sst>`);
  for (const name of names)
    add(`${name}.xml`, `<worksheet><sheetData>${sheets[name]}</sheetData>${after}</worksheet>`);
  zip.end();
  return buffer(zip.outputStream);
}

/** Cells are text, unless they are XML already. */
export const row = (...cells: string[]) =>
  `<row>${cells.map((cell) => (cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`)).join('')}</row>`;
