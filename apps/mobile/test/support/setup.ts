import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { setUpTests } from 'react-native-reanimated';

import { resetDevice } from './device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
setupAllComponents();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:20:00Z') });
  jest.clearAllMocks();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
  resetDevice();
  // React and the libraries report misuse on the console.
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      throw new Error(`Unexpected console.${method}: ${format(...values)}`);
    });
  }
});
