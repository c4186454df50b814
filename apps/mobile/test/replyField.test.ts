import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressLabels } from './support/app';
import { advanceTime } from './support/device';
import { launchChat, resizeChat, sendReply } from './support/practice';
import { readAttempts } from './support/progress';

const getField = () => screen.getByTestId('chat-input');

beforeEach(() => launchChat('か'));

it.each(['value', 'maxLength', 'selection', 'multiline'])(
  'has no %s prop, which would break composition on iOS',
  name => {
    expect(getField()).not.toHaveProp(name);
  },
);

it('keeps autoCorrect on, for the katakana suggestions', () => {
  expect(getField()).toHaveProp('autoCorrect', true);
});

it('keeps its style while the learner types', () => {
  const { style } = getField().props;
  fireEvent.changeText(getField(), 'か');
  expect(getField()).toHaveProp('style', style);
});

it('never submits by itself', async () => {
  fireEvent.changeText(getField(), 'か');
  await advanceTime(5000);
  expect(readAttempts()).toEqual([]);
});

it('sends with the keyboard’s return key', () => {
  fireEvent.changeText(getField(), 'か');
  fireEvent(getField(), 'submitEditing');
  expect(readAttempts()).toMatchObject([{ correct: true }]);
});

it('is cleared on Send', async () => {
  await sendReply('か');
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
});

it('sends one reply for a double tap on Send', async () => {
  await sendReply('か');
  await pressLabels('Send');
  expect(readAttempts()).toHaveLength(1);
});

it('is never blurred or remounted, so that the keyboard stays up', async () => {
  const initialField = getField();
  await sendReply('き');
  resizeChat(300);
  await advanceTime(8000);
  await sendReply('か');
  expect(initialField).toBeOnTheScreen();
  expect(TextInput.prototype.blur).not.toHaveBeenCalled();
});
