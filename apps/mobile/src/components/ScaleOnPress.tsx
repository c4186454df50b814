import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;

export interface ScaleOnPressProps extends Omit<PressableProps, 'children' | 'style'> {
  'aria-label': string;
  children: ReactNode;
}

/** The base of every button. `className` lays out the touch target; the child draws it. */
export function ScaleOnPress({ children, ...props }: ScaleOnPressProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 80 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      {...props}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
}
