import type { Attempt } from './attempt';
import { type Character, getCharacter, getGroupCharacters } from './characters';
import { getAccuracy, getCombinedStat } from './characterStat';
import type { ScriptProgress } from './progress';

export const UNLOCK_MIN_ATTEMPTS = 150;
export const UNLOCK_MIN_ACCURACY = 0.85;
export const UNLOCK_ACCURACY_WINDOW = 50;
const UNLOCK_MIN_CORRECT_PER_CHARACTER = 2;

interface UnlockConditions {
  attempts: { isMet: boolean; count: number };
  accuracy: { isMet: boolean; ratio: number };
  coverage: { isMet: boolean; remainingCharacters: Character[] };
}

export function getUnlockConditions(progress: ScriptProgress): UnlockConditions {
  const { deckState, stats, recentBaseResults } = progress;
  const baseCharacters = getGroupCharacters(deckState.script, 'base');
  const count = baseCharacters.reduce(
    (sum, { id }) => sum + getCombinedStat(stats, id).attempts,
    0,
  );
  const ratio = getAccuracy(recentBaseResults);
  const isWindowFull = recentBaseResults.length === UNLOCK_ACCURACY_WINDOW;
  const remainingCharacters = baseCharacters.filter(
    ({ id }) => getCombinedStat(stats, id).correct < UNLOCK_MIN_CORRECT_PER_CHARACTER,
  );
  return {
    attempts: { isMet: count >= UNLOCK_MIN_ATTEMPTS, count },
    accuracy: { isMet: isWindowFull && ratio >= UNLOCK_MIN_ACCURACY, ratio },
    coverage: { isMet: remainingCharacters.length === 0, remainingCharacters },
  };
}

/** Expects `progress.stats` to include `attempt` already. */
export function updateUnlockState(progress: ScriptProgress, attempt: Attempt): ScriptProgress {
  if (progress.deckState.dakutenUnlocked) {
    return progress;
  }
  const results = [...progress.recentBaseResults, attempt.correct];
  const nextProgress = { ...progress, recentBaseResults: results.slice(-UNLOCK_ACCURACY_WINDOW) };
  const { attempts, accuracy, coverage } = getUnlockConditions(nextProgress);
  const areConditionsMet = attempts.isMet && accuracy.isMet && coverage.isMet;
  // In a replay of an incomplete history, a dakuten attempt proves an earlier unlock.
  const wasUnlocked = getCharacter(attempt.characterId).group === 'dakuten';
  if (!areConditionsMet && !wasUnlocked) {
    return nextProgress;
  }
  const deckState = { ...progress.deckState, dakutenUnlocked: true, unlockedAt: attempt.at };
  return { ...nextProgress, deckState };
}
