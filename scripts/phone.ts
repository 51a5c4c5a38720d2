import { spawn } from 'node:child_process';

import { run } from './run';

const port = process.env.MILLWRIGHT_API_PORT ?? '3000';

// A phone must reach this machine, so this serves your own data: the demo's password is public.
const api = spawn(process.execPath, ['dist/cli.js', 'serve', '--host', '0.0.0.0', '--port', port], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
try {
  await run('npx expo start --go', { cwd: 'frontend', env: { MILLWRIGHT_API_PORT: port } });
} finally {
  api.kill();
}
