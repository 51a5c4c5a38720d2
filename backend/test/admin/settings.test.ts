import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { trustedProxies, withStore } from '../../src/admin/settings';
import { emptyDatabase } from '../support/database';

afterEach(() => void vi.unstubAllEnvs());

test('a proxy that is not an address is refused by the name of its setting', () => {
  vi.stubEnv('MILLWRIGHT_TRUST_PROXY', '127.0.0.1, 10.0.0.0/8,::1');
  expect(trustedProxies()).toBe('127.0.0.1, 10.0.0.0/8,::1');
  vi.stubEnv('MILLWRIGHT_TRUST_PROXY', '127.0.0.1,localhost');
  expect(trustedProxies).toThrow(/^MILLWRIGHT_TRUST_PROXY: "localhost"/);
});

test.runIf(process.env.TEST_POSTGRES_URL)('a database that cannot hold all text is refused', async () => {
  const { dataDir, databaseUrl, remove } = await emptyDatabase(
    "encoding 'LATIN1' locale 'C' template template0",
  );
  onTestFinished(remove);
  vi.stubEnv('MILLWRIGHT_DATA', dataDir);
  vi.stubEnv('DATABASE_URL', databaseUrl);
  await expect(withStore(async () => {})).rejects.toThrow(/in LATIN1.*UTF8/);
});
