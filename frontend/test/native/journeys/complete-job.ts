import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { authenticateAsync, failNextPrompt, getEnrolledLevelAsync, SecurityLevel } from '../hardware/lock';
import { setAirplaneMode } from '../hardware/netinfo';
import { open, press, sees, serverHolds, serverHoldsOne, showBarcode, signIn, type } from '../support/phone';
import { server } from '../support/server';

describe('completing a job', () => {
  test('an engineer signs in, does the work, scans, signs, and a history awaits approval', async () => {
    await signIn('erin');
    await press(/Open jobs/);
    await press(/WO-1042/);
    await sees(/Isolate at panel MCC-4/);

    fireEvent.press(await screen.findByTestId('job-timer'));
    await sees(/^Running/);
    await press(/^Isolate and lock off/, 'checkbox');
    await sees('1 mandatory task left');
    await press('Complete');
    await sees('Finish first: Fit new seal');
    await press(/^Fit new seal/, 'checkbox');

    fireEvent.press(screen.getByTestId('job-downtime'));
    await press('Other', 'radio');
    await type('Downtime in minutes', '45');
    await press('Save downtime');
    await sees('45 min');

    await press('Complete');
    await showBarcode('TAG-STANDBY');
    await sees('Wrong asset');
    await showBarcode('TAG-PUMP');

    failNextPrompt('user_cancel');
    await type('Cause', 'Seal worn');
    await press('Sign and complete');
    await sees(/Not signed, so nothing was saved/);
    await serverHolds('workHistory', []);
    await serverHolds('timer', [{ parentId: 'job1' }]);

    await press('Sign and complete');
    await sees('Received');
    if (Platform.OS === 'ios') {
      for (const words of ['Finish first: Fit new seal', 'Wrong asset', 'Saved on this device'])
        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(words, {
          queue: true,
        });
    }
    await serverHolds('workHistory', [
      {
        status: 'pending_approval',
        workOrderId: 'job1',
        downtimeMinutes: 45,
        cause: 'Seal worn',
        signatures: [{ userId: 'erin', method: 'device', confirmation: { method: 'camera' } }],
      },
    ]);
    await serverHolds('timeEntry', [{ userId: 'erin', labourRate: '40.00' }]);
    await serverHoldsOne('user', { id: 'erin', biometricEnrolled: true });
  });

  test('offline, only a verified prompt signs, a double tap signs once, and a photo follows on reconnecting', async () => {
    await signIn('erin');
    await server.tickTasks('eddie');
    open('/job/job1');
    await sees('1 optional task left');
    setAirplaneMode(true);

    await press('Take photo');
    await press('Take this photo');
    await screen.findByRole('button', { name: 'Photo 1' });
    await press('Complete');
    await showBarcode('TAG-PUMP');

    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    await press('Sign and complete');
    await sees(/no screen lock, so it cannot sign/);
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    for (const [error, words] of [
      ['lockout', /Too many tries/],
      ['timeout', /timed out/],
      ['authentication_failed', /not recognised/],
      ['not_available', /could not check who you are/],
    ] as const) {
      failNextPrompt(error);
      await press('Sign and complete');
      await sees(words);
    }

    authenticateAsync.mockClear();
    const sign = await screen.findByRole('button', { name: 'Sign and complete', disabled: false });
    fireEvent.press(sign);
    fireEvent.press(sign);
    await sees('Saved on this device');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    await serverHolds('workHistory', []);

    setAirplaneMode(false);
    await sees('Received');
    await serverHolds('workHistory', [{ status: 'pending_approval' }]);
    await serverHolds('attachment', [{ name: 'photo.jpg', uploaded: true }]);
  });
});
