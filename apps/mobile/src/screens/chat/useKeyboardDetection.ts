import { useEffect } from 'react';

import { useDependencies } from '../../hooks/useDependencies';
import { startKeyboardPolling } from '../../services/keyboardPolling';
import { useKeyboardStore } from '../../store/storeHooks';

/** The OS can name the keyboard's language only while a field has focus. */
export function useKeyboardDetection(isFieldFocused: boolean) {
  const { keyboardLanguageReader } = useDependencies();
  const observeLanguageTag = useKeyboardStore(state => state.observeLanguageTag);

  useEffect(() => {
    if (isFieldFocused) {
      return startKeyboardPolling(keyboardLanguageReader, observeLanguageTag);
    }
  }, [isFieldFocused, keyboardLanguageReader, observeLanguageTag]);
}
