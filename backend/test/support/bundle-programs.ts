import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { bundleForNode } from '../../../scripts/bundle-for-node';

/** Tests start these many times over, and from source each start takes seconds. */
export default async function bundlePrograms(project) {
  mkdirSync('.cache', { recursive: true });
  const outdir = resolve(mkdtempSync('.cache/programs-'));
  const entryPoints = { cli: 'backend/src/cli.ts', instance: 'backend/test/support/instance-main.ts' };
  await bundleForNode({ entryPoints, outdir, splitting: true });
  project.provide('programs', outdir);
  return () => rmSync(outdir, { recursive: true });
}
