import type { KeyValueStorage } from '../../src/dependencies';
import { applyAttempt } from '../../src/domain/applyAttempt';
import type { Attempt, Mode } from '../../src/domain/attempt';
import { getCharacter } from '../../src/domain/characters';
import { applySessionEnd } from '../../src/domain/progress';
import { createSession, endSessionAtLastActivity } from '../../src/domain/session';
import { loadProgress } from '../../src/storage/loadProgress';
import { createProgressWriter } from '../../src/storage/progressWriter';

export type SampleAnswer = Pick<Attempt, 'characterId'> & Partial<Attempt>;

/** A correct, unhinted quiz answer in 2 s, unless `answer` says otherwise. */
export function createSampleAttempt(answer: SampleAnswer): Attempt {
  return {
    id: crypto.randomUUID(),
    sessionId: 'sample-session',
    mode: 'quiz',
    direction: answer.mode === 'chat' ? 'typing' : 'kanaToRomaji',
    correct: answer.answeredCharacterId === undefined,
    responseMs: 2000,
    hintShown: false,
    at: Date.now(),
    ...answer,
  };
}

/** Stores `answers`, all of one script, as one finished session. */
export function seedSession(
  storage: KeyValueStorage,
  answers: SampleAnswer[],
  mode: Mode = 'quiz',
) {
  const [firstAnswer] = answers;
  if (!firstAnswer) {
    throw new Error('Expected at least one answer, received none');
  }
  const loadedProgress = loadProgress(storage);
  const writer = createProgressWriter(storage, loadedProgress);
  const { script } = getCharacter(firstAnswer.characterId);
  let { snapshot } = loadedProgress;
  let session = createSession(
    crypto.randomUUID(),
    { mode, script, focusCharacterIds: null },
    Date.now(),
  );

  for (const answer of answers) {
    const attempt = createSampleAttempt({ ...answer, mode, sessionId: session.id });
    ({ snapshot, session } = applyAttempt(snapshot, session, attempt));
    writer.appendAttempt(attempt);
  }

  const endedSession = endSessionAtLastActivity(session);
  writer.appendSession(endedSession);
  writer.commitSnapshot(applySessionEnd(snapshot, endedSession));
}
