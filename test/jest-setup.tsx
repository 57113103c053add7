import { afterEach, beforeEach, jest } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native';
import { resetAppGroup } from './support/expo-widgets-module';
import { installFreshDevice, uninstallDevice } from './support/node-device';

// Only the device is stood in for. Everything above it is the app's own code, on real SQLite.
jest.mock('@/platform/device', () => jest.requireActual('./support/node-device'));
jest.mock('@/platform/reference', () => jest.requireActual('./support/reference-files'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../node_modules/expo-widgets/build/ExpoWidgets', () =>
  jest.requireActual('./support/expo-widgets-module'),
);
// LegendList shows no rows until it has been measured, and nothing is measured here.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

// A screen's code is compiled when it is first opened.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // The app runs on real timers and real SQLite, so its updates come outside `act` by design.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetAppGroup();
  await installFreshDevice();
});

afterEach(async () => {
  await cleanup();
  await uninstallDevice();
  jest.useRealTimers();
});
