import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as turn } from 'node:timers/promises';
import { crashReports } from '@/src/device/crash-reports';
import { expoConfig } from './hardware/constants';
import { setAirplaneMode } from './hardware/netinfo';

let mockSdkLoaded = false;
jest.mock('@sentry/react-native', () => {
  mockSdkLoaded = true;
  return jest.requireActual('@sentry/react-native');
});

const sentry = createServer(async (request, response) => {
  const envelope = await text(request);
  response.end('{}');
  sentry.emit('envelope', envelope);
});

async function reported(act: () => void) {
  const arrival = once(sentry, 'envelope');
  act();
  const [envelope] = await arrival;
  return { envelope, event: JSON.parse(envelope.split('\n')[2]) };
}

beforeAll(() => once(sentry.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => sentry.close());

test('without a DSN the SDK is never loaded', async () => {
  crashReports.start();
  crashReports.reportError(new Error('Unheard'));
  await turn();
  expect(mockSdkLoaded).toBe(false);
});

describe('with a DSN', () => {
  beforeAll(() => {
    expoConfig.current = { extra: { sentryDsn: `http://key@127.0.0.1:${sentry.address().port}/1` } };
    const user = { id: 'user-1', role: 'engineer', name: 'Erin Engineer', email: 'erin@plant.example' };
    crashReports.setUser(user);
  });

  test('a sync failure is tagged with the user’s id and role, and nothing else about them', async () => {
    const { envelope, event } = await reported(() =>
      crashReports.reportSyncFailure({ code: 'not_enough_stock', entity: 'partLine', op: 'create' }),
    );
    expect(event).toMatchObject({
      message: 'Sync failed: not_enough_stock',
      tags: { role: 'engineer', entity: 'partLine' },
    });
    expect(event.user).toEqual({ id: 'user-1' });
    expect(envelope).not.toMatch(/erin/i);
  });

  test('an unhandled error is reported', async () => {
    const { event } = await reported(() =>
      ErrorUtils.getGlobalHandler()(new TypeError('Nobody caught this'), false),
    );
    expect(event.exception.values).toMatchObject([{ type: 'TypeError', value: 'Nobody caught this' }]);
  });

  test.each([
    ['a payload', new Error('Could not send {"note":"hunter2"}')],
    ['a token', new Error('Refused Bearer hunter2')],
    ['a password', new Error('Bad login, password=one hunter2')],
    ['a photo', new Error('Cannot decode data:image/jpeg;base64,hunter2')],
    ['an address', new Error('No user hunter2@plant.example')],
    ['a cause', new Error('Saving failed', { cause: new SyntaxError('Unexpected "hunter2"') })],
    ['a thrown object', { password: 'hunter2' }],
  ])('%s never leaves the device', async (_secret, thrown) => {
    const { envelope, event } = await reported(() => crashReports.reportError(thrown));
    expect(event.exception.values).not.toHaveLength(0);
    expect(envelope).not.toContain('hunter2');
  });

  test('an event is dropped when Sentry is unreachable', async () => {
    setAirplaneMode(true);
    crashReports.reportSyncFailure({ code: 'while_offline' });
    await turn();
    await jest.requireMock('@sentry/react-native').flush();
    setAirplaneMode(false);
    const { event } = await reported(() => crashReports.reportSyncFailure({ code: 'back_online' }));
    expect(event.message).toBe('Sync failed: back_online');
  });
});
