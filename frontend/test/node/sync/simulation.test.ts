import type { PushRequest } from '@millwright/domain';
import { expect, test } from 'vitest';
import { simulate } from './support/simulation';
import type { SiteServer } from './support/site-server';

const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const runs = Number(process.env.SIMULATION_RUNS ?? 200);

test.each(Array.from({ length: runs }, (_, index) => firstSeed + index))(
  'seed %i: no work is lost or counted twice',
  (seed) => simulate(seed),
);

/** Gives each change a new id on its way in, so that the server never knows one that it has seen. */
const withoutReceipts = (server: SiteServer): SiteServer => ({
  ...server,
  async fetch(url, init) {
    if (!url.endsWith('/sync') || init.method !== 'POST') return server.fetch(url, init);
    const { changes } = JSON.parse(init.body as string) as PushRequest;
    const aliases = changes.map(({ id }) => [id, crypto.randomUUID()] as const);
    const body = aliases.reduce((text, [id, alias]) => text.replaceAll(id, alias), init.body as string);
    const response = await server.fetch(url, { ...init, body });
    const answer = aliases.reduce((text, [id, alias]) => text.replaceAll(alias, id), await response.text());
    return new Response(answer, { status: response.status });
  },
});

test('the simulation catches a broken idempotency check', async () => {
  const tenRuns = async () => {
    for (let seed = 1; seed <= 10; seed += 1) await simulate(seed, withoutReceipts);
  };
  await expect(tenRuns()).rejects.toThrow(/both applied and refused/);
});
