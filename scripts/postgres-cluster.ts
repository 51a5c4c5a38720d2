import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** Debian keeps the server's programs off the PATH, a folder per version. */
const debianHome = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const debian = existsSync(debianHome)
    ? readdirSync(debianHome).map((version) => join(debianHome, version, 'bin'))
    : [];
  const folders = [...debian.reverse(), ...(process.env.PATH ?? '').split(delimiter)];
  return folders.find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'pg_ctl')));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

export interface Cluster {
  url: string;
  stop(): void;
}

/** A throwaway cluster on loopback, for tests and benchmarks. */
export async function startCluster(programs: string, { durable }: { durable: boolean }): Promise<Cluster> {
  const home = mkdtempSync(join(tmpdir(), 'millwright-postgres-'));
  const owner = clusterOwner();
  if (owner.uid !== undefined && owner.gid !== undefined) chownSync(home, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', join(home, 'data'), ...args], {
      ...owner,
      cwd: home,
      stdio: 'pipe',
    });
  };

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${home} -c max_connections=200 ${durable ? '' : '-c fsync=off'}`;
  run('initdb', '--username=millwright', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', 'start', '--wait', '--log', join(home, 'log'), '--options', settings);

  return {
    url: `postgres://millwright@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(home, { recursive: true });
    },
  };
}
