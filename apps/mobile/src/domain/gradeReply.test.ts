import { CHARACTERS, findCharacterByKana } from './characters';
import { gradeReply } from './gradeReply';
import { normalizeInput } from './normalizeInput';

const gradeText = (text, targetKana) =>
  gradeReply(normalizeInput(text), findCharacterByKana(targetKana));

it('accepts every character as its own answer', () => {
  const results = new Set(CHARACTERS.map(({ kana }) => gradeText(kana, kana).result));
  expect(results).toEqual(new Set(['correct']));
});

it('accepts no character as the answer for another', () => {
  const acceptedCounts = CHARACTERS.map(
    target => CHARACTERS.filter(({ kana }) => gradeReply(kana, target).result === 'correct').length,
  );
  expect(new Set(acceptedCounts)).toEqual(new Set([1]));
});

it.each([
  ['half-width katakana', 'ｶﾞ', 'ガ'],
  ['a spacing dakuten', 'か゛', 'が'],
  ['a spacing handakuten', 'は゜', 'ぱ'],
  ['a combining dakuten', 'か\u3099', 'が'],
  ['surrounding spaces', ' \u3000か\n', 'か'],
  ['invisible format characters', '\uFEFF\u200Bか\u200E', 'か'],
])('accepts %s', (_description, text, targetKana) => {
  expect(gradeText(text, targetKana)).toEqual({ result: 'correct' });
});

it.each([
  ['カ', 'か', 'otherScript'],
  ['キ', 'か', 'otherScript'],
  ['ｶ', 'か', 'otherScript'],
  ['か', 'カ', 'otherScript'],
  ['ヂ', 'じ', 'otherScript'],
  ['ッ', 'つ', 'otherScript'],
  ...['き', 'かか', 'カカ', 'ー', '蚊', '力', 'xx', 'ki', '🐕', 'っ'].map(text => [
    text,
    'か',
    'mismatch',
  ]),
])('grades %s for %s as incorrect with reason %s', (text, targetKana, reason) => {
  expect(gradeText(text, targetKana)).toEqual({ result: 'incorrect', reason });
});

it.each([
  ['ka', 'か', 'romaji'],
  ['ＫＡ', 'か', 'romaji'],
  ['si', 'し', 'romaji'],
  ['o', 'を', 'romaji'],
  ...['ぢじ', 'じぢ', 'ヅズ', 'おを', 'をお'].map(pair => [...pair, 'sameReading']),
  ...'力カ 口ロ 二ニ 工エ 夕タ 卜ト 八ハ 千チ 三ミ 才オ'
    .split(' ')
    .map(pair => [...pair, 'similarKanji']),
  ...['っつ', 'ぁあ', 'ャヤ', 'ヶケ'].map(pair => [...pair, 'smallForm']),
])('leaves %s for %s unscored with reason %s', (text, targetKana, reason) => {
  expect(gradeText(text, targetKana)).toEqual({ result: 'unscored', reason });
});
