import { randomInt } from 'node:crypto';

import { tagKey } from '@millwright/domain';

import { quoted } from '../cells/cell-problem';
import type { Plan } from './kind';

export const taggedEntities = ['asset', 'meter', 'part'] as const;

/** No 0, O, 1, I or L, which are mistaken for each other when a tag is typed. */
const tagLetters = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Twelve random letters, about 59 bits, so that knowing one tag tells nothing of another. */
export function newTag(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => tagLetters[randomInt(tagLetters.length)]).join('');
  return [group(), group(), group()].join('-');
}

/** Checked once every row is in, so that a file can pass a tag from one record to another. */
export function checkTags({ catalogue, problems }: Plan, rowOf: ReadonlyMap<string, number>): void {
  const tagged = taggedEntities
    .flatMap((entity) =>
      catalogue.all(entity).map((placed) => ({ ...placed, entity, row: rowOf.get(placed.record.id) })),
    )
    .sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  const owners = new Map<string, (typeof tagged)[number]>();
  for (const holder of tagged) {
    for (const tag of holder.record.tagValues) {
      const key = `${holder.siteId} ${tagKey(tag)}`;
      const owner = owners.get(key) ?? holder;
      owners.set(key, owner);
      if (!holder.row) continue;
      if (tagKey(tag) === '') problems.add(holder.row, 'tags', `${quoted(tag)} is only a reader's prefix`);
      else if (owner !== holder)
        problems.add(
          holder.row,
          'tags',
          `${quoted(tag)} is already the tag of ${owner.entity} ${owner.record.code}`,
        );
    }
  }
}
