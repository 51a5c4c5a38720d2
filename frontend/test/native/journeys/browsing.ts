import { screen } from '@testing-library/react-native';
import { setAirplaneMode } from '../hardware/netinfo';
import { open, press, sees, serverHoldsOne, signIn, type } from '../support/phone';
import { server } from '../support/server';

describe('browsing', () => {
  test('an engineer looks through Histories, More and Equipment', async () => {
    await signIn('erin');
    await server.completeJob('erin');
    open('/histories');
    expect(await screen.findByTestId('history-row')).toHaveTextContent(/Replace drive-end seal.*WO-1042/);
    open('/more');
    await sees(/Engineer.*Riverside Bakery/);
    await press(/Find equipment/);
    await press('L1 Line 1');
    await sees(/open on its components/);
  });

  test('a reading taken from Meters waits in Sync status until there is a signal', async () => {
    await signIn('erin');
    open('/meters');
    await press(/Run hours/);
    setAirplaneMode(true);
    await type('New value (h)', '1010');
    await press('Sign and save');
    open('/sync');
    await sees('Unsent');
    setAirplaneMode(false);
    await sees('Up to date');
    await serverHoldsOne('meter', { lastValue: '1010' });
  });
});
