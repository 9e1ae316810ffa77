import { format } from 'node:util';
import { hideToast, useOverlays } from '../../stores/overlays';
import { discardDevice, newDevice } from './device';
import './views/screenless';

// React takes a stack trace for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 15;

require('react-native-reanimated').setUpTests();

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sheaf://${path}`,
  ...jest.requireActual('./links').fakeLinking,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer makes no native views, which the sheet and Reanimated look for.
const NO_NATIVE_VIEW = /scrollable node handle id|animatedRef is not initialized/;
const complaints = [];
for (const level of ['warn', 'error']) {
  Object.assign(console, { [level]: (...parts) => complaints.push(format(...parts)) });
}

afterEach(() => expect(complaints.splice(0).filter((text) => !NO_NATIVE_VIEW.test(text))).toEqual([]));

beforeEach(() => {
  // Real files and timers finish in their own time, so tests wait for the screen and do not flush it.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  newDevice();
  useOverlays.setState({ dialogs: [] });
  hideToast();
});

afterAll(discardDevice);
