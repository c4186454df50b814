import type { SessionOptions } from '../domain/session';
import type { Stores } from './createStores';

/** Opens a session and its first prompt. */
export function startPractice(
  { sessionStore, quizStore, chatStore }: Stores,
  options: SessionOptions,
) {
  sessionStore.getState().startSession(options);
  if (options.mode === 'quiz') {
    quizStore.getState().showNextQuestion();
  } else {
    chatStore.getState().startThread();
  }
}
