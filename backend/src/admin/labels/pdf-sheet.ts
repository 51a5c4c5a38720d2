import {
  breakTextIntoLines,
  PDFDocument,
  type PDFFont,
  PDFOperator,
  type PDFOperatorNames,
  StandardFonts,
} from '@cantoo/pdf-lib';

import { inPages, type Label, qrOutline, sheet } from './label';

const points = (millimetres: number): number => (millimetres * 72) / 25.4;

const inset = points(3);
const codeSize = points(sheet.codeSize);
const innerWidth = points(sheet.labelWidth - 2 * sheet.padding);
const captionWidth = innerWidth - codeSize;

const sizeToFit = (text: string, font: PDFFont, largest: number, width: number): number =>
  Math.min(largest, width / font.widthOfTextAtSize(text, 1));

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** One piece of page content. The library would keep an object for every edge, which is gigabytes for a large site. */
function qrCode(tag: string, left: number, top: number): PDFOperator {
  const { path, modules } = qrOutline(tag, (x, y, length) => `${x} ${y} ${length} 1 re\n`);
  const unit = codeSize / modules;
  return PDFOperator.of(`q ${unit} 0 0 ${-unit} ${left} ${top} cm 0 g\n${path}f Q` as PDFOperatorNames);
}

/** PDF's built-in fonts cover Western European text only, so a label with other letters is an error. */
export async function labelSheetPdf(labels: readonly Label[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle('Labels');
  const plain = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const fixed = await pdf.embedFont(StandardFonts.CourierBold);

  const printable = new Set(plain.getCharacterSet().map((point) => String.fromCodePoint(point)));
  for (const { code, name, tag } of labels) {
    const letter = [...oneLine(code + name + tag)].find((character) => !printable.has(character));
    if (letter)
      throw new Error(
        `The label of ${code} has "${letter}", which a PDF's built-in fonts lack. ` +
          'Name a file that ends in .html, and print that from a browser.',
      );
  }

  for (const onPage of inPages(labels)) {
    const page = pdf.addPage([points(sheet.width), points(sheet.height)]);
    const write = (text: string, font: PDFFont, size: number, x: number, y: number): void =>
      page.drawText(text, { font, size, x, y });

    for (const [place, { code, name, tag }] of onPage.entries()) {
      const [column, row] = [place % sheet.columns, Math.floor(place / sheet.columns)];
      const x = points(sheet.left + column * (sheet.labelWidth + sheet.columnGap) + sheet.padding);
      const y = points(sheet.height - sheet.top - row * sheet.labelHeight - sheet.padding);
      page.pushOperators(qrCode(tag, x, y));

      write(tag, fixed, sizeToFit(tag, fixed, 10, innerWidth - inset), x + inset, y - codeSize - 9);
      write(code, bold, sizeToFit(code, bold, 12, captionWidth), x + codeSize, y - inset - 9);
      const widthOf = (text: string): number => plain.widthOfTextAtSize(text, 9);
      for (const [index, line] of breakTextIntoLines(oneLine(name), [' '], captionWidth, widthOf)
        .slice(0, 4)
        .entries())
        write(
          line,
          plain,
          sizeToFit(line, plain, 9, captionWidth),
          x + codeSize,
          y - inset - 22 - index * 11,
        );
    }
  }
  return pdf.save();
}
