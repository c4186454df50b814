import type { Character } from '../../src/domain/characters';
import type { GetRandomNumber } from '../../src/domain/random';
import type { SampleAnswer } from './seedSession';

interface Skill {
  accuracy: number;
  medianResponseMs: number;
}

/** One answer for each of `characters`. An incorrect answer gives the closest similar character. */
export function simulateAnswers(
  characters: Character[],
  { accuracy, medianResponseMs }: Skill,
  getRandomNumber: GetRandomNumber,
): SampleAnswer[] {
  return characters.map(({ id, similarIds }) => ({
    characterId: id,
    answeredCharacterId: getRandomNumber() < accuracy ? undefined : similarIds[0],
    responseMs: Math.round(medianResponseMs * (0.6 + 0.8 * getRandomNumber())),
  }));
}
