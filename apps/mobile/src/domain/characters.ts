import characterRecords from '../data/characters.json';

export const SCRIPTS = ['hiragana', 'katakana'] as const;
export type Script = (typeof SCRIPTS)[number];
export type CharacterGroup = 'base' | 'dakuten';

export const OTHER_SCRIPT: Record<Script, Script> = { hiragana: 'katakana', katakana: 'hiragana' };

export interface Character {
  id: string;
  script: Script;
  kana: string;
  romaji: string;
  altRomaji: string[];
  group: CharacterGroup;
  /** Closest first. */
  similarIds: string[];
}

/** In chart order: hiragana before katakana, base before dakuten. */
export const CHARACTERS = characterRecords as readonly Character[];

const charactersById = new Map(CHARACTERS.map(character => [character.id, character]));
const charactersByKana = new Map(CHARACTERS.map(character => [character.kana, character]));

export function getCharacter(characterId: string): Character {
  const character = charactersById.get(characterId);
  if (!character) {
    throw new Error(`Unknown characterId "${characterId}"`);
  }
  return character;
}

export function findCharacterByKana(kana: string): Character | undefined {
  return charactersByKana.get(kana);
}

export function convertToScript(character: Character, script: Script): Character {
  return getCharacter(character.id.replace(character.script, script));
}

export function getScriptCharacters(script: Script): Character[] {
  return CHARACTERS.filter(character => character.script === script);
}

export function getGroupCharacters(script: Script, group: CharacterGroup): Character[] {
  return getScriptCharacters(script).filter(character => character.group === group);
}

export function getSpellings(character: Character): string[] {
  return [character.romaji, ...character.altRomaji];
}

/** True for じ and ぢ, ず and づ, お and を, and for a character and itself. */
export function haveSameReading(first: Character, second: Character): boolean {
  return getSpellings(first).some(spelling => getSpellings(second).includes(spelling));
}

/** The reading as the learner sees it. ぢ and づ add their keys, to differ from じ and ず. */
export function getRomajiLabel({ romaji, altRomaji }: Character): string {
  const distinctSpelling = altRomaji.find(spelling => spelling === 'di' || spelling === 'du');
  return distinctSpelling ? `${romaji} (${distinctSpelling})` : romaji;
}

/** Katakana for both scripts, because speech engines read は and へ as the particles wa and e. */
export function getSpokenText(character: Character): string {
  return convertToScript(character, 'katakana').kana;
}
