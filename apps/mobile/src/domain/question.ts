import type { QuizDirection } from './attempt';
import type { Character } from './characters';
import { selectDistractors } from './distractors';
import { findConfusedCharacter } from './focus';
import type { ScriptProgress } from './progress';
import { type GetRandomNumber, shuffleItems } from './random';
import type { DirectionSetting } from './settings';

export interface Question {
  character: Character;
  direction: QuizDirection;
  options: Character[];
}

interface QuestionContext {
  progress: ScriptProgress;
  focusCharacterIds: string[] | null;
  directionSetting: DirectionSetting;
}

function selectDirection(setting: DirectionSetting, getRandomNumber: GetRandomNumber) {
  if (setting !== 'mixed') {
    return setting;
  }
  return getRandomNumber() < 0.5 ? 'kanaToRomaji' : 'romajiToKana';
}

export function createQuestion(
  character: Character,
  { progress, focusCharacterIds, directionSetting }: QuestionContext,
  getRandomNumber: GetRandomNumber,
): Question {
  const { deckState, confusionPairs } = progress;
  const confusedCharacter = focusCharacterIds
    ? findConfusedCharacter(character, confusionPairs, focusCharacterIds)
    : undefined;
  const distractors = selectDistractors(character, deckState, confusedCharacter, getRandomNumber);
  return {
    character,
    direction: selectDirection(directionSetting, getRandomNumber),
    options: shuffleItems([character, ...distractors], getRandomNumber),
  };
}
