import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Ndef } from 'react-native-nfc-manager';
import { nfc } from '@/src/device/nfc';
import { nfcRadio } from '../hardware/nfc-radio';

async function read(happen: (reading: AbortController) => void) {
  const reading = new AbortController();
  const result = nfc.read('Hold the phone against the tag.', reading.signal);
  await waitFor(() => expect(nfcRadio.isListening()).toBe(true), { interval: 1 });
  happen(reading);
  return result;
}

const valuesOf = async (tag: object) =>
  ((await read(() => nfcRadio.touch(tag))) as { values?: string[] }).values;
const textRecord = (payload: number[]) => ({ tnf: Ndef.TNF_WELL_KNOWN, type: [0x54], payload });

describe('NFC', () => {
  test('gives a tag’s texts and links, then its id, and passes over other records', async () => {
    const ndefMessage = [
      Ndef.textRecord('PUMPE-Ä1'),
      Ndef.uriRecord('https://plant.example/a/1'),
      Ndef.androidApplicationRecord('com.example'),
      textRecord([0x02, 0x65, 0x6e, 0xff]),
    ];
    expect(await valuesOf({ id: '04A21B3C4D5E6F', ndefMessage })).toEqual([
      'PUMPE-Ä1',
      'https://plant.example/a/1',
      '04A21B3C4D5E6F',
    ]);
  });

  test.each([
    ['big-endian', [0x00, 0x50, 0x00, 0x31]],
    ['little-endian', [0xff, 0xfe, 0x50, 0x00, 0x31, 0x00]],
  ])('decodes %s UTF-16 text', async (_order, text) => {
    expect(await valuesOf({ ndefMessage: [textRecord([0x82, 0x65, 0x6e, ...text])] })).toEqual(['P1']);
  });

  test('an ISO 15693 id reads the same on both platforms', async () => {
    const tag = Platform.select({
      ios: { id: 'E004015012345678', tech: 'iso15693' },
      default: { id: '78563412500104E0', techTypes: ['android.nfc.tech.NfcV'] },
    });
    expect(await valuesOf(tag)).toEqual(['E004015012345678']);
  });

  test('cancelling is no error, and frees the radio for the next read', async () => {
    expect(await read(nfcRadio.userCancels)).toEqual({ outcome: 'cancelled' });
    expect(await read((reading) => reading.abort())).toEqual({ outcome: 'cancelled' });
    expect(await valuesOf({ id: '01020304' })).toEqual(['01020304']);
  });

  test('a lost tag is a failure, and iOS’s one-minute limit a timeout', async () => {
    expect(await read(() => nfcRadio.fail('NFCError:100'))).toEqual({ outcome: 'failed' });
    expect(await read(() => nfcRadio.fail('NFCError:201'))).toEqual({
      outcome: Platform.OS === 'ios' ? 'timeout' : 'failed',
    });
  });

  if (Platform.OS === 'android') {
    test('a radio that is switched off says so', async () => {
      nfcRadio.enabled = false;
      expect(await nfc.read('', new AbortController().signal)).toEqual({ outcome: 'off' });
      nfcRadio.enabled = true;
    });
  }
});
