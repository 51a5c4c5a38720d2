import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { labelSheetHtml } from '../../src/admin/labels/html-sheet';
import { labelSheetPdf } from '../../src/admin/labels/pdf-sheet';
import { newTag } from '../../src/admin/kinds/tags';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

const labelOf = (tag) => ({ code: 'P-1', name: 'Pump', tag });

/** Paints a label's path, four pixels to a module. */
function paint(modules, path) {
  const width = modules * 4;
  const data = new Uint8ClampedArray(width * width * 4).fill(255);
  for (const [, x, y, length] of path.matchAll(/M(\d+) (\d+)h(\d+)/g))
    for (let line = y * 4; line < y * 4 + 4; line++)
      for (let at = line * width + x * 4; at < line * width + (+x + +length) * 4; at++)
        data.fill(0, at * 4, at * 4 + 3);
  return { data, width, height: width };
}

test("the app's reader reads every label", async () => {
  const tags = [newTag(), '012345', '04:A2:1B:3C:4D:5E:6F', 'Pompe-é-泵', 'x'.repeat(200)];
  const codes = [...labelSheetHtml(tags.map(labelOf)).matchAll(/viewBox="0 0 (\d+).* d="(.*?)"/g)];
  const read = [];
  for (const [, modules, path] of codes) read.push((await readBarcodes(paint(modules, path)))[0]?.text);
  expect(read).toEqual(tags);
});

test('text stays text on the page', () => {
  const page = labelSheetHtml([{ code: '"><b>', name: '<script>', tag: '<i>' }]);
  expect(page).not.toMatch(/<(b|script|i)>/);
  expect(page).toContain('<figcaption>&lt;i&gt;</figcaption>');
});

test('a PDF has 21 labels to a page, and refuses letters that it cannot print', async () => {
  const pdf = await labelSheetPdf(Array.from({ length: 22 }, () => labelOf('Café-1')));
  expect((await PDFDocument.load(pdf)).getPageCount()).toBe(2);
  await expect(labelSheetPdf([labelOf('泵')])).rejects.toThrow(/P-1 has "泵".*\.html/);
});
