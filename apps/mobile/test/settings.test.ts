import { screen } from '@testing-library/react-native';

import { launchApp, pressLabels, relaunchApp } from './support/app';
import { device } from './support/device';
import { answerCorrectly } from './support/practice';
import { readAttempts } from './support/progress';

const DEFAULTS = [
  ['Romaji to kana', false],
  ['Haptics', true],
  ['Speak answers', false],
  ['Share diagnostics', true],
];
const isChecked = label => screen.getByLabelText(label).props.accessibilityState.checked;

beforeEach(async () => {
  await launchApp({ appVersion: '2.3.4' });
  await pressLabels('Settings');
});

it.each(DEFAULTS)('has "%s" set to %s by default', (label, defaultValue) => {
  expect(isChecked(label)).toBe(defaultValue);
});

it.each(DEFAULTS)('keeps a change of "%s" after a relaunch', async (label, defaultValue) => {
  await pressLabels(label);
  await relaunchApp();
  await pressLabels('Settings');
  expect(isChecked(label)).toBe(!defaultValue);
});

it.each([
  ['Kana to romaji', 'kanaToRomaji'],
  ['Romaji to kana', 'romajiToKana'],
])('applies the direction "%s" to the next quiz', async (label, expectedDirection) => {
  await pressLabels(label, 'Back', 'Quiz');
  await answerCorrectly(10);
  expect(readAttempts().map(({ direction }) => direction)).toEqual(
    Array(10).fill(expectedDirection),
  );
});

it('plays no haptic once haptics are off', async () => {
  await pressLabels('Haptics', 'Back', 'Quiz');
  await answerCorrectly(1);
  expect(device.haptics.playedTypes).toEqual([]);
});

it.each(['8 s', 'Pochikana 2.3.4'])('shows "%s" for information', text => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens the Privacy screen', async () => {
  await pressLabels('What we collect');
  expect(screen.getByText(/We delete it after 90 days/)).toBeOnTheScreen();
});

it.each([
  ['KanjiVG', /Attribution-ShareAlike 3.0/],
  ['Klee One', /SIL OPEN FONT LICENSE/],
])('leads to the licence of %s', async (name, expectedText) => {
  await pressLabels('Licences', name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
