import '../hardware/date-dialogs';
import '../hardware/network';
import '../hardware/nfc-radio';

// Without this mock, Reanimated fails to load and the bottom sheet crashes.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The preset's own answer is Expo Go, which has no NFC.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// A phone has React Native's versions of these, not Node's.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
const aborting = jest.requireActual('abort-controller/dist/abort-controller');
Object.assign(globalThis, { AbortController: aborting.AbortController, AbortSignal: aborting.AbortSignal });
jest.requireActual('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);

// And Hermes has none of these.
Reflect.deleteProperty(globalThis, 'crypto');
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
