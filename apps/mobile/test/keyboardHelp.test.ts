import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { launchApp, pressLabels } from './support/app';

async function openHelp(overrides = {}) {
  await launchApp(overrides);
  await pressLabels('Settings', 'Add a Japanese keyboard');
}

it('lists the steps for this phone’s OS', async () => {
  await openHelp();
  const expectedStep = Platform.select({
    ios: /General › Keyboard/,
    android: /Gboard › Languages/,
  });
  expect(screen.getAllByText(expectedStep)).not.toEqual([]);
});

it('opens the device settings', async () => {
  const openKeyboardSettings = jest.fn().mockResolvedValue(undefined);
  await openHelp({ openKeyboardSettings });
  await pressLabels('Open Settings');
  expect(openKeyboardSettings).toHaveBeenCalledTimes(1);
});

it('shows a snackbar when openKeyboardSettings rejects', async () => {
  await openHelp({ openKeyboardSettings: () => Promise.reject(new Error('No activity')) });
  await pressLabels('Open Settings');
  expect(screen.getByText(/Open your Settings app instead/)).toBeOnTheScreen();
});

it.each([
  ['ki', /Those are Latin letters/],
  ['か', /That’s Japanese/],
  ['かき', /You’re ready to chat/],
])('responds to %s in the practice field', async (text, expectedMessage) => {
  await openHelp();
  fireEvent.changeText(screen.getByLabelText('Try typing き'), text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('scrolls to just above the focused field once the keyboard is shown', async () => {
  await openHelp();
  // Jest's ScrollView and TextInput have no native views to measure.
  screen.UNSAFE_getAllByType(ScrollView).at(-1).props.innerViewRef.current = {};
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, onMeasure) => onMeasure(0, 600) });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }),
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 560 });
});
