import { createSampleAttempt } from '../../dev/samples/seedSession';
import { findCharacterByKana, getGroupCharacters } from '../../src/domain/characters';
import { replayAttempts } from '../../src/domain/replayAttempts';

export function joinKana(characters) {
  return characters.map(({ kana }) => kana).join('');
}

export function parseKana(kanaText) {
  return [...kanaText].map(findCharacterByKana);
}

export const BASE_HIRAGANA = joinKana(getGroupCharacters('hiragana', 'base'));

/** One answer for each kana of `kanaText`: correct, unless `answeredKana` or `correct` is given. */
export function createAnswers(kanaText, { answeredKana = '', ...fields } = {}) {
  const answeredCharacterId = findCharacterByKana(answeredKana)?.id;
  return parseKana(kanaText).map(({ id }) => ({ characterId: id, answeredCharacterId, ...fields }));
}

/** The snapshot after the given lists of answers, in one open session. */
export function buildSnapshot(...answerLists) {
  return replayAttempts(answerLists.flat().map(createSampleAttempt));
}

export function buildHiraganaProgress(...answerLists) {
  return buildSnapshot(...answerLists).scripts.hiragana;
}
