import { afterEach, expect, test, vi } from 'vitest';
import { createApi } from '@/src/api/client';
import { serverUrlOf } from '@/src/api/server-address';
import { tick } from '../../../../domain/test/support/intents';

const apiOn = (fetch: (url: string, init: RequestInit) => Promise<Response>) =>
  createApi({ serverUrl: 'http://localhost/api', fetch });
const problem = JSON.stringify({ error: { code: 'some_code', message: 'Some words' } });

afterEach(() => void vi.useRealTimers());

test.each([
  [200, '<html>Accept the terms</html>', 'notOurServer'],
  [200, JSON.stringify({ results: [], epoch: 'e', version: 1 }), 'notOurServer'],
  [401, '<html>Sign in to the Wi-Fi</html>', 'notOurServer'],
  [401, problem, 'unauthorized'],
  [403, problem, 'rejected'],
  [502, 'Bad gateway', 'serverError'],
])('a push answered by %i %s fails as %s', async (status, body, kind) => {
  const api = apiOn(async () => new Response(body, { status }));
  await expect(api.push({ changes: [tick('job1~0')] })).rejects.toMatchObject({ failure: { kind } });
});

test('a server that never answers is a timeout', async () => {
  vi.useFakeTimers();
  const api = apiOn((_url, { signal }) => new Promise((_, fail) => signal?.addEventListener('abort', fail)));
  const outcome = api.pull(undefined).catch((error: unknown) => error);
  await vi.runAllTimersAsync();
  expect(await outcome).toMatchObject({ failure: { kind: 'timeout' } });
});

test.each([
  [' Plant.Example.com/ ', 'https://plant.example.com/api'],
  ['https://example.com/millwright/api/', 'https://example.com/millwright/api'],
  ['localhost:4000', 'http://localhost:4000/api'],
  ['192.168.1.20:4000/api', 'http://192.168.1.20:4000/api'],
  ['ftp://example.com', undefined],
  ['', undefined],
])('the address "%s" means %s', (typed, url) => expect(serverUrlOf(typed)).toBe(url));
