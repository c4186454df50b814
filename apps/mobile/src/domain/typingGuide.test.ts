import { toKana, toKatakana } from 'wanakana';

import { CHARACTERS, findCharacterByKana, getScriptCharacters } from './characters';
import { getTypingGuide } from './typingGuide';

// Each entry: hiragana, key label, flick direction, presses of the modifier key.
const FLICK_TABLE = `
  あ あ tap 0 | い あ left 0 | う あ up 0 | え あ right 0 | お あ down 0
  か か tap 0 | き か left 0 | く か up 0 | け か right 0 | こ か down 0
  さ さ tap 0 | し さ left 0 | す さ up 0 | せ さ right 0 | そ さ down 0
  た た tap 0 | ち た left 0 | つ た up 0 | て た right 0 | と た down 0
  な な tap 0 | に な left 0 | ぬ な up 0 | ね な right 0 | の な down 0
  は は tap 0 | ひ は left 0 | ふ は up 0 | へ は right 0 | ほ は down 0
  ま ま tap 0 | み ま left 0 | む ま up 0 | め ま right 0 | も ま down 0
  や や tap 0 | ゆ や up 0 | よ や down 0
  ら ら tap 0 | り ら left 0 | る ら up 0 | れ ら right 0 | ろ ら down 0
  わ わ tap 0 | を わ left 0 | ん わ up 0
  が か tap 1 | ぎ か left 1 | ぐ か up 1 | げ か right 1 | ご か down 1
  ざ さ tap 1 | じ さ left 1 | ず さ up 1 | ぜ さ right 1 | ぞ さ down 1
  だ た tap 1 | ぢ た left 1 | づ た up 2 | で た right 1 | ど た down 1
  ば は tap 1 | び は left 1 | ぶ は up 1 | べ は right 1 | ぼ は down 1
  ぱ は tap 2 | ぴ は left 2 | ぷ は up 2 | ぺ は right 2 | ぽ は down 2
`;
const FLICK_CASES = FLICK_TABLE.trim()
  .split(/[|\n]/)
  .map(entry => entry.trim().split(' '))
  .flatMap(([hiragana, keyLabel, direction, pressCount]) =>
    [hiragana, toKatakana(hiragana)].map(kana => [kana, keyLabel, direction, Number(pressCount)]),
  );

const getGuide = kana => getTypingGuide(findCharacterByKana(kana));

describe('getTypingGuide', () => {
  it.each(FLICK_CASES)(
    'types %s with key %s, flickDirection %s and modifierPressCount %i',
    (kana, keyLabel, flickDirection, modifierPressCount) => {
      expect(getGuide(kana)).toMatchObject({
        flickKey: { tap: keyLabel },
        flickDirection,
        modifierPressCount,
      });
    },
  );

  it.each([
    ['ぬ', { tap: 'な', left: 'に', up: 'ぬ', right: 'ね', down: 'の' }],
    ['ヅ', { tap: 'た', left: 'ち', up: 'つ', right: 'て', down: 'と' }],
    ['よ', { tap: 'や', up: 'ゆ', down: 'よ' }],
    ['ン', { tap: 'わ', left: 'を', up: 'ん' }],
  ])('labels the flickKey of %s with unvoiced hiragana', (kana, expectedKey) => {
    expect(getGuide(kana).flickKey).toEqual(expectedKey);
  });

  it.each(CHARACTERS)('returns romajiKeys that produce $kana in IME mode', character => {
    const { romajiKeys } = getTypingGuide(character);
    // wanakana converts upper case to katakana.
    const input = character.script === 'katakana' ? romajiKeys.toUpperCase() : romajiKeys;

    expect(toKana(input, { IMEMode: true })).toBe(character.kana);
  });

  it.each([
    ['し', 'shi'],
    ['ち', 'chi'],
    ['ツ', 'tsu'],
    ['フ', 'fu'],
    ['じ', 'ji'],
  ])('prefers the Hepburn romajiKeys for %s', (kana, expectedKeys) => {
    expect(getGuide(kana).romajiKeys).toBe(expectedKeys);
  });

  it('sets needsSuggestion for katakana only', () => {
    const characters = CHARACTERS.filter(character => getTypingGuide(character).needsSuggestion);

    expect(characters).toEqual(getScriptCharacters('katakana'));
  });
});
