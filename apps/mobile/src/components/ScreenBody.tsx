import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** The part of a screen that scrolls when it overflows. `className` styles the content. */
export function ScreenBody({
  className = '',
  children,
}: PropsWithChildren<{ className?: string }>) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow pb-3 ${className}`}
    >
      {children}
    </ScrollView>
  );
}
