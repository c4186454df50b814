import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Content that extends beneath a system bar turns its inset off, and applies it itself. */
interface ScreenProps {
  hasTopInset?: boolean;
  hasBottomInset?: boolean;
}

/** Keeps its children clear of the system bars and the keyboard. */
export function Screen({
  hasTopInset = true,
  hasBottomInset = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: hasTopInset ? top : 0, paddingBottom: hasBottomInset ? bottom : 0 }}
    >
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
