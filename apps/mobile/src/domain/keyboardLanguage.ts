import { normalizeInput } from './normalizeInput';

export type KeyboardLanguage = 'japanese' | 'other' | 'unknown';

const UNINFORMATIVE_TAGS = ['', 'emoji', 'dictation', 'mul'];

export function parseKeyboardLanguage(languageTag: string): KeyboardLanguage {
  if (UNINFORMATIVE_TAGS.includes(languageTag)) {
    return 'unknown';
  }
  return /^ja($|[-_])/i.test(languageTag) ? 'japanese' : 'other';
}

/** What a reply reveals about the keyboard that typed it. */
export function inferKeyboardLanguage(text: string): KeyboardLanguage {
  const reply = normalizeInput(text);
  if (/[ぁ-ゖァ-ヺ]/.test(reply)) {
    return 'japanese';
  }
  return /[a-z]/i.test(reply) ? 'other' : 'unknown';
}
