import { quoted } from '../cells/cell-problem';
import type { Columns } from '../cells/columns';
import { wordKey } from '../cells/text';
import { type Sheet, shownIn } from '../sheets/sheet';
import { importLimits } from './limits';

export interface Header {
  sheet: Sheet;
  rowNumber: number;
  /** Every heading, as the file has it. */
  headings: string[];
  /** Where each of our columns is. */
  places: Map<string, number>;
}

export interface HeaderOptions {
  /** Each is "Their column=ours". */
  map?: string[];
  sheet?: string;
}

interface Candidate extends Omit<Header, 'places'> {
  /** Our name for each heading that we know. */
  names: (string | undefined)[];
  score: number;
  failure?: unknown;
}

/** Our columns by the headings that stand for them. */
function namesByHeading(columns: Columns, mappings: readonly string[]): Map<string, string> {
  const ours = new Map(Object.keys(columns).map((name) => [wordKey(name), name]));
  const mapped = new Map<string, string>();
  for (const mapping of mappings) {
    const [, theirs = '', target = ''] = /^(.+)=([^=]*)$/s.exec(mapping) ?? [];
    const name = ours.get(wordKey(target));
    if (!name)
      throw new Error(
        `--map ${quoted(mapping)} must be "Their column=ours", where ours is one of: ${[...ours.values()].join(', ')}.`,
      );
    if (mapped.has(headingKey(theirs))) throw new Error(`--map names the column ${quoted(theirs)} twice.`);
    mapped.set(headingKey(theirs), name);
  }
  const taken = new Set(mapped.values());
  return new Map([...[...ours].filter(([, name]) => !taken.has(name)), ...mapped]);
}

const headingKey = (heading: string): string => wordKey(heading) || heading.trim();

/** The row near the top that names most of our columns. */
async function bestRowOf(sheet: Sheet, known: Map<string, string>): Promise<Candidate> {
  let best: Candidate = { sheet, rowNumber: 0, headings: [], names: [], score: 0 };
  let seen = 0;
  try {
    for await (const { number, cells } of sheet.rows()) {
      const headings = Array.from(cells, (cell) => shownIn(cell ?? '').trim());
      const names = headings.map((heading) => known.get(headingKey(heading)));
      const score = new Set(names.filter(Boolean)).size;
      const isFirstText = !best.headings.some(Boolean);
      if (score > best.score || isFirstText) best = { sheet, rowNumber: number, headings, names, score };
      if (++seen > importLimits.rowsAboveHeader) break;
    }
  } catch (failure) {
    // Text split at the wrong separator often fails, which matters only if nothing else reads.
    return { ...best, failure };
  }
  return best;
}

function choose(candidates: Candidate[], kindName: string, wanted: string | undefined): Candidate {
  const named = (name: string): Candidate | undefined =>
    candidates.find(({ sheet }) => sheet.name !== undefined && wordKey(sheet.name) === wordKey(name));
  const namesOf = (some: Candidate[]): string => some.flatMap(({ sheet }) => sheet.name ?? []).join(', ');

  const chosen = named(wanted ?? kindName);
  if (wanted && !chosen)
    throw new Error(`The file has no sheet ${quoted(wanted)}. Its sheets: ${namesOf(candidates) || 'none'}.`);
  if (chosen) return chosen;

  const [best] = candidates.toSorted(
    (a, b) => b.score - a.score || Number(!!b.failure) - Number(!!a.failure),
  );
  if (!best) throw new Error('The workbook has no visible sheet.');
  const rivals = candidates.filter(({ sheet, score }) => sheet.name && score > 1 && score >= best.score / 2);
  if (rivals.length > 1)
    throw new Error(`Several sheets could hold ${kindName}: ${namesOf(rivals)}. Choose one with --sheet.`);
  return best;
}

/** A shorter name is one letter from too many other words, as sop is from shop. */
const shortestMisspelt = 6;

function isSlipFor(heading: string, name: string): boolean {
  const [short = '', long = ''] = [wordKey(heading), wordKey(name)].sort((a, b) => a.length - b.length);
  if (long.length !== short.length + 1) return false;
  if (name.length < shortestMisspelt) return long === `${short}s`;
  return [...long].some((_, place) => long.slice(0, place) + long.slice(place + 1) === short);
}

/** Passed over like any extra column, a misspelt one would leave a warning out, or a leaver active. */
function refuseSlips(unknownHeadings: string[], absentNames: string[]): void {
  for (const heading of unknownHeadings) {
    const name = absentNames.find((absent) => isSlipFor(heading, absent));
    if (name)
      throw new Error(
        `The column ${quoted(heading)} looks like ${name}. If it is, add --map ${quoted(`${heading}=${name}`)}. If not, rename it.`,
      );
  }
}

export async function findHeader(
  sheets: readonly Sheet[],
  kind: { name: string; columns: Columns },
  options: HeaderOptions,
): Promise<Header> {
  const known = namesByHeading(kind.columns, options.map ?? []);
  const candidates: Candidate[] = [];
  for (const sheet of sheets) candidates.push(await bestRowOf(sheet, known));
  const { sheet, rowNumber, headings, names, failure } = choose(candidates, kind.name, options.sheet);
  if (failure) throw failure;

  const places = new Map<string, number>();
  for (const [place, name] of names.entries()) {
    if (!name) continue;
    const earlier = places.get(name);
    if (earlier !== undefined)
      throw new Error(
        `Row ${rowNumber}: columns ${earlier + 1} and ${place + 1} are both ${name}. Keep one.`,
      );
    places.set(name, place);
  }

  const found = `Row ${rowNumber} has: ${headings.filter(Boolean).slice(0, 40).map(quoted).join(', ') || 'nothing'}.`;
  for (const mapping of options.map ?? []) {
    const theirs = mapping.slice(0, mapping.lastIndexOf('='));
    if (!headings.some((heading) => headingKey(heading) === headingKey(theirs)))
      throw new Error(`--map names ${quoted(theirs)}, but the file has no such column. ${found}`);
  }
  const absent = Object.keys(kind.columns).filter((name) => !places.has(name));
  const missing = absent.filter((name) => kind.columns[name]?.need === 'always');
  if (missing.length > 0)
    throw new Error(
      `The file has no column named ${missing.join(' or ')}. ${found} ` +
        `Rename a column, or add --map "Their column=${missing[0]}".`,
    );
  const unknown = headings.filter((_, place) => !names[place]);
  refuseSlips(unknown, absent);
  return { sheet, rowNumber, headings, places };
}
