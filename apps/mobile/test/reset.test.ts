import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressLabels } from './support/app';
import { device } from './support/device';
import { answerCorrectly } from './support/practice';
import { readAttempts, seedAnswers } from './support/progress';

const typeConfirmation = text =>
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), text);

beforeEach(async () => {
  seedAnswers('アイウ');
  await launchApp();
  await pressLabels('Katakana', 'Progress', 'Reset progress');
});

it.each(['RESET', 'ＲＥＳＥＴ', ' reset '])('is enabled by "%s"', text => {
  typeConfirmation(text);
  expect(screen.getByLabelText('Reset')).toBeEnabled();
});

it.each(['', 'RESE', 'RESETS'])('stays disabled with "%s"', text => {
  typeConfirmation(text);
  expect(screen.getByLabelText('Reset')).toBeDisabled();
});

it('keeps the progress after Cancel', async () => {
  typeConfirmation('RESET');
  await pressLabels('Cancel');
  expect(readAttempts()).toHaveLength(3);
});

it('returns the script toggle to hiragana', async () => {
  typeConfirmation('RESET');
  await pressLabels('Reset');
  expect(screen.getByLabelText('Hiragana')).toBeChecked();
});

it('starts a new attempt log', async () => {
  typeConfirmation('RESET');
  await pressLabels('Reset', 'Quiz');
  await answerCorrectly(1);
  expect(readAttempts()).toHaveLength(1);
});

it('stays on the sheet with a message when storage fails', async () => {
  jest.spyOn(device.progressStorage, 'clearAll').mockImplementation(() => {
    throw new Error('Input/output error');
  });
  typeConfirmation('RESET');
  await pressLabels('Reset');
  expect(screen.getByText('Reset all progress?')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});
