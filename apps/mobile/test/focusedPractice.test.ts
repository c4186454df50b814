import { screen } from '@testing-library/react-native';

import { BASE_HIRAGANA, joinKana } from './support/answers';
import { launchApp, pressLabels } from './support/app';
import {
  answerCorrectly,
  getChatCharacter,
  getQuizCharacter,
  getQuizOptions,
  launchChat,
  sendReply,
} from './support/practice';
import { seedAnswers } from './support/progress';

const getFocusHeader = () => screen.queryByText(/^Practising/);

describe('entry points', () => {
  it.each([
    ['Home’s suggestion', ['Start with あいうえお'], 'あいうえお'],
    [
      'a character’s similar characters',
      ['Progress', /^ぬ,/, 'Practise with its lookalikes'],
      'ぬめねの',
    ],
    [
      'a selected row and cell',
      ['Progress', 'Select', 'Row やゆよ', /^あ,/, 'Practise 4 characters'],
      'あやゆよ',
    ],
    [
      'one selected cell, padded with similar characters',
      ['Progress', 'Select', /^ぬ,/, 'Practise 1 character'],
      'ぬめねの',
    ],
  ])('starts from %s', async (_name, labels, expectedKana) => {
    await launchApp();
    await pressLabels(...labels, 'Quiz');
    expect(getFocusHeader()).toHaveTextContent(`Practising ${expectedKana}`);
  });

  it('starts from a confusion pair on the summary', async () => {
    await launchChat('シ');
    await sendReply('ツ');
    await pressLabels('Finish', /^Practise shi and tsu/, 'Chat');
    expect(getFocusHeader()).toHaveTextContent('Practising シツンソ');
  });

  it('shows the characters with their readings first', async () => {
    await launchApp();
    await pressLabels('Start with あいうえお');
    expect(screen.getByLabelText('Listen to え, e')).toHaveTextContent('えe');
  });

  it.each([
    ['お', 'Tell them apart'],
    ['く', 'Have a look first'],
  ])('titles the sheet for あ and %s "%s"', async (kana, expectedTitle) => {
    await launchApp();
    await pressLabels(
      'Progress',
      'Select',
      /^あ,/,
      new RegExp(`^${kana},`),
      'Practise 2 characters',
    );
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([/^が,/, 'Practise'])('disables %s when a selection starts', async label => {
    await launchApp();
    await pressLabels('Progress', 'Select');
    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('Home’s suggestion', () => {
  it('moves on to the next unseen row', async () => {
    seedAnswers('あいうえお');
    await launchApp();
    expect(screen.getByLabelText('Next, meet かきくけこ')).toBeOnTheScreen();
  });

  it('falls back to the top confusion pair', async () => {
    seedAnswers(BASE_HIRAGANA);
    seedAnswers('る', { answeredKana: 'ろ' });
    await launchApp();
    expect(screen.getByLabelText('Tell る and ろ apart')).toBeOnTheScreen();
  });
});

describe('a focus on あいうえお', () => {
  async function launchFocus(modeLabel) {
    await launchApp();
    await pressLabels('Start with あいうえお', modeLabel);
  }

  it('limits the quiz to those characters', async () => {
    await launchFocus('Quiz');
    expect(joinKana(await answerCorrectly(12))).toMatch(/^[あいうえお]{12}$/);
  });

  it('limits the chat to those characters', async () => {
    await launchFocus('Chat');
    for (let index = 0; index < 8; index += 1) {
      expect('あいうえお').toContain(getChatCharacter().kana);
      await sendReply(getChatCharacter().kana);
    }
  });

  it('is named in the chat thread, since the compact header has no subtitle', async () => {
    await launchFocus('Chat');
    expect(screen.getByText('We’ll stick to あいうえお.')).toBeOnTheScreen();
  });

  it('offers a confused character from outside the focus', async () => {
    seedAnswers('ふ', { answeredKana: 'い' });
    await launchFocus('Quiz');
    for (let index = 0; index < 50 && getQuizCharacter().kana !== 'い'; index += 1) {
      await answerCorrectly(1);
    }
    expect(joinKana(getQuizOptions())).toContain('ふ');
  });

  it('is kept by "Go again"', async () => {
    await launchFocus('Quiz');
    await answerCorrectly(1);
    await pressLabels('Finish', 'Go again');
    expect(getFocusHeader()).toHaveTextContent('Practising あいうえお');
  });
});

describe('a focus on the characters that block the unlock', () => {
  beforeEach(async () => {
    seedAnswers(BASE_HIRAGANA + BASE_HIRAGANA.slice(4).repeat(3));
    await launchApp();
    await pressLabels('Practise the last 4 to unlock', 'Quiz');
    await answerCorrectly(15);
    await pressLabels('Finish');
  });

  it('completes the unlock', () => {
    expect(screen.getByText('Voiced characters unlocked')).toBeOnTheScreen();
  });

  it('is dropped by "Go again"', async () => {
    await pressLabels('Go again');
    expect(getFocusHeader()).toBeNull();
  });
});
