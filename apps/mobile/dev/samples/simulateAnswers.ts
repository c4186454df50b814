import type { Character } from '../../src/domain/characters';
import type { GetRandomNumber } from '../../src/domain/random';
import type { SampleAnswer } from './seedSession';

interface Skill {
  accuracy: number;
  typicalResponseMs: number;
}

/** One answer for each of `characters`. A wrong answer gives the closest lookalike. */
export function simulateAnswers(
  characters: Character[],
  { accuracy, typicalResponseMs }: Skill,
  getRandomNumber: GetRandomNumber,
): SampleAnswer[] {
  return characters.map(({ id, similarIds }) => ({
    characterId: id,
    answeredCharacterId: getRandomNumber() < accuracy ? undefined : similarIds[0],
    responseMs: Math.round(typicalResponseMs * (0.6 + 0.8 * getRandomNumber())),
  }));
}
