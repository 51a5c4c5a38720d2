import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from '../hardware/sharing';
import { open, press, serverHolds, signIn } from '../support/phone';
import { server } from '../support/server';

describe('histories', () => {
  test('a supervisor shares a job sheet and approves the history', async () => {
    await signIn('sam');
    await server.completeJob('erin');
    open('/approvals');
    await press(/Replace drive-end seal/);
    await press('Job sheet PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('WO-1042');
    await press('Approve');
    await serverHolds('workHistory', [{ status: 'approved', approvedBy: 'sam' }]);
  });
});
