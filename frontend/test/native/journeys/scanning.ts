import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { permission } from '../hardware/camera';
import { notificationAsync } from '../hardware/haptics';
import { nfcRadio } from '../hardware/nfc-radio';
import { press, sees, showBarcode, signIn, type } from '../support/phone';

describe('scanning', () => {
  afterEach(() => Object.assign(permission, { granted: true, canAskAgain: true }));

  test('the camera, NFC and a handheld reader each open their asset', async () => {
    await signIn('erin');
    await press('Scan a tag');
    await press('Turn torch on');
    expect(screen.getByTestId('camera').props.enableTorch).toBe(true);

    for (let frame = 0; frame < 3; frame++) await showBarcode('TAG-SEPARATOR');
    await sees('Tag not recognised');
    await showBarcode('TAG-COMPRESSOR');
    await sees('AC-1 Compressor');
    expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();

    act(() => router.back());
    await press('Tap NFC');
    await waitFor(() => expect(nfcRadio.isListening()).toBe(true));
    nfcRadio.touch({ id: '04A21B3C4D5E6F' });
    await sees('P-101 Feed pump');

    act(() => router.back());
    const reader = await screen.findByTestId('scanner-reader', { includeHiddenElements: true });
    expect(reader.props.showSoftInputOnFocus).toBe(false);
    fireEvent.changeText(reader, ']C1TAG-STANDBY');
    await sees('P-102 Standby pump');
  });

  test('a blocked camera leads to Settings and to typing', async () => {
    Object.assign(permission, { granted: false, canAskAgain: false });
    await signIn('erin');
    await press('Scan a tag');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await press('Enter code');
    await press('Submit');
    await sees(/Enter the code that is printed/);
    await type('Tag code', ' tag-pump ');
    await press('Submit');
    await sees('P-101 Feed pump');
  });
});
