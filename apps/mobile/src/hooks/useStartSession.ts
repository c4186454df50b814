import type { SessionOptions } from '../domain/session';
import { useReplaceStack } from '../navigation/useReplaceStack';
import { useStores } from '../store/storeHooks';

export function useStartSession() {
  const { sessionStore, quizStore, chatStore } = useStores();
  const replaceStack = useReplaceStack();

  return function startSession(options: SessionOptions) {
    sessionStore.getState().startSession(options);
    if (options.mode === 'quiz') {
      quizStore.getState().showNextQuestion();
      replaceStack({ name: 'Quiz' });
    } else {
      chatStore.getState().startThread();
      replaceStack({ name: 'Chat' });
    }
  };
}
