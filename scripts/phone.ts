import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { run } from './run';

const port = process.env.MILLWRIGHT_API_PORT ?? '3000';

// A phone must reach this machine, so this serves your own data: the demo's password is public.
const api = spawn(process.execPath, ['dist/cli.js', 'serve', '--host', '0.0.0.0', '--port', port], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
api.stdout.pipe(process.stdout);
// Expo's own output would bury the reason why the API could not start.
await Promise.race([once(api.stdout, 'data'), once(api, 'exit')]);
if (api.exitCode) process.exit(api.exitCode);

try {
  await run('npx expo start --go', { cwd: 'frontend', env: { MILLWRIGHT_API_PORT: port } });
} finally {
  api.kill();
}
