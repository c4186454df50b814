import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A screen's main buttons, which stay in view while its body scrolls. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return <View className="gap-2 px-5 py-3">{children}</View>;
}
