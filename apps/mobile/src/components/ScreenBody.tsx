import type { PropsWithChildren, RefObject } from 'react';
import { ScrollView, type View } from 'react-native';

import { useScrollToFocusedField } from '../hooks/useScrollToFocusedField';

const BOTTOM_PADDING = 12;

interface ScreenBodyProps {
  /** Styles the scrolling content. */
  className?: string;
  bottomInset?: number;
}

/** The part of a screen or sheet that scrolls when it overflows. */
export function ScreenBody({
  className = '',
  bottomInset = 0,
  children,
}: PropsWithChildren<ScreenBodyProps>) {
  const { scrollViewRef, contentRef } = useScrollToFocusedField();
  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow ${className}`}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING + bottomInset }}
    >
      {children}
    </ScrollView>
  );
}
