import type { Attempt } from './attempt';
import { isNewBestTime, updateStats } from './characterStat';
import { updateConfusionPairs } from './confusionPairs';
import type { DeckState } from './deck';
import type { ProgressSnapshot, ScriptProgress } from './progress';
import { addResponseTime } from './responseTimeHistogram';
import type { Session } from './session';
import { updateUnlockState } from './unlock';

/** What an attempt achieved, beyond being correct. */
export interface AttemptOutcome {
  newBestMs: number | null;
  hasUnlockedDakuten: boolean;
}

export interface AppliedAttempt {
  snapshot: ProgressSnapshot;
  session: Session;
  outcome: AttemptOutcome;
}

function updateScriptProgress(progress: ScriptProgress, attempt: Attempt): ScriptProgress {
  const stats = updateStats(progress.stats, attempt);
  const confusionPairs = updateConfusionPairs(progress.confusionPairs, attempt, progress.deckState);
  return updateUnlockState({ ...progress, stats, confusionPairs }, attempt);
}

function updateSession(
  session: Session,
  attempt: Attempt,
  { newBestMs, hasUnlockedDakuten }: AttemptOutcome,
  deckState: DeckState,
): Session {
  const currentStreak = attempt.correct ? session.currentStreak + 1 : 0;
  return {
    ...session,
    lastActivityAt: attempt.at,
    answered: session.answered + 1,
    correct: session.correct + (attempt.correct ? 1 : 0),
    currentStreak,
    bestStreak: Math.max(session.bestStreak, currentStreak),
    newBestTimes:
      newBestMs === null
        ? session.newBestTimes
        : { ...session.newBestTimes, [attempt.characterId]: newBestMs },
    confusionPairs: updateConfusionPairs(session.confusionPairs, attempt, deckState),
    responseTimeHistogram: attempt.correct
      ? addResponseTime(session.responseTimeHistogram, attempt.responseMs)
      : session.responseTimeHistogram,
    hasUnlockedDakuten: session.hasUnlockedDakuten || hasUnlockedDakuten,
  };
}

export function applyAttempt(
  snapshot: ProgressSnapshot,
  session: Session,
  attempt: Attempt,
): AppliedAttempt {
  const progress = snapshot.scripts[session.script];
  const nextProgress = updateScriptProgress(progress, attempt);
  const outcome = {
    newBestMs: isNewBestTime(progress.stats, attempt) ? attempt.responseMs : null,
    hasUnlockedDakuten:
      nextProgress.deckState.dakutenUnlocked && !progress.deckState.dakutenUnlocked,
  };
  const scripts = { ...snapshot.scripts, [session.script]: nextProgress };
  const openSession = updateSession(session, attempt, outcome, nextProgress.deckState);
  return { snapshot: { ...snapshot, scripts, openSession }, session: openSession, outcome };
}
