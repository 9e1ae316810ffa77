import { hideToast, useOverlays } from '../../stores/overlays';
import { discardDevice, newDevice } from './device';

require('react-native-reanimated').setUpTests();

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sheaf://${path}`,
  addEventListener: () => ({ remove() {} }),
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.clearAllMocks();
  newDevice();
  useOverlays.setState({ dialogs: [] });
  hideToast();
});

afterAll(discardDevice);
