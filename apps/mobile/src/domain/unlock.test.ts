import {
  BASE_HIRAGANA,
  buildHiraganaProgress,
  buildSnapshot,
  createAnswers,
} from '../../test/support/answers';
import { getUnlockConditions } from './unlock';

/** 92 answers. */
const COVERAGE = createAnswers(BASE_HIRAGANA.repeat(2));
const createCorrect = count => createAnswers('あ'.repeat(count));
const createIncorrect = count => createAnswers('あ'.repeat(count), { correct: false });
const isUnlocked = (...answerLists) =>
  buildHiraganaProgress(...answerLists).deckState.dakutenUnlocked;

it.each([
  [false, 149],
  [true, 150],
])('sets dakutenUnlocked to %s at %i attempts', (expected, attemptCount) => {
  expect(isUnlocked(COVERAGE, createCorrect(attemptCount - COVERAGE.length))).toBe(expected);
});

it.each([
  [false, 42],
  [true, 43],
])('sets dakutenUnlocked to %s with %i of the last 50 correct', (expected, correctCount) => {
  expect(isUnlocked(COVERAGE, createIncorrect(60), createCorrect(correctCount))).toBe(expected);
});

it('stays locked while one base character has a single correct answer', () => {
  expect(isUnlocked(COVERAGE.slice(0, -1), createCorrect(100))).toBe(false);
});

it('adds up both modes', () => {
  const chatAnswers = createAnswers(BASE_HIRAGANA, { mode: 'chat' });
  expect(isUnlocked(createAnswers(BASE_HIRAGANA), chatAnswers, createCorrect(58))).toBe(true);
});

it('stays unlocked when accuracy falls', () => {
  expect(isUnlocked(COVERAGE, createCorrect(58), createIncorrect(50))).toBe(true);
});

it('sets unlockedAt to the time of the unlocking attempt', () => {
  const progress = buildHiraganaProgress(
    COVERAGE,
    createCorrect(57),
    createAnswers('い', { at: 123 }),
    createCorrect(1),
  );
  expect(progress.deckState.unlockedAt).toBe(123);
});

it('leaves the other script locked', () => {
  const { scripts } = buildSnapshot(COVERAGE, createCorrect(58));
  expect(scripts.katakana.deckState.dakutenUnlocked).toBe(false);
});

it('restores the unlock from a history that starts after it', () => {
  expect(isUnlocked(createAnswers('が'))).toBe(true);
});

it.each([
  [false, 49],
  [true, 50],
])('reports accuracy.isMet as %s after %i correct answers', (expected, answerCount) => {
  const progress = buildHiraganaProgress(createCorrect(answerCount));
  expect(getUnlockConditions(progress).accuracy.isMet).toBe(expected);
});
