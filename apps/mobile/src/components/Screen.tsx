import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** For content that draws behind the status bar and applies the top inset itself. */
  isUnderStatusBar?: boolean;
}

/** Keeps its children clear of the system bars and the keyboard. */
export function Screen({ isUnderStatusBar, children }: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: isUnderStatusBar ? 0 : insets.top, paddingBottom: insets.bottom }}
    >
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
