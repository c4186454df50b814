import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** Keeps the line above a field, its label or instruction, in view. */
const FIELD_TOP_MARGIN = 40;

/** The keyboard shrinks a scroll view, but iOS does not then scroll to the focused field. */
export function useScrollToFocusedField() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput() as TextInput | null;
      if (contentRef.current) {
        // measureLayout calls back only for a field inside this content.
        field?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: y - FIELD_TOP_MARGIN }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
