import { isHiragana, isKatakana, toHiragana, toKatakana, toRomaji } from 'wanakana';

import {
  CHARACTERS,
  findCharacterByKana,
  getCharacter,
  getGroupCharacters,
  getRomajiLabel,
  getScriptCharacters,
  getSpellings,
  haveSameReading,
} from './characters';

const BASE_HIRAGANA =
  'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん';
const DAKUTEN_HIRAGANA = 'がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽ';
const HIRAGANA = BASE_HIRAGANA + DAKUTEN_HIRAGANA;

const joinKana = characters => characters.map(character => character.kana).join('');
const findKana = predicate => joinKana(CHARACTERS.filter(predicate));
const getUnvoicedCharacter = character => findCharacterByKana(character.kana.normalize('NFD')[0]);

describe('CHARACTERS', () => {
  it('lists the 142 kana in chart order', () => {
    expect(joinKana(CHARACTERS)).toBe(HIRAGANA + toKatakana(HIRAGANA));
  });

  it('has exactly the fields of Character in every record', () => {
    const fieldLists = new Set(CHARACTERS.map(character => Object.keys(character).join()));

    expect([...fieldLists]).toEqual(['id,script,kana,romaji,altRomaji,group,similarIds']);
  });

  it('builds id from script and romaji, except for di and du', () => {
    const exceptions = CHARACTERS.filter(({ id, script, romaji }) => id !== `${script}-${romaji}`);

    expect(exceptions.map(({ kana, id }) => [kana, id])).toEqual([
      ['ぢ', 'hiragana-di'],
      ['づ', 'hiragana-du'],
      ['ヂ', 'katakana-di'],
      ['ヅ', 'katakana-du'],
    ]);
  });

  it('agrees with wanakana on romaji', () => {
    expect(findKana(({ kana, romaji }) => romaji !== toRomaji(kana))).toBe('');
  });

  it.each(['hiragana', 'katakana'])('lists the other spellings of %s in altRomaji', script => {
    const entries = getScriptCharacters(script)
      .filter(({ altRomaji }) => altRomaji.length > 0)
      .map(({ kana, altRomaji }) => [toHiragana(kana), altRomaji]);

    expect(Object.fromEntries(entries)).toEqual({
      し: ['si'],
      ち: ['ti'],
      つ: ['tu'],
      ふ: ['hu'],
      を: ['o'],
      ん: ['nn'],
      じ: ['zi'],
      ぢ: ['di'],
      づ: ['du', 'dzu'],
    });
  });
});

describe('similarIds', () => {
  const findPairs = predicate =>
    CHARACTERS.flatMap(character =>
      character.similarIds
        .map(getCharacter)
        .filter(similar => predicate(character, similar))
        .map(similar => character.kana + similar.kana),
    );

  it('is symmetric', () => {
    expect(findPairs((first, second) => !second.similarIds.includes(first.id))).toEqual([]);
  });

  it('stays inside one script', () => {
    expect(findPairs((first, second) => first.script !== second.script)).toEqual([]);
  });

  it('excludes the character itself and characters with the same reading', () => {
    expect(findPairs(haveSameReading)).toEqual([]);
  });

  it('has no duplicates', () => {
    expect(findKana(({ similarIds }) => new Set(similarIds).size < similarIds.length)).toBe('');
  });

  it('is never empty', () => {
    expect(findKana(({ similarIds }) => similarIds.length === 0)).toBe('');
  });

  it('has three or more ids for at least 95% of characters', () => {
    const matchCount = CHARACTERS.filter(({ similarIds }) => similarIds.length >= 3).length;

    expect(matchCount / CHARACTERS.length).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    ['ぬ', 'め'],
    ['る', 'ろ'],
    ['は', 'ほ'],
    ['ば', 'ぱ'],
    ['シ', 'ツ'],
    ['ソ', 'ン'],
    ['ウ', 'ワ'],
  ])('of %s starts with %s', (kana, expectedKana) => {
    const [closestId] = findCharacterByKana(kana).similarIds;

    expect(getCharacter(closestId).kana).toBe(expectedKana);
  });

  const dakutenCharacters = CHARACTERS.filter(({ group }) => group === 'dakuten');

  it.each(dakutenCharacters)('of $kana derives from its unvoiced character', character => {
    const unvoiced = getUnvoicedCharacter(character);
    const baseIds = [unvoiced.id, ...unvoiced.similarIds];
    const dakutenIds = dakutenCharacters
      .filter(other => other !== character && baseIds.includes(getUnvoicedCharacter(other).id))
      .map(other => other.id);

    expect(new Set(character.similarIds)).toEqual(new Set([unvoiced.id, ...dakutenIds]));
  });
});

describe('getCharacter', () => {
  it('returns the character with characterId', () => {
    expect(getCharacter('katakana-shi').kana).toBe('シ');
  });

  it('throws for an unknown characterId', () => {
    expect(() => getCharacter('hiragana-xx')).toThrow('Unknown characterId "hiragana-xx"');
  });
});

describe('findCharacterByKana', () => {
  it('returns the character with that kana', () => {
    expect(findCharacterByKana('ぬ').id).toBe('hiragana-nu');
  });

  it.each(['', 'っ', 'かか', '力', 'ka'])('returns undefined for "%s"', kana => {
    expect(findCharacterByKana(kana)).toBeUndefined();
  });
});

describe('getScriptCharacters', () => {
  it.each([
    ['hiragana', isHiragana],
    ['katakana', isKatakana],
  ])('returns the characters that wanakana classifies as %s', (script, isInScript) => {
    expect(joinKana(getScriptCharacters(script))).toBe(findKana(({ kana }) => isInScript(kana)));
  });
});

describe('getGroupCharacters', () => {
  it.each([
    ['hiragana', 'base', BASE_HIRAGANA],
    ['hiragana', 'dakuten', DAKUTEN_HIRAGANA],
    ['katakana', 'base', toKatakana(BASE_HIRAGANA)],
    ['katakana', 'dakuten', toKatakana(DAKUTEN_HIRAGANA)],
  ])('returns the %s characters of group %s', (script, group, expectedKana) => {
    expect(joinKana(getGroupCharacters(script, group))).toBe(expectedKana);
  });
});

describe('getSpellings', () => {
  it('returns romaji, then altRomaji', () => {
    expect(getSpellings(findCharacterByKana('づ'))).toEqual(['zu', 'du', 'dzu']);
  });
});

describe('haveSameReading', () => {
  it.each([
    [true, 'じ', 'ぢ'],
    [true, 'ず', 'づ'],
    [true, 'お', 'を'],
    [true, 'を', 'お'],
    [true, 'か', 'か'],
    [false, 'か', 'が'],
    [false, 'し', 'ち'],
  ])('returns %s for %s and %s', (expected, firstKana, secondKana) => {
    const [first, second] = [firstKana, secondKana].map(findCharacterByKana);

    expect(haveSameReading(first, second)).toBe(expected);
  });
});

describe('getRomajiLabel', () => {
  it.each([
    ['じ', 'ji'],
    ['ぢ', 'ji (di)'],
    ['ズ', 'zu'],
    ['ヅ', 'zu (du)'],
    ['を', 'wo'],
    ['ん', 'n'],
  ])('labels %s as "%s"', (kana, expectedLabel) => {
    expect(getRomajiLabel(findCharacterByKana(kana))).toBe(expectedLabel);
  });
});
