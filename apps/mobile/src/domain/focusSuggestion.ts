import { type Character, getCharacter } from './characters';
import { getChartRows } from './chart';
import { getMastery } from './mastery';
import type { ScriptProgress } from './progress';
import { getUnlockConditions } from './unlock';

const MAX_UNLOCK_SUGGESTION_SIZE = 10;

export interface FocusSuggestion {
  reason: 'firstRow' | 'nextRow' | 'unlock' | 'confusionPair';
  characters: Character[];
}

function suggestUnlockStep(progress: ScriptProgress): FocusSuggestion | null {
  const isUnseen = (character: Character) => getMastery(progress, character) === 'unseen';
  const rows = getChartRows(progress.deckState.script, 'base').map(row =>
    row.filter(character => character !== null),
  );
  const { isMet, remainingCharacters } = getUnlockConditions(progress).coverage;
  const hasStartedEveryRow = !rows.some(row => row.every(isUnseen));
  if (hasStartedEveryRow && !isMet && remainingCharacters.length <= MAX_UNLOCK_SUGGESTION_SIZE) {
    return { reason: 'unlock', characters: remainingCharacters };
  }
  const nextRow = rows.find(row => row.some(isUnseen));
  if (!nextRow) {
    return null;
  }
  return { reason: nextRow === rows[0] ? 'firstRow' : 'nextRow', characters: nextRow };
}

function suggestConfusionPair({ confusionPairs }: ScriptProgress): FocusSuggestion | null {
  const [topPair] = confusionPairs;
  if (!topPair) {
    return null;
  }
  return { reason: 'confusionPair', characters: topPair.characterIds.map(getCharacter) };
}

export function getFocusSuggestion(progress: ScriptProgress): FocusSuggestion | null {
  return suggestUnlockStep(progress) ?? suggestConfusionPair(progress);
}
