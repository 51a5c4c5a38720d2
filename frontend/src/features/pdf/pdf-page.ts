import type { Tone } from '@/src/theme/tokens';
import { pdfStyles } from './pdf-styles';

/** Lets an entry be written `condition && {…}`. */
type Maybe<T> = T | false | '' | undefined;

interface PdfFact {
  label: string;
  value: string;
}

interface PdfColumn {
  label: string;
  /** Aligned to the right. */
  figure?: boolean;
  nowrap?: boolean;
}

interface PdfTable {
  kind: 'table';
  title: string;
  columns: readonly PdfColumn[];
  rows: readonly (readonly string[])[];
  total?: readonly string[];
  /** Said in place of a table with no rows. Without it, such a table is left out. */
  empty?: string;
}

interface PdfPhotos {
  kind: 'photos';
  title: string;
  /** Each `source` is a `data:` address. */
  photos: readonly { source?: string; caption: string }[];
  /** Said in place of a photo with no source. */
  missing: string;
}

export type PdfBlock =
  | { kind: 'figures'; figures: readonly Maybe<PdfFact>[] }
  | { kind: 'facts'; title?: string; facts: readonly Maybe<PdfFact>[] }
  | { kind: 'list'; title: string; items: readonly string[] }
  | PdfTable
  | PdfPhotos;

/** A printable record. Every string is plain text. */
export interface PdfPage {
  fileTitle: string;
  site: string;
  kind: string;
  title: string;
  subtitle?: string;
  stamp?: { label: string; tone: Tone };
  blocks: readonly Maybe<PdfBlock>[];
  footnote: string;
}

const escape = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const present = <T>(entries: readonly Maybe<T>[]): T[] => entries.filter((entry): entry is T => !!entry);

const wrap = (tag: string, inner: string | readonly string[], className?: string): string =>
  `<${tag}${className ? ` class="${className}"` : ''}>${[inner].flat().join('')}</${tag}>`;

const text = (tag: string, content: string | undefined, className?: string): string =>
  content === undefined ? '' : wrap(tag, escape(content), className);

function factList(facts: readonly Maybe<PdfFact>[], className?: string): string {
  const pairs = present(facts).map(({ label, value }) => wrap('div', text('dt', label) + text('dd', value)));
  return wrap('dl', pairs, className);
}

function table({ title, columns, rows, total, empty }: PdfTable): string {
  if (rows.length === 0) return empty ? text('h2', title) + text('p', empty, 'muted') : '';
  const classes = columns.map(({ figure, nowrap }) => (figure ? 'figure' : nowrap ? 'nowrap' : undefined));
  const cells = (tag: string, row: readonly string[]): string[] =>
    row.map((cell, index) => text(tag, cell, classes[index]));
  const labels = columns.map(({ label }) => label);
  // The total is a row of the body, because a table's foot is repeated on every page.
  const body = rows.map((row) => wrap('tr', cells('td', row)));
  if (total) body.push(wrap('tr', cells('td', total), 'total'));
  return (
    text('h2', title) + wrap('table', wrap('thead', wrap('tr', cells('th', labels))) + wrap('tbody', body))
  );
}

function gallery({ title, photos, missing }: PdfPhotos): string {
  const figures = photos.map(({ source, caption }) =>
    wrap('figure', [
      source ? `<img alt="" src="${escape(source)}">` : text('p', missing, 'muted'),
      text('figcaption', caption),
    ]),
  );
  return figures.length > 0 ? text('h2', title) + wrap('div', figures, 'photos') : '';
}

function block(content: PdfBlock): string {
  switch (content.kind) {
    case 'figures':
      return factList(content.figures, 'figures');
    case 'facts':
      return present(content.facts).length > 0 ? text('h2', content.title) + factList(content.facts) : '';
    case 'list': {
      const items = content.items.map((item) => text('li', item));
      return items.length > 0 ? text('h2', content.title) + wrap('ul', items) : '';
    }
    case 'table':
      return table(content);
    case 'photos':
      return gallery(content);
  }
}

export function renderPdfPage(page: PdfPage): string {
  const { stamp } = page;
  const heading = wrap('div', text('h1', page.title) + text('p', page.subtitle, 'muted'));
  return [
    '<!doctype html><html lang="en">',
    wrap('head', ['<meta charset="utf-8">', text('title', page.fileTitle), wrap('style', pdfStyles)]),
    wrap('body', [
      wrap('header', text('strong', page.site) + text('span', page.kind, 'kind')),
      wrap('div', [heading, stamp ? text('span', stamp.label, `stamp ${stamp.tone}`) : ''], 'lead'),
      ...present(page.blocks).map(block),
      text('footer', page.footnote),
    ]),
    '</html>',
  ].join('');
}
