import { buildSnapshot, createAnswers } from '../../test/support/answers';

const buildOpenSession = (...answerLists) => buildSnapshot(...answerLists).openSession;

it('keeps bestStreak when an incorrect answer resets currentStreak', () => {
  const session = buildOpenSession(
    createAnswers('あいう'),
    createAnswers('え', { correct: false }),
    createAnswers('お'),
  );
  expect(session).toMatchObject({ currentStreak: 1, bestStreak: 3 });
});

it('continues the streak through a hinted answer', () => {
  expect(
    buildOpenSession(createAnswers('あ'), createAnswers('い', { hintShown: true })).currentStreak,
  ).toBe(2);
});

it('lists only the latest record of a character in newBestTimes', () => {
  const session = buildOpenSession(
    ...[900, 800, 700].map(responseMs => createAnswers('あ', { responseMs })),
  );
  expect(session.newBestTimes).toEqual({ 'hiragana-a': 700 });
});

it('leaves incorrect answers out of responseTimeHistogram', () => {
  const session = buildOpenSession(
    createAnswers('あ', { responseMs: 900 }),
    createAnswers('い', { correct: false }),
  );
  expect(session.responseTimeHistogram).toEqual({ 900: 1 });
});
