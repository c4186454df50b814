import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AnimatedEntrance } from './AnimatedEntrance';

const DISMISS_DRAG_DISTANCE = 80;

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });

/** The frame of a sheet route. A tap above it, or a drag down on its handle, goes back. */
export function BottomSheet({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const closeSheet = () => navigation.goBack();

  const dragGesture = usePanGesture({
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(closeSheet);
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });

  return (
    <View
      className="flex-1 bg-backdrop"
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
    >
      {/* The keyboard covers the bottom inset, which the sheet already pads. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={closeSheet}
          className="grow"
          style={{ minHeight: insets.top + 44 }}
        />
        <AnimatedEntrance effect="slide" style={styles.shrinkable}>
          <Animated.View style={[styles.shrinkable, dragStyle]}>
            <View
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} testID="sheet-handle" className="items-center pb-4 pt-2">
                  <View className="h-[5px] w-9 rounded-full bg-divider" />
                </View>
              </GestureDetector>
              {children}
            </View>
          </Animated.View>
        </AnimatedEntrance>
      </KeyboardAvoidingView>
    </View>
  );
}
