import { assets } from './assets';
import { histories } from './histories';
import { jobs } from './jobs';
import type { Kind, KindDescription } from './kind';
import { meters } from './meters';
import { parts } from './parts';
import { sites } from './sites';
import { sops } from './sops';
import { stock } from './stock';
import { stores } from './stores';
import { users } from './users';

const catalogued = [sites, users, stores, sops, assets, parts, stock, meters, jobs] as unknown as Kind[];

/** In the order in which they refer to each other. */
export const kinds: readonly KindDescription[] = [...catalogued, histories];

export function kindNamed(name: string): KindDescription {
  const kind = kinds.find((candidate) => candidate.name === name.toLowerCase());
  if (!kind)
    throw new Error(`"${name}" is not a kind. The kinds are: ${kinds.map((one) => one.name).join(', ')}.`);
  return kind;
}

export const isCatalogued = (kind: KindDescription): kind is Kind => 'apply' in kind;

const needs = { always: ' (needed)', 'when new': ' (needed when new)' };

export const columnsHelp = (): string =>
  kinds
    .flatMap(({ name, about, columns }) => [
      `\n${name}: ${about}`,
      ...Object.entries(columns).map(
        ([heading, column]) =>
          `  ${heading.padEnd(17)}${column.about}${column.need ? needs[column.need] : ''}`,
      ),
    ])
    .join('\n');
