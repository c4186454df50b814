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

function suggestUnseenRow(progress: ScriptProgress): FocusSuggestion | null {
  const rows = getChartRows(progress.deckState.script, 'base').map(row =>
    row.filter(character => character !== null),
  );
  const unseenRow = rows.find(row =>
    row.every(character => getMastery(progress, character) === 'unseen'),
  );
  if (!unseenRow) {
    return null;
  }
  return { reason: unseenRow === rows[0] ? 'firstRow' : 'nextRow', characters: unseenRow };
}

function suggestUnlockRemainder(progress: ScriptProgress): FocusSuggestion | null {
  const { isMet, remainingCharacters } = getUnlockConditions(progress).coverage;
  if (isMet || remainingCharacters.length > MAX_UNLOCK_SUGGESTION_SIZE) {
    return null;
  }
  return { reason: 'unlock', characters: remainingCharacters };
}

function suggestConfusionPair({ confusionPairs }: ScriptProgress): FocusSuggestion | null {
  const [topPair] = confusionPairs;
  if (!topPair) {
    return null;
  }
  return { reason: 'confusionPair', characters: topPair.characterIds.map(getCharacter) };
}

export function getFocusSuggestion(progress: ScriptProgress): FocusSuggestion | null {
  if (progress.deckState.dakutenUnlocked) {
    return suggestConfusionPair(progress);
  }
  return (
    suggestUnseenRow(progress) ?? suggestUnlockRemainder(progress) ?? suggestConfusionPair(progress)
  );
}
