import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { launchApp, pressLabels, relaunchApp } from './support/app';
import { advanceTime, device } from './support/device';
import { seedAnswers } from './support/progress';

it('writes nothing to storage on a first launch', async () => {
  await launchApp();
  await advanceTime(60_000);
  expect([...device.progressStorage.getAllKeys(), ...device.settingsStorage.getAllKeys()]).toEqual(
    [],
  );
});

it.each([
  ['new', 'Hi, I’m Pochi. Let’s learn hiragana.', '46 of 71 unlocked'],
  ['almost-unlocked', 'You know 46 hiragana well.', '46 of 71 unlocked'],
  ['unlocked', 'You know 46 hiragana well.', '71 of 71 unlocked'],
  ['mastered', 'You know all 71 hiragana!', '71 of 71 unlocked'],
])('summarizes the %s profile', async (profileName, expectedHeadline, expectedDeckSummary) => {
  seedProfile(device.progressStorage, profileName);
  await launchApp();
  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
  expect(screen.getByText(expectedDeckSummary)).toBeOnTheScreen();
});

it('has no number in the headline until a character is strong', async () => {
  seedAnswers('ああ');
  await launchApp();
  expect(screen.getByText('A good start on hiragana.')).toBeOnTheScreen();
});

it('shows the current value of each unlock condition', async () => {
  seedAnswers('ああい');
  seedAnswers('う', { correct: false });
  await launchApp();
  expect(screen.getByLabelText('Give 150 answers: 4 of 150')).toBeOnTheScreen();
  expect(screen.getByLabelText('Get 85% of your last 50 right: 75% so far')).toBeOnTheScreen();
  expect(screen.getByLabelText('Get every character right twice: 1 of 46')).toBeOnTheScreen();
});

it('marks a met unlock condition as done', async () => {
  seedProfile(device.progressStorage, 'almost-unlocked');
  await launchApp();
  expect(screen.getByLabelText('Get every character right twice: Done')).toBeOnTheScreen();
});

it('shows each script’s own deck', async () => {
  seedProfile(device.progressStorage, 'unlocked');
  await launchApp();
  await pressLabels('Katakana');
  expect(screen.getByText('46 of 71 unlocked')).toBeOnTheScreen();
});

it('remembers the selected script after a relaunch', async () => {
  await launchApp();
  await pressLabels('Katakana');
  await relaunchApp();
  expect(screen.getByLabelText('Katakana')).toBeChecked();
});
