import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useAppNavigation } from '../navigation/routes';
import { useReplaceStack } from '../navigation/useReplaceStack';
import { useStores } from '../store/storeHooks';

function usePromptTimerPauses() {
  const navigation = useAppNavigation();
  const { promptTimer } = useStores();

  useFocusEffect(
    useCallback(() => {
      promptTimer.setPaused('screenHidden', false);
      const unsubscribeFromStart = navigation.addListener('transitionStart', () =>
        promptTimer.setPaused('screenHidden', true),
      );
      const unsubscribeFromEnd = navigation.addListener('transitionEnd', () =>
        promptTimer.setPaused('screenHidden', false),
      );
      return () => {
        unsubscribeFromStart();
        unsubscribeFromEnd();
        promptTimer.setPaused('screenHidden', true);
      };
    }, [navigation, promptTimer]),
  );
}

function useSummaryOnExit() {
  const navigation = useAppNavigation();
  const replaceStack = useReplaceStack();
  const { sessionStore } = useStores();

  // Finish, the header's back button and Android's all arrive here as a removal.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          sessionStore.getState().endSession('finished');
        }
      }),
    [navigation, sessionStore],
  );

  useEffect(
    () =>
      sessionStore.subscribe(({ lastResult }) => {
        if (lastResult) {
          replaceStack({ name: 'Summary', params: lastResult });
        }
      }),
    [replaceStack, sessionStore],
  );
}

/** Runs the prompt timer only while the screen is in view, and shows the summary at the end. */
export function usePracticeScreen() {
  usePromptTimerPauses();
  useSummaryOnExit();
}
