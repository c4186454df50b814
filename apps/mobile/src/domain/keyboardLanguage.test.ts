import { inferKeyboardLanguage, parseKeyboardLanguage } from './keyboardLanguage';

it.each([
  ['ja', 'japanese'],
  ['ja-JP', 'japanese'],
  ['ja_JP', 'japanese'],
  ['en-GB', 'other'],
  ['jam', 'other'],
  ...['', 'emoji', 'dictation', 'mul'].map(tag => [tag, 'unknown']),
])('parses the language tag "%s" as %s', (languageTag, expected) => {
  expect(parseKeyboardLanguage(languageTag)).toBe(expected);
});

it.each([
  ['か', 'japanese'],
  ['ｶ', 'japanese'],
  ['かk', 'japanese'],
  ['Ka', 'other'],
  ['🐕', 'unknown'],
])('infers from the reply %s that the keyboard is %s', (text, expected) => {
  expect(inferKeyboardLanguage(text)).toBe(expected);
});
