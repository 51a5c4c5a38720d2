import { defaultServerUrl } from '@/src/device/app-config';
import '@/src/device/connectivity';
import { expoConfig } from '../hardware/constants';
import { configuration } from '../hardware/netinfo';

describe('finding the server', () => {
  test.each([
    [{ extra: { apiUrl: 'https://cmms.example/api' }, hostUri: '10.0.0.5:8081' }, 'https://cmms.example/api'],
    [{ extra: { apiPort: '3000' }, hostUri: '10.0.0.5:8081' }, 'http://10.0.0.5:3000/api'],
    [{ extra: { apiPort: '3000' } }, ''],
  ])('%j starts Sign-in at "%s"', (config, address) => {
    expoConfig.current = config;
    expect(defaultServerUrl()).toBe(address);
  });

  test('no outside host is probed to learn whether there is a network', () => {
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });
});
