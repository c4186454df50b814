import { type Character, getCharacter, OTHER_SCRIPT } from './characters';
import { formatKanaList } from './format';
import type { ReplyGrade } from './gradeReply';
import type { SessionOptions } from './session';
import { getTypingGuide } from './typingGuide';

const IDENTICAL_GLYPH_PAIRS = ['へヘ', 'べベ', 'ぺペ'];
/** The romaji keys of ん, ぢ, づ and を, which differ from how those are read. */
const IRREGULAR_ROMAJI_KEYS = ['nn', 'di', 'du', 'wo'];

export function getGreetingLines({ script, focusCharacterIds }: SessionOptions): string[] {
  const lines = [`I’ll send you a syllable.\nText it back in ${script}!`];
  if (script === 'katakana') {
    lines.push('Your keyboard types hiragana first. Pick the katakana from its suggestions.');
  }
  if (focusCharacterIds) {
    lines.push(`We’ll stick to ${formatKanaList(focusCharacterIds.map(getCharacter))}.`);
  }
  return lines;
}

function getOtherScriptLines(reply: string, target: Character): string[] {
  const line = `That's ${OTHER_SCRIPT[target.script]}`;
  const looksIdentical = IDENTICAL_GLYPH_PAIRS.some(
    pair => pair.includes(reply) && pair.includes(target.kana),
  );
  return looksIdentical
    ? [line, `These two look the same! Pick the ${target.script} one from the suggestions.`]
    : [line];
}

function getRomajiLines(target: Character): string[] {
  const line = 'Right sound! Now type it in kana.';
  const { romajiKeys } = getTypingGuide(target);
  return IRREGULAR_ROMAJI_KEYS.includes(romajiKeys)
    ? [line, `On a Japanese romaji keyboard, the keys are **${romajiKeys}**.`]
    : [line];
}

/** The tutor's response to a reply, one bubble a line. A correct reply gets only the next prompt. */
export function getResponseLines(grade: ReplyGrade, reply: string, target: Character): string[] {
  if (grade.result === 'correct') {
    return [];
  }
  switch (grade.reason) {
    case 'otherScript':
      return getOtherScriptLines(reply, target);
    case 'romaji':
      return getRomajiLines(target);
    case 'sameReading':
      return [`${reply} sounds the same! Try the other one.`];
    case 'similarKanji':
      return [`So close: ${reply} is a kanji. Pick the katakana suggestion.`];
    case 'smallForm':
      return [`${reply} is the small one. Try it full size.`];
    case 'mismatch':
      return ['Not quite, try again'];
  }
}
