import { applyAttempt } from './applyAttempt';
import type { Attempt } from './attempt';
import { getCharacter } from './characters';
import { applySessionEnd, EMPTY_SNAPSHOT, type ProgressSnapshot } from './progress';
import { createSession, endSessionAtLastActivity, type Session } from './session';

function inferSession({ sessionId, mode, characterId, at, responseMs }: Attempt): Session {
  const { script } = getCharacter(characterId);
  return createSession(sessionId, { mode, script, focusCharacterIds: null }, at - responseMs);
}

function closeOpenSession(snapshot: ProgressSnapshot): ProgressSnapshot {
  const { openSession } = snapshot;
  return openSession ? applySessionEnd(snapshot, endSessionAtLastActivity(openSession)) : snapshot;
}

/** Rebuilds a snapshot. The last session stays open unless its id is `lastEndedSessionId`. */
export function replayAttempts(
  attempts: readonly Attempt[],
  lastEndedSessionId?: string,
): ProgressSnapshot {
  let snapshot = EMPTY_SNAPSHOT;
  for (const attempt of attempts) {
    if (snapshot.openSession?.id !== attempt.sessionId) {
      snapshot = closeOpenSession(snapshot);
    }
    const session = snapshot.openSession ?? inferSession(attempt);
    snapshot = applyAttempt(snapshot, session, attempt).snapshot;
  }
  return snapshot.openSession?.id === lastEndedSessionId ? closeOpenSession(snapshot) : snapshot;
}
