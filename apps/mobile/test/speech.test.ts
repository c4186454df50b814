import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchApp, pressLabels } from './support/app';
import { device } from './support/device';
import { MODE_CASES } from './support/practice';
import { seedSettings } from './support/settings';

const LISTEN_PATHS = [
  ['the character sheet', ['Progress', /^あ,/, 'Listen']],
  ['the focus sheet', ['Start with あいうえお', 'Listen to あ, a']],
  ['Settings', ['Settings', 'Speak answers']],
];

it.each(LISTEN_PATHS)('speaks from %s', async (_name, labels) => {
  await launchApp();
  await pressLabels(...labels);
  expect(device.speechSynthesizer.requestedTexts).toEqual(['ア']);
});

it.each(LISTEN_PATHS)('says in %s how to add a missing Japanese voice', async (_name, labels) => {
  device.speechSynthesizer.result = 'noJapaneseVoice';
  await launchApp();
  await pressLabels(...labels);
  expect(
    screen.getByText(Platform.select({ ios: /Voices › Japanese/, android: /Text-to-speech/ })),
  ).toBeOnTheScreen();
});

it('reports a failure of the speech engine', async () => {
  device.speechSynthesizer.result = 'failure';
  await launchApp();
  await pressLabels('Settings', 'Speak answers');
  expect(screen.getByText('Couldn’t play the sound')).toBeOnTheScreen();
});

describe.each(MODE_CASES)('in the $mode', ({ launchSession, giveCorrectAnswer }) => {
  it('is silent by default', async () => {
    await launchSession();
    await giveCorrectAnswer();
    expect(device.speechSynthesizer.requestedTexts).toEqual([]);
  });

  it('speaks the answer only once it is graded', async () => {
    seedSettings({ speech: true });
    await launchSession('は');
    expect(device.speechSynthesizer.requestedTexts).toEqual([]);
    await giveCorrectAnswer();
    expect(device.speechSynthesizer.requestedTexts).toEqual(['ハ']);
  });
});
