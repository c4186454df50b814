// Writes the subset of Klee One that the app ships. The complete font is 8 MB, nearly all kanji.
import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE_URL = new URL(
  import.meta.resolve('@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf'),
);
// Android finds a font by its file name and iOS by its PostScript name, so the two must match.
const OUTPUT_URL = new URL('../assets/fonts/KleeOne-SemiBold.ttf', import.meta.url);

function getCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

const BASIC_LATIN = getCharacterRange(0x20, 0x7e);
// The Hiragana and Katakana blocks, which include ゛, ゜ and ー.
const KANA = getCharacterRange(0x3040, 0x30ff);
const MODIFIER_KEY_KANJI = '小';
const KATAKANA_LOOKALIKE_KANJI = '力口二工夕卜八千三才';

const subset = await subsetFont(
  await readFile(SOURCE_URL),
  BASIC_LATIN + KANA + MODIFIER_KEY_KANJI + KATAKANA_LOOKALIKE_KANJI,
  { keepFeatures: ['kern', 'tnum'] },
);
await writeFile(OUTPUT_URL, subset);
