import type { QuizDirection } from '../../domain/attempt';
import { getRomajiLabel } from '../../domain/characters';
import { formatBestTime, UNLOCK_NOTE } from '../../domain/format';
import type { Question } from '../../domain/question';
import type { QuizState } from '../../store/quizStore';

export const INSTRUCTIONS: Record<QuizDirection, string> = {
  kanaToRomaji: 'How is this read?',
  romajiToKana: 'Which one is this?',
};

/** What a screen reader says for the question's current state. */
export function getAnnouncement(
  { character, direction }: Question,
  { answer, outcome, isHintVisible }: QuizState,
): string {
  const romajiLabel = getRomajiLabel(character);
  const solution = `${character.kana} is ${romajiLabel}`;
  if (answer && outcome) {
    return [
      answer.correct ? 'Correct' : `Not quite. ${solution}`,
      outcome.newBestMs !== null && formatBestTime(outcome.newBestMs),
      outcome.hasUnlockedDakuten && UNLOCK_NOTE,
    ]
      .filter(Boolean)
      .join('. ');
  }
  if (isHintVisible) {
    return `Hint: ${solution}`;
  }
  return `${INSTRUCTIONS[direction]} ${direction === 'kanaToRomaji' ? character.kana : romajiLabel}`;
}
