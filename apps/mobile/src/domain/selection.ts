import type { Character } from './characters';
import { type CharacterStat, getAccuracy, getStat } from './characterStat';
import { getActiveDeck } from './deck';
import type { ScriptProgress } from './progress';
import { drawWeightedItem, type GetRandomNumber } from './random';
import type { SessionOptions } from './session';

/** From 1 for all recent answers correct, to 4 for none correct or an unseen character. */
function getSelectionWeight({ recent }: CharacterStat): number {
  return 1 + 3 * (1 - getAccuracy(recent));
}

export function selectNextCharacter(
  { deckState, stats }: ScriptProgress,
  { mode, focusCharacterIds }: SessionOptions,
  previousCharacterId: string | null,
  getRandomNumber: GetRandomNumber,
): Character {
  const candidates = getActiveDeck(deckState)
    .filter(({ id }) => focusCharacterIds === null || focusCharacterIds.includes(id))
    .filter(({ id }) => id !== previousCharacterId);
  const getWeight = ({ id }: Character) => getSelectionWeight(getStat(stats, id, mode));
  return drawWeightedItem(candidates, getWeight, getRandomNumber);
}
