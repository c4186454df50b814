import { createStore } from 'zustand';

import type { AppDependencies } from '../dependencies';
import type { AttemptOutcome } from '../domain/applyAttempt';
import type { Character } from '../domain/characters';
import { createQuestion, type Question } from '../domain/question';
import type { PromptTimer } from '../services/promptTimer';
import type { ProgressStore } from './progressStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';

/** The result is drawn first. Storing the answer and updating the stats would delay its frame. */
export const RECORD_DELAY_MS = 50;
const NEXT_QUESTION_DELAY_MS = 1000;

export interface QuizState {
  question: Question | null;
  /** Set from the tap until the next question. */
  answer: { option: Character; correct: boolean } | null;
  /** Set once the answer is recorded. */
  outcome: AttemptOutcome | null;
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
    outcome: null,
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
      set({ question, answer: null, outcome: null, isHintVisible: false });
    },
    selectOption(option) {
      const { question, answer, showNextQuestion } = get();
      const { session, captureAttempt, recordAttempt } = sessionStore.getState();
      // A double tap on the button that started the quiz can reach an option in mid-transition.
      if (!session || !question || answer || promptTimer.isPaused('screenHidden')) {
        return;
      }
      promptTimer.cancelHint();
      const correct = option.id === question.character.id;
      captureAttempt(session, {
        characterId: question.character.id,
        direction: question.direction,
        correct,
        answeredCharacterId: correct ? undefined : option.id,
      });
      set({ answer: { option, correct } });
      setTimeout(() => set({ outcome: recordAttempt() }), RECORD_DELAY_MS);
      nextQuestionTimeoutId = setTimeout(showNextQuestion, NEXT_QUESTION_DELAY_MS);
    },
  }));
}
