import { type Character, getCharacter, getScriptCharacters, type Script } from './characters';

export interface DeckState {
  script: Script;
  dakutenUnlocked: boolean;
  unlockedAt: number | null;
}

export function isInActiveDeck(character: Character, deckState: DeckState): boolean {
  return (
    character.script === deckState.script &&
    (character.group === 'base' || deckState.dakutenUnlocked)
  );
}

export function getActiveDeck(deckState: DeckState): Character[] {
  return getScriptCharacters(deckState.script).filter(character =>
    isInActiveDeck(character, deckState),
  );
}

/** The characters similar to `character` within the active deck, closest first. */
export function getSimilarCharacters(character: Character, deckState: DeckState): Character[] {
  return character.similarIds
    .map(getCharacter)
    .filter(similarCharacter => isInActiveDeck(similarCharacter, deckState));
}

/** The similar characters worth showing: later ones resemble `character` only faintly. */
export function getClosestCharacters(character: Character, deckState: DeckState): Character[] {
  return getSimilarCharacters(character, deckState).slice(0, 3);
}
