import { type Character, getCharacter } from './characters';
import { type ConfusionPair, getConfusedIds } from './confusionPairs';
import { type DeckState, getActiveDeck, getSimilarCharacters } from './deck';

// No character repeats, so two would strictly alternate and need no reading.
const MIN_FOCUS_SIZE = 4;

/** The similar characters to add to `characters` so that a focus has `MIN_FOCUS_SIZE` members. */
export function getFocusPadding(characters: Character[], deckState: DeckState): Character[] {
  const similarCharacters = characters
    .flatMap(character =>
      getSimilarCharacters(character, deckState).map((similar, rank) => ({ similar, rank })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ similar }) => similar);
  const candidates = new Set([
    ...characters,
    ...similarCharacters,
    ...similarCharacters.flatMap(similar => getSimilarCharacters(similar, deckState)),
    ...getActiveDeck(deckState),
  ]);
  return [...candidates].slice(characters.length, MIN_FOCUS_SIZE);
}

/** A character that is confused with `character`: the first in the focus, or the most frequent. */
export function findConfusedCharacter(
  character: Character,
  confusionPairs: ConfusionPair[],
  focusCharacterIds: string[],
): Character | undefined {
  const confusedIds = getConfusedIds(confusionPairs, character.id);
  // The characters that the learner chose come before the padding.
  const confusedId = focusCharacterIds.find(id => confusedIds.includes(id)) ?? confusedIds[0];
  return confusedId === undefined ? undefined : getCharacter(confusedId);
}
