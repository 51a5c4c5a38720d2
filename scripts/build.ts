import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundleForNode } from './bundle-for-node';
import { run } from './run';

const sharedSources = ['package-lock.json', 'scripts/build.ts', 'domain/src'];
const serverSources = ['scripts/bundle-for-node.ts', 'backend/src'];
const notAppSource = /^(test|node_modules|android|ios|dist|\..*|expo-env\.d\.ts|.*\.tsbuildinfo)$/;
const appSources = readdirSync('frontend')
  .filter((name) => !notAppSource.test(name))
  .map((name) => join('frontend', name));

const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Builds a part unless it was last built from these very files and settings. */
async function buildIfStale(
  part: string,
  sources: string[],
  settings: unknown[],
  make: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = `dist/.${part}-sources`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building the ${part}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}

async function buildServer(): Promise<void> {
  rmSync('dist/server', { recursive: true, force: true });
  await bundleForNode({
    entryPoints: ['backend/src/cli.ts'],
    outdir: 'dist',
    chunkNames: 'server/[name]-[hash]',
    splitting: true,
  });
}

async function buildApp(): Promise<void> {
  await run('npx expo export --platform web --output-dir ../dist/web', { cwd: 'frontend' });
  await run('node frontend/scripts/finish-web-export.mjs dist/web');
}

// `npm ci` runs this as `prepare`. When our own scripts install, they build afterwards themselves.
if (!process.env.MILLWRIGHT_BUILD_LATER) {
  const appSettings = [process.env.MILLWRIGHT_API_URL, process.env.SENTRY_DSN];
  await buildIfStale('server', [...sharedSources, ...serverSources], [], buildServer);
  await buildIfStale('app', [...sharedSources, ...appSources], appSettings, buildApp);
}
