import { NativeModules, Platform } from 'react-native';

// The native half of react-native-nfc-manager. Its JavaScript half, with the NDEF decoders, is real.

let pending: ((error?: string) => void) | undefined;
let presentTag: object | undefined;

function endRequest(error?: string) {
  pending?.(error);
  pending = undefined;
}

export const nfcRadio = {
  enabled: true,
  isListening: () => pending !== undefined,
  touch(tag: object) {
    presentTag = tag;
    endRequest();
  },
  fail: endRequest,
  userCancels: () => endRequest(Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled'),
};

const answer =
  (result: () => unknown) =>
  (...parameters) =>
    parameters.at(-1)(null, result());

NativeModules.NfcManager = {
  start: answer(() => undefined),
  isSupported: answer(() => true),
  isEnabled: answer(() => nfcRadio.enabled),
  hasTagEventRegistration: answer(() => true),
  getTag: answer(() => presentTag),
  cancelTechnologyRequest: answer(nfcRadio.userCancels),
  requestTechnology(_technologies, _options, callback) {
    if (pending) callback('You can only issue one request at a time');
    else pending = callback;
  },
  addListener() {},
  removeListeners() {},
};
