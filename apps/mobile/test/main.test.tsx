import './nativeFakes/install';

import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { Main } from '../src/main';
import { pressElement, pressLabels } from './support/app';
import { advanceTime } from './support/device';

beforeEach(async () => {
  render(<Main />);
  await advanceTime(0);
});

it('opens on Home', () => {
  expect(screen.getByTestId('start-quiz')).toBeOnTheScreen();
});

it('hides the splash screen', () => {
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

it('shows the native app version in Settings', async () => {
  await pressLabels('Settings');

  expect(
    screen.getByText(NativeModules.RNDeviceInfo.appVersion, { exact: false }),
  ).toBeOnTheScreen();
});

it("shows the store's prices in the tip jar", async () => {
  await pressLabels('Settings', 'Tip jar');

  expect(screen.getByLabelText('Small tip, ¥160')).toBeOnTheScreen();
});

it('plays a native haptic for a quiz answer', async () => {
  await pressElement(screen.getByTestId('start-quiz'));

  await pressElement(screen.getAllByTestId('quiz-option')[0]);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledTimes(1);
});
