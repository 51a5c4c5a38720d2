// Adds a service worker to a web export, so that the app opens with no network.
// Usage: node write-service-worker.mjs FOLDER
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds the web export.');

const { warnings } = await generateSW({
  swDest: join(folder, 'service-worker.js'),
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico}'],
  // Workbox skips node_modules by default, and that is where Expo puts the icon font.
  globIgnores: ['service-worker.js'],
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
