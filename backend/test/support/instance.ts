import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { inject } from 'vitest';

/** The server in a process of its own, which can be killed. */
export async function startInstance({
  dataDir,
  databaseUrl = '',
}: {
  dataDir: string;
  databaseUrl?: string;
}) {
  const child = fork(join(inject('programs'), 'instance.js'), [dataDir, databaseUrl]);
  const exited = once(child, 'exit');
  const [apiUrl] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  return {
    apiUrl: apiUrl as string,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
