// One file, because loading the whole app is what takes the time.
import { cleanup } from '@testing-library/react-native';
import { signOut } from '@/src/data/session-actions';
import { disk } from './hardware/async-storage';
import { setAirplaneMode } from './hardware/netinfo';
import './journeys/browsing';
import './journeys/complete-job';
import './journeys/histories';
import './journeys/new-work';
import './journeys/planning';
import './journeys/reporting';
import './journeys/scanning';
import './journeys/stock';
import { server } from './support/server';

// It would connect to Expo's development server.
jest.mock('@dev-plugins/react-query', () => ({ useReactQueryDevTools: () => undefined }));

// The sheet's sliding runs on the UI thread, which Jest lacks. Its content is real.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Nothing has a size here, and a list draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

const errors = jest.spyOn(console, 'error').mockImplementation();

beforeEach(() => {
  // The network updates the screens whenever it likes, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  setAirplaneMode(false);
  await signOut();
  disk.clear();
  expect(errors.mock.calls.map((parts) => parts.join(' ').slice(0, 500))).toEqual([]);
});

afterAll(server.stop);
