import type { Attempt } from './attempt';
import { type Character, getCharacter } from './characters';
import { type DeckState, isInActiveDeck } from './deck';

const RESOLVING_STREAK = 5;

export interface ConfusionPair {
  characterIds: [string, string];
  /** How often either character was answered for the other. */
  count: number;
  /** Unhinted correct answers in a row since the last confusion, keyed by characterId. */
  streaks: Record<string, number>;
}

function updateStreak(pair: ConfusionPair, attempt: Attempt): ConfusionPair {
  const { characterId, correct, hintShown } = attempt;
  if (!pair.characterIds.includes(characterId)) {
    return pair;
  }
  const streak = correct && !hintShown ? (pair.streaks[characterId] ?? 0) + 1 : 0;
  return { ...pair, streaks: { ...pair.streaks, [characterId]: streak } };
}

function isResolved({ characterIds, streaks }: ConfusionPair): boolean {
  return characterIds.every(characterId => (streaks[characterId] ?? 0) >= RESOLVING_STREAK);
}

function countConfusion(pairs: ConfusionPair[], characterIds: [string, string]): ConfusionPair[] {
  const existingPair = pairs.find(pair => characterIds.every(id => pair.characterIds.includes(id)));
  const countedPair = { characterIds, count: (existingPair?.count ?? 0) + 1, streaks: {} };
  return [countedPair, ...pairs.filter(pair => pair !== existingPair)].sort(
    (first, second) => second.count - first.count,
  );
}

/** Returns the unresolved pairs after `attempt`, most frequent first. */
export function updateConfusionPairs(
  pairs: ConfusionPair[],
  attempt: Attempt,
  deckState: DeckState,
): ConfusionPair[] {
  const { characterId, answeredCharacterId } = attempt;
  const nextPairs = pairs
    .map(pair => updateStreak(pair, attempt))
    .filter(pair => !isResolved(pair));
  // A character outside the active deck is never asked, so its pair could not be resolved.
  if (!answeredCharacterId || !isInActiveDeck(getCharacter(answeredCharacterId), deckState)) {
    return nextPairs;
  }
  return countConfusion(nextPairs, [characterId, answeredCharacterId]);
}

/** The ids that `characterId` is confused with, most frequent first. */
export function getConfusedIds(pairs: ConfusionPair[], characterId: string): string[] {
  return pairs
    .filter(pair => pair.characterIds.includes(characterId))
    .flatMap(pair => pair.characterIds.filter(id => id !== characterId));
}

/** Whether the two look similar, or this learner has answered one for the other. */
export function areConfusable(
  first: Character,
  second: Character,
  pairs: ConfusionPair[],
): boolean {
  return [...first.similarIds, ...getConfusedIds(pairs, first.id)].includes(second.id);
}
