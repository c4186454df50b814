import { type Character, convertToScript } from './characters';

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

const FLICK_KEYS: readonly FlickKey[] = [
  { tap: 'あ', left: 'い', up: 'う', right: 'え', down: 'お' },
  { tap: 'か', left: 'き', up: 'く', right: 'け', down: 'こ' },
  { tap: 'さ', left: 'し', up: 'す', right: 'せ', down: 'そ' },
  { tap: 'た', left: 'ち', up: 'つ', right: 'て', down: 'と' },
  { tap: 'な', left: 'に', up: 'ぬ', right: 'ね', down: 'の' },
  { tap: 'は', left: 'ひ', up: 'ふ', right: 'へ', down: 'ほ' },
  { tap: 'ま', left: 'み', up: 'む', right: 'め', down: 'も' },
  { tap: 'や', up: 'ゆ', down: 'よ' },
  { tap: 'ら', left: 'り', up: 'る', right: 'れ', down: 'ろ' },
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
