import { act, waitFor } from '@testing-library/react-native';
import { job } from '../../../../domain/test/support/plant';
import { tapNotification, tray } from '../hardware/notifications';
import { open, press, sees, serverHolds, signIn, type } from '../support/phone';
import { server } from '../support/server';

describe('unplanned and new work', () => {
  test('an engineer records a direct history, then opens a new job from its notification', async () => {
    await signIn('erin');
    open('/history/new?assetId=pump');
    await type('What was done', 'Tightened the gland');
    await press('Sign and save');
    await serverHolds('workHistory', [{ type: 'direct', description: 'Tightened the gland' }]);

    await server.write(job('job3', 'WO-1050', { description: 'Grease the bearings' }));
    await waitFor(() => expect([...tray.keys()]).toEqual(['job3']));
    act(() => tapNotification('job3'));
    await sees('WO-1050');
  });
});
