import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../store/storeHooks';

/** Tracks the uncontrolled reply field's text, and sends it. */
export function useReplyField() {
  const navigation = useAppNavigation();
  const { chatStore, keyboardStore } = useStores();
  const fieldRef = useRef<TextInput>(null);
  const textRef = useRef('');
  const [hasText, setHasText] = useState(false);

  // Brings the keyboard back after the help screen. A field cannot take focus mid-transition.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) {
          fieldRef.current?.focus();
        }
      }),
    [navigation],
  );

  const clearField = useCallback(() => {
    fieldRef.current?.clear();
    textRef.current = '';
    setHasText(false);
  }, []);

  // A prompt can also be answered from its hint, which leaves any typed text behind.
  useEffect(
    () =>
      chatStore.subscribe((state, previousState) => {
        const isNewPrompt = state.openPrompt?.messageId !== previousState.openPrompt?.messageId;
        if (isNewPrompt && textRef.current !== '') {
          clearField();
        }
      }),
    [chatStore, clearField],
  );

  function handleChangeText(text: string) {
    textRef.current = text;
    setHasText(text.trim() !== '');
  }

  function handleSend() {
    const text = textRef.current;
    clearField();
    keyboardStore.getState().observeTypedText(text);
    chatStore.getState().sendReply(text);
  }

  return { fieldRef, hasText, handleChangeText, handleSend };
}
