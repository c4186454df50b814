import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

it('says so when the device settings cannot be opened', async () => {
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
