import type { KeyValueStorage } from '../../src/dependencies';
import { type Character, getGroupCharacters } from '../../src/domain/characters';
import { shuffleItems } from '../../src/domain/random';
import { UNLOCK_MIN_ATTEMPTS } from '../../src/domain/unlock';
import { createSeededRandom } from '../fakes/seededRandom';
import { seedSession } from './seedSession';
import { simulateAnswers } from './simulateAnswers';

const BASE_CHARACTERS = getGroupCharacters('hiragana', 'base');
const DAKUTEN_CHARACTERS = getGroupCharacters('hiragana', 'dakuten');

/** Correct answers that cycle through `characters`. */
function createCorrectAnswers(characters: Character[], answerCount: number) {
  return Array.from({ length: Math.ceil(answerCount / characters.length) }, () => characters)
    .flat()
    .slice(0, answerCount)
    .map(({ id }) => ({ characterId: id }));
}

function seedLearner(storage: KeyValueStorage) {
  const getRandomNumber = createSeededRandom(3);
  const seenCharacters = BASE_CHARACTERS.filter(({ kana }) => !'へむゆ'.includes(kana));
  for (let index = 0; index < 12; index += 1) {
    const characters = shuffleItems(seenCharacters, getRandomNumber).slice(0, 18 + (index % 5) * 3);
    const skill = { accuracy: 0.68 + index * 0.02, medianResponseMs: 3400 - index * 170 };
    const mode = index % 4 === 1 ? 'chat' : 'quiz';
    seedSession(storage, simulateAnswers(characters, skill, getRandomNumber), mode);
  }
}

function seedUnlock(storage: KeyValueStorage) {
  seedSession(storage, createCorrectAnswers(BASE_CHARACTERS, UNLOCK_MIN_ATTEMPTS));
}

const PROFILES = {
  new: () => undefined,
  learning: seedLearner,
  // Any one correct answer completes the unlock.
  'almost-unlocked': storage =>
    seedSession(storage, createCorrectAnswers(BASE_CHARACTERS, UNLOCK_MIN_ATTEMPTS - 1)),
  unlocked: seedUnlock,
  mastered: storage => {
    seedUnlock(storage);
    seedSession(storage, createCorrectAnswers(DAKUTEN_CHARACTERS, DAKUTEN_CHARACTERS.length * 3));
  },
} satisfies Record<string, (storage: KeyValueStorage) => void>;

/** Replaces the stored progress with a sample learner's hiragana history. */
export function seedProfile(storage: KeyValueStorage, profileName: keyof typeof PROFILES) {
  storage.clearAll();
  PROFILES[profileName](storage);
}
