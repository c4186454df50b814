import { screen } from '@testing-library/react-native';

import { advanceTime } from './support/device';
import { getChatCharacter, launchChat, sendReply } from './support/practice';
import { readAttempts, seedAnswers } from './support/progress';

describe('with both scripts unlocked', () => {
  beforeEach(() => {
    seedAnswers('が');
    seedAnswers('ガ');
  });

  it.each([
    ['ｶﾞ', 'ガ'],
    ['か゛', 'が'],
    ['　か ', 'か'],
  ])('accepts "%s" for %s', async (reply, targetKana) => {
    await launchChat(targetKana);
    await sendReply(reply);
    expect(screen.getByLabelText(`${targetKana}, correct`)).toBeOnTheScreen();
  });

  it.each([
    ['キ', 'か', 'incorrect', "That's katakana"],
    ['か', 'カ', 'incorrect', "That's hiragana"],
    ['へ', 'ヘ', 'incorrect', /look the same! Pick the katakana one/],
    ['ペ', 'ぺ', 'incorrect', /look the same! Pick the hiragana one/],
    ['き', 'か', 'incorrect', 'Not quite, try again'],
    ['🐕', 'か', 'incorrect', 'Not quite, try again'],
    ['ＫＡ', 'か', 'unscored', 'Right sound! Now type it in kana.'],
    ['n', 'ん', 'unscored', /the keys are nn/],
    ['ji', 'ぢ', 'unscored', /the keys are di/],
    ['zu', 'づ', 'unscored', /the keys are du/],
    ['o', 'を', 'unscored', /the keys are wo/],
    ['ぢ', 'じ', 'unscored', 'ぢ sounds the same! Try the other one.'],
    ['力', 'カ', 'unscored', /力 is a kanji. Pick the katakana suggestion/],
    ['っ', 'つ', 'unscored', /っ is the small one/],
  ])('answers %s for %s as %s, saying %s', async (reply, targetKana, result, expectedLine) => {
    await launchChat(targetKana);
    await sendReply(reply);
    expect(screen.getByTestId(`chat-reply-${result}`)).toBeOnTheScreen();
    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });

  it('labels ぢ with its keys', async () => {
    await launchChat('ぢ');
    expect(screen.getByTestId('chat-prompt')).toHaveTextContent('ji (di)');
  });
});

it.each(['', ' 　', '\u200B'])('does not send %j', async reply => {
  await launchChat();
  await sendReply(reply);
  expect(screen.queryByTestId(/^chat-reply/)).toBeNull();
});

describe('an unscored reply', () => {
  it('records no attempt', async () => {
    await launchChat('か');
    await sendReply('ka');
    expect(readAttempts()).toEqual([]);
  });

  it('keeps the streak', async () => {
    await launchChat('か');
    await sendReply('か');
    await sendReply(getChatCharacter().romaji);
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('1');
  });
});

it.each(['ka', 'き'])('keeps timing from the prompt after the reply %s', async reply => {
  await launchChat('か');
  await advanceTime(3000);
  await sendReply(reply);
  await advanceTime(2000);
  await sendReply('か');
  expect(readAttempts().at(-1)).toMatchObject({ correct: true, responseMs: 5000 });
});

it('records each scored reply, with answeredCharacterId where it was a character', async () => {
  await launchChat('か');
  for (const reply of ['き', 'カ', 'xx', 'か']) {
    await sendReply(reply);
  }
  expect(readAttempts().map(attempt => attempt.answeredCharacterId)).toEqual([
    'hiragana-ki',
    'katakana-ka',
    undefined,
    undefined,
  ]);
});

it('truncates the bubble of a long paste', async () => {
  await launchChat('か');
  await sendReply('😀'.repeat(100_000));
  expect(screen.getByTestId('chat-reply-incorrect')).toHaveTextContent(`${'😀'.repeat(60)}…`);
});
