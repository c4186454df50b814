import {
  type Character,
  type CharacterGroup,
  CHARACTERS,
  getGroupCharacters,
  type Script,
} from './characters';

const COLUMN_VOWELS = ['a', 'i', 'u', 'e', 'o'];

function getColumnIndex({ romaji }: Character): number {
  // ん has no vowel. The traditional chart puts it first in a row of its own.
  return romaji === 'n' ? 0 : COLUMN_VOWELS.findIndex(vowel => romaji.endsWith(vowel));
}

/** The traditional chart: a row per consonant, a column per vowel, and null for each gap. */
export function getChartRows(script: Script, group: CharacterGroup): (Character | null)[][] {
  const rows: (Character | null)[][] = [];
  let currentRow: (Character | null)[] = [];
  for (const character of getGroupCharacters(script, group)) {
    const columnIndex = getColumnIndex(character);
    if (columnIndex === 0) {
      currentRow = COLUMN_VOWELS.map(() => null);
      rows.push(currentRow);
    }
    currentRow[columnIndex] = character;
  }
  return rows;
}

/** Selects all of `characters`, or deselects them if all were selected. Keeps chart order. */
export function toggleSelection(selectedIds: string[], characters: Character[]): string[] {
  const wereAllSelected = characters.every(({ id }) => selectedIds.includes(id));
  return CHARACTERS.filter(character =>
    characters.includes(character) ? !wereAllSelected : selectedIds.includes(character.id),
  ).map(({ id }) => id);
}
