import type { TestProject } from 'vitest/node';

import { findPostgres, startCluster } from './postgres-cluster';

/** Vitest's global set-up for the `postgres` project. */
export async function setup(project: TestProject): Promise<() => void> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const cluster = await startCluster(programs, { durable: false });
  project.config.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
