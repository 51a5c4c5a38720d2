import { fireEvent, screen, within } from '@testing-library/react-native';
import { imageFile } from '../hardware/image-manipulator';
import { launchImageLibraryAsync } from '../hardware/pickers';
import { open, press, sees, serverHolds, serverHoldsOne, showBarcode, signIn, type } from '../support/phone';

describe('reporting', () => {
  test('a requester scans an asset, reports a fault with two photos, and inspects it', async () => {
    await signIn('rita');
    open('/request/new');
    await press('Scan asset tag');
    await showBarcode('TAG-PUMP');
    await sees(/P-101 Feed pump/);
    await type('Description', 'Water on the floor');
    const assets = [1, 2].map(() => ({ uri: imageFile({ width: 3024, height: 4032 }) }));
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
    await press('Choose photos');
    await sees('2 of 5');
    await press('Sign and submit');
    await sees('Submitted');
    await serverHolds('workRequest', [
      { assetId: 'pump', photoKeys: [expect.any(String), expect.any(String)] },
    ]);
    await press('Photo 2');
    await sees('Photo 2 of 2');
    await press('Close');

    open('/inspection/new?assetId=pump');
    for (const check of ['Guards are in place', 'No leaks under the machine']) {
      fireEvent.press(within(await screen.findByLabelText(check)).getByRole('radio', { name: 'Pass' }));
    }
    await press('Sign and save');
    await serverHolds('inspection', [{ answers: [{ result: 'pass' }, { result: 'pass' }] }]);
  });

  test('a reading past the trigger raises a job', async () => {
    await signIn('erin');
    open('/meter/hours');
    await type('New value (h)', '1010');
    await press('Sign and save');
    await sees(/raised WO-\d+/);
    await serverHoldsOne('meter', { lastValue: '1010', nextTriggerAt: '1500' });
  });
});
