import {
  type Character,
  findCharacterByKana,
  getSpellings,
  haveSameReading,
  OTHER_SCRIPT,
  type Script,
} from './characters';

export type ReplyGrade =
  | { result: 'correct' }
  | { result: 'incorrect'; reason: 'otherScript' | 'mismatch' }
  | { result: 'unscored'; reason: 'romaji' | 'sameReading' | 'similarKanji' | 'smallForm' };

export type AnswerResult = ReplyGrade['result'];

const SINGLE_KANA_PATTERNS: Record<Script, RegExp> = {
  hiragana: /^[ぁ-ゖ]$/,
  katakana: /^[ァ-ヺ]$/,
};

// prettier-ignore
const SIMILAR_KANJI: Record<string, string> = {
  カ: '力', ロ: '口', ニ: '二', エ: '工', タ: '夕', ト: '卜', ハ: '八', チ: '千', ミ: '三', オ: '才',
};

// prettier-ignore
const SMALL_FORMS: Record<string, string> = {
  あ: 'ぁ', い: 'ぃ', う: 'ぅ', え: 'ぇ', お: 'ぉ', か: 'ゕ',
  け: 'ゖ', つ: 'っ', や: 'ゃ', ゆ: 'ゅ', よ: 'ょ', わ: 'ゎ',
  ア: 'ァ', イ: 'ィ', ウ: 'ゥ', エ: 'ェ', オ: 'ォ', カ: 'ヵ',
  ケ: 'ヶ', ツ: 'ッ', ヤ: 'ャ', ユ: 'ュ', ヨ: 'ョ', ワ: 'ヮ',
};

/** Expects `reply` to have passed through `normalizeInput`. */
export function gradeReply(reply: string, target: Character): ReplyGrade {
  if (reply === target.kana) {
    return { result: 'correct' };
  }
  if (SINGLE_KANA_PATTERNS[OTHER_SCRIPT[target.script]].test(reply)) {
    return { result: 'incorrect', reason: 'otherScript' };
  }
  if (getSpellings(target).includes(reply.toLowerCase())) {
    return { result: 'unscored', reason: 'romaji' };
  }
  const answeredCharacter = findCharacterByKana(reply);
  if (answeredCharacter && haveSameReading(answeredCharacter, target)) {
    return { result: 'unscored', reason: 'sameReading' };
  }
  if (reply === SIMILAR_KANJI[target.kana]) {
    return { result: 'unscored', reason: 'similarKanji' };
  }
  if (reply === SMALL_FORMS[target.kana]) {
    return { result: 'unscored', reason: 'smallForm' };
  }
  return { result: 'incorrect', reason: 'mismatch' };
}
