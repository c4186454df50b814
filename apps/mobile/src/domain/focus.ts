import { type Character, CHARACTERS, getCharacter } from './characters';
import { type ConfusionPair, getConfusedIds } from './confusionPairs';
import { type DeckState, getActiveDeck, getSimilarCharacters } from './deck';

// No character repeats, so two would strictly alternate and need no reading.
const MIN_FOCUS_SIZE = 4;

/** The lookalikes to add to `characters` so that a focus has `MIN_FOCUS_SIZE` members. */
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

/** The character most often confused with `character`, preferring a member of the focus. */
export function findConfusedCharacter(
  character: Character,
  confusionPairs: ConfusionPair[],
  focusCharacterIds: string[],
): Character | undefined {
  const confusedCharacters = getConfusedIds(confusionPairs, character.id).map(getCharacter);
  return (
    confusedCharacters.find(({ id }) => focusCharacterIds.includes(id)) ?? confusedCharacters[0]
  );
}

/** Selects all of `characters`, or deselects them if all were selected. Keeps chart order. */
export function toggleSelection(selectedIds: string[], characters: Character[]): string[] {
  const wereAllSelected = characters.every(({ id }) => selectedIds.includes(id));
  return CHARACTERS.filter(character =>
    characters.includes(character) ? !wereAllSelected : selectedIds.includes(character.id),
  ).map(({ id }) => id);
}
