import { buildHiraganaProgress, createAnswers } from '../../test/support/answers';
import { getCharacter } from './characters';
import { countByMastery, getDeckProgress, getMastery } from './mastery';

describe('getMastery', () => {
  it.each([
    ['unseen', 0, 0],
    ['learning', 1, 0],
    ['learning', 0, 2],
    ['strong', 0, 3],
    ['learning', 1, 3],
    ['strong', 1, 4],
    ['learning', 20, 7],
    ['strong', 20, 8],
  ])(
    'is %s after %i incorrect, then %i correct answers',
    (expected, incorrectCount, correctCount) => {
      const progress = buildHiraganaProgress(
        createAnswers('か'.repeat(incorrectCount), { correct: false }),
        createAnswers('か'.repeat(correctCount)),
      );
      expect(getMastery(progress, getCharacter('hiragana-ka'))).toBe(expected);
    },
  );

  it('adds up both modes', () => {
    const progress = buildHiraganaProgress(
      createAnswers('かか'),
      createAnswers('か', { mode: 'chat' }),
    );
    expect(getMastery(progress, getCharacter('hiragana-ka'))).toBe('strong');
  });
});

it('counts each character of the script once in countByMastery', () => {
  const progress = buildHiraganaProgress(createAnswers('あああいう'));
  expect(countByMastery(progress)).toEqual({ strong: 1, learning: 2, unseen: 43, locked: 25 });
});

it('counts characters with 3 correct answers in getDeckProgress, whatever their accuracy', () => {
  const progress = buildHiraganaProgress(
    createAnswers('あああいい'),
    createAnswers('あああ', { correct: false }),
  );
  expect(getDeckProgress(progress)).toEqual({ learnedCount: 1, deckSize: 46 });
});
