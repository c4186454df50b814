import { applySessionEnd, EMPTY_SNAPSHOT } from './progress';
import { createSession, endSessionAt } from './session';

function createEndedSession(mode, endedAt) {
  return endSessionAt(
    createSession('id', { mode, script: 'hiragana', focusCharacterIds: null }, 0),
    endedAt,
  );
}

describe('applySessionEnd, after one chat and 31 quizzes', () => {
  const quizSessions = Array.from({ length: 31 }, (_, index) => createEndedSession('quiz', index));
  const snapshot = [createEndedSession('chat', 0), ...quizSessions].reduce(
    applySessionEnd,
    EMPTY_SNAPSHOT,
  );
  const { quiz, chat } = snapshot.scripts.hiragana.sessionSummaries;

  it('keeps the last 30 summaries of a mode', () => {
    expect(quiz.map(({ endedAt }) => endedAt)).toEqual(
      quizSessions.slice(1).map(({ endedAt }) => endedAt),
    );
  });

  it('keeps the summary of the other mode', () => {
    expect(chat).toHaveLength(1);
  });

  it('counts every session', () => {
    expect(snapshot.sessionCount).toBe(32);
  });
});
