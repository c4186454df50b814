import type { SessionOptions } from '../domain/session';
import { useReplaceStack } from '../navigation/useReplaceStack';
import { startPractice } from '../store/startPractice';
import { useStores } from '../store/storeHooks';

export function useStartSession() {
  const stores = useStores();
  const replaceStack = useReplaceStack();

  return function startSession(options: SessionOptions) {
    startPractice(stores, options);
    replaceStack({ name: options.mode === 'quiz' ? 'Quiz' : 'Chat' });
  };
}
