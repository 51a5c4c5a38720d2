import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'millwright-admin-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

export const scratchPath = (extension = '') => join(folder, `${randomUUID()}${extension}`);

export function fileOf(content: string | Buffer, extension = '.csv') {
  const path = scratchPath(extension);
  writeFileSync(path, content);
  return path;
}
