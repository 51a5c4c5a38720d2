import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { findPostgres } from './scripts/postgres-cluster.ts';

// Generous, since CI runs other checks on the same two cores. No test depends on speed.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };
const backend = { include: ['backend/test/**/*.test.ts'], ...patience };
const onPostgres = {
  test: { name: 'postgres', globalSetup: 'scripts/postgres-test-setup.ts', env: {}, ...backend },
};

export default defineConfig({
  test: {
    globalSetup: 'backend/test/support/bundle-programs.ts',
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'], isolate: false, ...patience } },
      { test: { name: 'backend', ...backend } },
      ...(findPostgres() ? [onPostgres] : []),
      {
        resolve: { alias: { '@/': fileURLToPath(new URL('frontend/', import.meta.url)) } },
        test: { name: 'frontend', include: ['frontend/test/node/**/*.test.ts'], ...patience },
      },
    ],
  },
});
