import { type Character, haveSameReading } from './characters';
import { type DeckState, getActiveDeck, getSimilarCharacters } from './deck';
import { type GetRandomNumber, shuffleItems } from './random';

const DISTRACTOR_COUNT = 3;

/** Takes `confusedCharacter`, then similar characters, the closest first, then any of the deck. */
export function selectDistractors(
  character: Character,
  deckState: DeckState,
  confusedCharacter: Character | undefined,
  getRandomNumber: GetRandomNumber,
): Character[] {
  const [closestCharacter, ...otherSimilarCharacters] = getSimilarCharacters(character, deckState);
  const candidates = [
    confusedCharacter,
    closestCharacter,
    ...shuffleItems(otherSimilarCharacters, getRandomNumber),
    ...shuffleItems(getActiveDeck(deckState), getRandomNumber),
  ].filter(candidate => candidate !== undefined);

  const distractors: Character[] = [];
  for (const candidate of candidates) {
    const isAmbiguous = [character, ...distractors].some(option =>
      haveSameReading(option, candidate),
    );
    if (!isAmbiguous) {
      distractors.push(candidate);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      break;
    }
  }
  return distractors;
}
