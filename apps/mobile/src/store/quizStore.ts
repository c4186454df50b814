import { createStore } from 'zustand';

import type { AppDependencies } from '../dependencies';
import type { AttemptOutcome } from '../domain/applyAttempt';
import type { Character } from '../domain/characters';
import { createQuestion, type Question } from '../domain/question';
import type { PromptTimer } from '../services/promptTimer';
import type { ProgressStore } from './progressStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';

const NEXT_QUESTION_DELAY_MS = 1000;

export interface QuizAnswer extends AttemptOutcome {
  option: Character;
  correct: boolean;
}

export interface QuizState {
  question: Question | null;
  /** Set from the tap until the next question. */
  answer: QuizAnswer | null;
  isHintVisible: boolean;
  showNextQuestion: () => void;
  selectOption: (option: Character) => void;
}

interface Collaborators {
  progressStore: ProgressStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  promptTimer: PromptTimer;
}

export function createQuizStore(
  { getRandomNumber }: AppDependencies,
  { progressStore, sessionStore, settingsStore, promptTimer }: Collaborators,
) {
  let nextQuestionTimeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore<QuizState>((set, get) => ({
    question: null,
    answer: null,
    isHintVisible: false,
    showNextQuestion() {
      clearTimeout(nextQuestionTimeoutId);
      const { session, startPrompt } = sessionStore.getState();
      if (!session) {
        return;
      }
      const character = startPrompt(session, () => set({ isHintVisible: true }));
      const context = {
        progress: progressStore.getState().snapshot.scripts[session.script],
        focusCharacterIds: session.focusCharacterIds,
        directionSetting: settingsStore.getState().settings.direction,
      };
      const question = createQuestion(character, context, getRandomNumber);
      set({ question, answer: null, isHintVisible: false });
    },
    selectOption(option) {
      const { question, answer, showNextQuestion } = get();
      const { session, recordAttempt } = sessionStore.getState();
      if (!session || !question || answer) {
        return;
      }
      promptTimer.cancelHint();
      const correct = option.id === question.character.id;
      const outcome = recordAttempt(session, {
        characterId: question.character.id,
        direction: question.direction,
        correct,
        answeredCharacterId: correct ? undefined : option.id,
      });
      set({ answer: { ...outcome, option, correct } });
      nextQuestionTimeoutId = setTimeout(showNextQuestion, NEXT_QUESTION_DELAY_MS);
    },
  }));
}
