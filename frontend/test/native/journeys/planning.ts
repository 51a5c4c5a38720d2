import { open, press, sees, serverHoldsOne, showBarcode, signIn, type } from '../support/phone';
import { server } from '../support/server';

describe('planning', () => {
  test('a supervisor creates a job and reassigns it', async () => {
    await signIn('sam');
    open('/planning');
    await press('New job');
    await press('Scan asset tag');
    await showBarcode('TAG-PUMP');
    await sees(/P-101 Feed pump/);
    await type('Description', 'Service the pump');
    await press('Erin Walsh');
    await press('Sign and create');
    await serverHoldsOne('workOrder', { description: 'Service the pump', assigneeIds: ['erin'] });

    open('/planning');
    await press(/Service the pump/);
    await press('Erin Walsh');
    await press('Nina Novak');
    await press('Sign and save');
    await serverHoldsOne('workOrder', { description: 'Service the pump', assigneeIds: ['nina'] });
  });

  test('a supervisor accepts a request', async () => {
    await signIn('sam');
    await server.requestWork('rita', 'Guard rattles');
    open('/planning');
    await press('Requests 1', 'radio');
    await press(/Guard rattles/);
    await press('Eddie Okafor');
    await press('Sign and accept');
    await serverHoldsOne('workOrder', { description: 'Guard rattles', assigneeIds: ['eddie'] });
  });
});
