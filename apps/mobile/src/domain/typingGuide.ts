import { type Character, convertToScript } from './characters';
import { getChartRows } from './chart';

export type FlickDirection = 'tap' | 'left' | 'up' | 'right' | 'down';

/** The kana that each direction types. Keyboards label keys in hiragana for both scripts. */
export type FlickKey = { tap: string } & Partial<Record<FlickDirection, string>>;

export interface TypingGuide {
  flickKey: FlickKey;
  flickDirection: FlickDirection;
  /** Presses of the ゛゜小 key after the flick. */
  modifierPressCount: 0 | 1 | 2;
  romajiKeys: string;
  /** True for katakana: keyboards type hiragana and offer the katakana as a suggestion. */
  needsSuggestion: boolean;
}

const FLICK_DIRECTIONS: readonly FlickDirection[] = ['tap', 'left', 'up', 'right', 'down'];

/** Each chart row is one key, except the last two: わ, を and ん share a key. */
const FLICK_KEYS: readonly FlickKey[] = [
  ...getChartRows('hiragana', 'base')
    .slice(0, -2)
    .map(row => row.map(character => character?.kana))
    .flatMap(([tap, left, up, right, down]) => (tap ? [{ tap, left, up, right, down }] : [])),
  { tap: 'わ', left: 'を', up: 'ん' },
];

/** Needed where romaji fails: "ji" types じ, "zu" types ず, and "n" waits for a vowel. */
const KEYBOARD_SPELLINGS = ['di', 'du', 'nn'];

function getFlickGesture(hiragana: string): Pick<TypingGuide, 'flickKey' | 'flickDirection'> {
  // NFD splits が into か and a combining mark.
  const unvoicedKana = hiragana.normalize('NFD').charAt(0);
  for (const flickKey of FLICK_KEYS) {
    const flickDirection = FLICK_DIRECTIONS.find(direction => flickKey[direction] === unvoicedKana);
    if (flickDirection) {
      return { flickKey, flickDirection };
    }
  }
  throw new Error(`No flick key for hiragana "${hiragana}"`);
}

function getModifierPressCount({ group, kana, romaji }: Character): 0 | 1 | 2 {
  if (group === 'base') {
    return 0;
  }
  // The key cycles through つ, っ, づ and through は, ば, ぱ.
  return kana === 'づ' || romaji.startsWith('p') ? 2 : 1;
}

export function getTypingGuide(character: Character): TypingGuide {
  const { script, romaji, altRomaji } = character;
  const hiraganaCharacter = convertToScript(character, 'hiragana');
  return {
    ...getFlickGesture(hiraganaCharacter.kana),
    modifierPressCount: getModifierPressCount(hiraganaCharacter),
    romajiKeys: altRomaji.find(spelling => KEYBOARD_SPELLINGS.includes(spelling)) ?? romaji,
    needsSuggestion: script === 'katakana',
  };
}
