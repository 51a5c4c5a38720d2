// Run after `expo export -p web`: trims the first load, and adds the service worker that opens the app offline.
// Usage: node finish-web-export.mjs FOLDER
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds the web export.');

// Expo loads all code that two lazy screens share before the first screen, which needs none of it.
// src/features/shell/shared-chunk.web.ts finds it by this tag and loads it with the first lazy screen.
const page = join(folder, 'index.html');
const sharedChunk = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/;
const html = await readFile(page, 'utf8');
await writeFile(page, html.replace(sharedChunk, '<template id="shared-chunk" data-src="$1"></template>'));

const { warnings } = await generateSW({
  swDest: join(folder, 'service-worker.js'),
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico}'],
  // Workbox skips node_modules by default, and that is where Expo puts the icon font.
  // Without a DSN, the crash reporter's 1.2 MB is never loaded.
  globIgnores: ['service-worker.js', ...(process.env.SENTRY_DSN ? [] : ['**/sentry-*.js'])],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|demo|labels)\b/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // An open page has already loaded all its code, so a new version can take over for the next start.
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

// The server sends these as they are, where it would otherwise compress a script for each phone that asks.
for (const name of await readdir(folder, { recursive: true })) {
  const file = join(folder, name);
  if (/\.(js|ttf|wasm)$/.test(name)) await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
}
