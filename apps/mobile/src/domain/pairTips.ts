import pairTipRecords from '../data/pairTips.json';
import type { Character } from './characters';

/** Each key is the two kana of a pair, in either order. */
const tipsByKanaPair: Record<string, string> = pairTipRecords;

/** How to tell the two characters apart. Key words are wrapped in `**`, to be rendered bold. */
export function findPairTip(first: Character, second: Character): string | undefined {
  return tipsByKanaPair[first.kana + second.kana] ?? tipsByKanaPair[second.kana + first.kana];
}
