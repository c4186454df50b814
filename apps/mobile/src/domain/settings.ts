import type { QuizDirection } from './attempt';

export type DirectionSetting = QuizDirection | 'mixed';

export interface Settings {
  direction: DirectionSetting;
  haptics: boolean;
  /** Speaks each answer once it is graded. */
  speech: boolean;
  diagnostics: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  direction: 'mixed',
  haptics: true,
  speech: false,
  diagnostics: true,
};
