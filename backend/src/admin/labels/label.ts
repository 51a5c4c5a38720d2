import { encode } from 'uqr';

export interface Label {
  code: string;
  name: string;
  tag: string;
}

/** Millimetres. 21 labels on A4, the size of Avery L7160 and its many copies. */
export const sheet = {
  width: 210,
  height: 297,
  left: 7.2,
  top: 15.1,
  columns: 3,
  rows: 7,
  labelWidth: 63.5,
  labelHeight: 38.1,
  columnGap: 2.5,
  padding: 2,
  codeSize: 27,
} as const;

export function inPages(labels: readonly Label[]): Label[][] {
  const perPage = sheet.columns * sheet.rows;
  return Array.from({ length: Math.ceil(labels.length / perPage) }, (_, page) =>
    labels.slice(page * perPage, (page + 1) * perPage),
  );
}

/** A QR code's dark runs, each worded by `draw`: one unit to a module, inside the quiet zone that readers need. */
export function qrOutline(
  text: string,
  draw: (x: number, y: number, length: number) => string,
): { path: string; modules: number } {
  const { data, size } = encode(text, { ecc: 'Q', border: 4 });
  const runs: string[] = [];
  data.forEach((row, y) => {
    for (let x = row.indexOf(true); x >= 0;) {
      const end = row.indexOf(false, x);
      runs.push(draw(x, y, end - x));
      x = row.indexOf(true, end);
    }
  });
  return { path: runs.join(''), modules: size };
}
