import { fireEvent, screen } from '@testing-library/react-native';

import { pressLabels } from './support/app';
import { advanceTime, device, emitAppStateEvent } from './support/device';
import { launchChat, sendReply } from './support/practice';
import { readAttempts } from './support/progress';

const isNoticeVisible = () => screen.queryByTestId('keyboard-notice') !== null;

async function launchWithKeyboard(languageTag) {
  device.keyboardLanguageReader.languageTag = languageTag;
  await launchChat('か');
}

async function switchKeyboard(languageTag) {
  device.keyboardLanguageReader.languageTag = languageTag;
  await advanceTime(1000);
}

it.each([
  ['en-GB', true],
  ['ja_JP', false],
  ['emoji', false],
  ['', false],
])('for the language tag "%s", has visibility %s', async (languageTag, expected) => {
  await launchWithKeyboard(languageTag);
  expect(isNoticeVisible()).toBe(expected);
});

it.each([
  ['en-GB', 'ja-JP', false],
  ['ja-JP', 'en-GB', true],
])('after a switch from %s to %s, has visibility %s', async (firstTag, secondTag, expected) => {
  await launchWithKeyboard(firstTag);
  await switchKeyboard(secondTag);
  expect(isNoticeVisible()).toBe(expected);
});

it.each(['', 'ja-JP'])(
  'appears after a Latin reply although the tag is "%s"',
  async languageTag => {
    await launchWithKeyboard(languageTag);
    await sendReply('ka');
    await advanceTime(2000);
    expect(isNoticeVisible()).toBe(true);
  },
);

it('disappears after a kana reply although the tag stays English', async () => {
  await launchWithKeyboard('en-GB');
  await sendReply('か');
  await advanceTime(2000);
  expect(isNoticeVisible()).toBe(false);
});

it('stays dismissed after another Latin reply', async () => {
  await launchWithKeyboard('en-GB');
  await pressLabels('Dismiss');
  await sendReply('ka');
  expect(isNoticeVisible()).toBe(false);
});

it('pauses the prompt timer while its help is open', async () => {
  await launchWithKeyboard('en-GB');
  await advanceTime(2000);
  await pressLabels('Add a Japanese keyboard');
  await advanceTime(60_000);
  await pressLabels('Back');
  await sendReply('か');
  expect(readAttempts()).toMatchObject([{ responseMs: 2000, hintShown: false }]);
});

it.each([
  ['the field loses focus', () => fireEvent(screen.getByTestId('chat-input'), 'blur')],
  ['the app is in the background', () => emitAppStateEvent('change', 'background')],
  ['the chat ends', () => pressLabels('Finish')],
])('stops polling when %s', async (_description, triggerEvent) => {
  await launchWithKeyboard('ja-JP');
  await triggerEvent();
  const getLanguageTag = jest.spyOn(device.keyboardLanguageReader, 'getLanguageTag');
  await advanceTime(5000);
  expect(getLanguageTag).not.toHaveBeenCalled();
});

describe('the hint’s kana', () => {
  it.each(['en-GB', ''])('sends a hinted answer when the tag is "%s"', async languageTag => {
    await launchWithKeyboard(languageTag);
    await advanceTime(8000);
    await pressLabels('Send か');
    expect(readAttempts()).toMatchObject([{ correct: true, hintShown: true }]);
  });

  it('discards the text that was typed for its prompt', async () => {
    await launchWithKeyboard('en-GB');
    fireEvent.changeText(screen.getByTestId('chat-input'), 'xx');
    await advanceTime(8000);
    await pressLabels('Send か', 'Send');
    expect(readAttempts()).toHaveLength(1);
  });

  it('can still be sent after pasted kana while the tag is English', async () => {
    await launchWithKeyboard('en-GB');
    await sendReply('き');
    await advanceTime(8000);
    expect(screen.getByLabelText('Send か')).toBeOnTheScreen();
  });

  it('does not count as typed kana', async () => {
    await launchWithKeyboard('en-GB');
    await advanceTime(8000);
    await pressLabels('Send か');
    expect(isNoticeVisible()).toBe(true);
  });

  it('cannot be sent once its prompt is answered', async () => {
    await launchWithKeyboard('en-GB');
    await advanceTime(8000);
    await pressLabels('Send か');
    expect(screen.queryByLabelText('Send か')).toBeNull();
  });

  it('cannot be sent with a Japanese keyboard', async () => {
    await launchWithKeyboard('ja-JP');
    await advanceTime(8000);
    expect(screen.queryByLabelText('Send か')).toBeNull();
  });
});
