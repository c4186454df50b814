import { type Character, getScriptCharacters } from './characters';
import { getAccuracy, getCombinedStat } from './characterStat';
import { getActiveDeck, isInActiveDeck } from './deck';
import type { ScriptProgress } from './progress';

const LEARNED_MIN_CORRECT = 3;
const STRONG_MIN_ACCURACY = 0.8;

export type Mastery = 'strong' | 'learning' | 'unseen' | 'locked';

export function getMastery({ deckState, stats }: ScriptProgress, character: Character): Mastery {
  if (!isInActiveDeck(character, deckState)) {
    return 'locked';
  }
  const { attempts, correct, recent } = getCombinedStat(stats, character.id);
  if (attempts === 0) {
    return 'unseen';
  }
  const isStrong = correct >= LEARNED_MIN_CORRECT && getAccuracy(recent) >= STRONG_MIN_ACCURACY;
  return isStrong ? 'strong' : 'learning';
}

export function countByMastery(progress: ScriptProgress): Record<Mastery, number> {
  const counts = { strong: 0, learning: 0, unseen: 0, locked: 0 };
  for (const character of getScriptCharacters(progress.deckState.script)) {
    counts[getMastery(progress, character)] += 1;
  }
  return counts;
}

/** The stats bar's progress. Unlike mastery, it ignores accuracy and so never falls. */
export function getDeckProgress({ deckState, stats }: ScriptProgress) {
  const deck = getActiveDeck(deckState);
  const learnedCharacters = deck.filter(
    ({ id }) => getCombinedStat(stats, id).correct >= LEARNED_MIN_CORRECT,
  );
  return { learnedCount: learnedCharacters.length, deckSize: deck.length };
}
