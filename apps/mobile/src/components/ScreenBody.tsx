import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow ${className}`}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING + bottomInset }}
    >
      {children}
    </ScrollView>
  );
}
