import { screen } from '@testing-library/react-native';

import { launchApp, pressLabels } from './support/app';
import { seedAnswers } from './support/progress';

async function openCharacter(kana, scriptLabel = 'Hiragana') {
  await launchApp();
  await pressLabels(scriptLabel, 'Progress', new RegExp(`^${kana},`));
}

it('shows accuracy, attempts and best time for each mode', async () => {
  seedAnswers('ぬぬぬ', { responseMs: 900 });
  seedAnswers('ぬ', { correct: false });
  await openCharacter('ぬ');
  expect(
    screen.getByLabelText('Quiz: Accuracy 75%, Attempts 4, Best time 0.9 s'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Chat: Accuracy –, Attempts 0, Best time –')).toBeOnTheScreen();
});

it.each([
  ['ぬ', 'No answers yet'],
  ['が', 'Not in your deck yet'],
])('explains why %s has no stats', async (kana, expectedTitle) => {
  await openCharacter(kana);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('offers no practice for a locked character', async () => {
  await openCharacter('が');
  expect(screen.queryByLabelText('Practise with its lookalikes')).toBeNull();
});

it('shows every step of the typing guide, with hiragana key labels', async () => {
  await openCharacter('ヅ', 'Katakana');
  expect(screen.getByText('Flick た up, tap ゛゜小 twice')).toBeOnTheScreen();
  expect(screen.getByLabelText('or type d, u')).toBeOnTheScreen();
  expect(screen.getByText('Then pick ヅ from the suggestions')).toBeOnTheScreen();
});

it('shows the printed form in the system font', async () => {
  await openCharacter('き');
  expect(screen.getByTestId('printed-kana')).toHaveStyle({ fontFamily: 'System' });
});

it('shows how to tell the character from a classic similar character', async () => {
  await openCharacter('ぬ');
  expect(screen.getByText(/^ぬ ends in a small loop/)).toBeOnTheScreen();
});

it('closes with a tap above it', async () => {
  await openCharacter('ぬ');
  await pressLabels('Close');
  expect(screen.queryByText('How to type it')).toBeNull();
});
