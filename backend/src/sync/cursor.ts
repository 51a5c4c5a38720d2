import { createHash } from 'node:crypto';

import type { Viewer } from '../accounts/sessions';

export interface Cursor {
  /** The version after which the next page starts. */
  after: number;
  /** The version at which this pull began. Nothing removed by then concerns the device. */
  since: number;
}

const bindingOf = (epoch: string, { user, site }: Viewer): string =>
  createHash('sha256').update(`${epoch} ${site.id} ${user.role}`).digest('hex').slice(0, 16);

export const formatCursor = (epoch: string, viewer: Viewer, { after, since }: Cursor): string =>
  `${bindingOf(epoch, viewer)}-${after}-${since}`;

/** Nothing, if it is malformed, of another epoch, site or role, or ahead of the site. */
export function parseCursor(
  text: string | undefined,
  { epoch, version }: { epoch: string; version: number },
  viewer: Viewer,
): Cursor | undefined {
  const [, binding, after, since] = text?.match(/^(\w+)-(\d+)-(\d+)$/) ?? [];
  if (binding !== bindingOf(epoch, viewer)) return undefined;
  const cursor = { after: Number(after), since: Number(since) };
  return Math.max(cursor.after, cursor.since) <= version ? cursor : undefined;
}
