export const MODES = ['quiz', 'chat'] as const;
export type Mode = (typeof MODES)[number];

export const QUIZ_DIRECTIONS = ['kanaToRomaji', 'romajiToKana'] as const;
export type QuizDirection = (typeof QUIZ_DIRECTIONS)[number];

export const HINT_DELAY_MS = 8000;

export interface Attempt {
  id: string;
  sessionId: string;
  characterId: string;
  mode: Mode;
  direction: QuizDirection | 'typing';
  correct: boolean;
  /** The character given instead, when an incorrect answer was one. */
  answeredCharacterId?: string;
  responseMs: number;
  hintShown: boolean;
  /** Milliseconds since the Unix epoch, like every stored time. */
  at: number;
}
