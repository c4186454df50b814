import {
  BASE_HIRAGANA,
  buildHiraganaProgress,
  createAnswers,
  parseKana,
} from '../../test/support/answers';
import { getFocusSuggestion } from './focusSuggestion';

const ALL_SEEN = createAnswers(BASE_HIRAGANA);
const CONFUSION = createAnswers('あ', { answeredKana: 'お' });
const buildSuggestion = (...answerLists) =>
  getFocusSuggestion(buildHiraganaProgress(...answerLists));

it('suggests the first row to a beginner', () => {
  expect(buildSuggestion()).toEqual({ reason: 'firstRow', characters: parseKana('あいうえお') });
});

it('prefers a wholly unseen row to the characters that block the unlock', () => {
  const answers = ALL_SEEN.slice(0, -3);
  expect(buildSuggestion(answers, answers)).toEqual({
    reason: 'nextRow',
    characters: parseKana('わを'),
  });
});

it('prefers the next row with an unseen character to a confusion pair', () => {
  expect(buildSuggestion(createAnswers('あいうえおか'), CONFUSION)).toEqual({
    reason: 'nextRow',
    characters: parseKana('かきくけこ'),
  });
});

it('prefers the 10 characters that block the unlock to a confusion pair', () => {
  expect(buildSuggestion(ALL_SEEN, ALL_SEEN.slice(10), CONFUSION)).toEqual({
    reason: 'unlock',
    characters: parseKana('あいうえおかきくけこ'),
  });
});

it('suggests the top confusion pair when 11 characters block the unlock', () => {
  expect(buildSuggestion(ALL_SEEN, ALL_SEEN.slice(11), CONFUSION)).toEqual({
    reason: 'confusionPair',
    characters: parseKana('あお'),
  });
});

it('suggests nothing after an unlock without confusion pairs', () => {
  expect(buildSuggestion(createAnswers(BASE_HIRAGANA.repeat(4)))).toBeNull();
});
