import type { Mode } from './attempt';
import type { Character, Script } from './characters';

export const NO_VALUE = '–';
export const UNLOCK_NOTE = 'Voiced characters unlocked';

export const SCRIPT_NAMES: Record<Script, string> = { hiragana: 'Hiragana', katakana: 'Katakana' };
export const MODE_NAMES: Record<Mode, string> = { quiz: 'Quiz', chat: 'Chat' };

export function formatSeconds(durationMs: number | null): string {
  return durationMs === null ? NO_VALUE : `${(Math.round(durationMs / 100) / 10).toFixed(1)} s`;
}

export function formatBestTime(bestMs: number): string {
  return `New best: ${formatSeconds(bestMs)}`;
}

export function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

export function formatAccuracy(correctCount: number, answerCount: number): string {
  return answerCount === 0 ? NO_VALUE : formatPercentage(correctCount / answerCount);
}

/** "1 stroke", "2 strokes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatKanaList(characters: Character[], separator = ''): string {
  return characters.map(({ kana }) => kana).join(separator);
}

/** Removes the `**` that marks bold words. */
export function removeMarkup(text: string): string {
  return text.replaceAll('**', '');
}
