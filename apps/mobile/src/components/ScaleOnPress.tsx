import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;

interface ScaleOnPressProps extends Omit<PressableProps, 'children' | 'style' | 'onPressOut'> {
  'aria-label': string;
  children: ReactNode;
}

/** For filled buttons and cards. `className` lays out the touch target; the child draws it. */
export function ScaleOnPress({ children, onPressIn, ...props }: ScaleOnPressProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      onPressIn={event => {
        scale.set(withTiming(PRESSED_SCALE, { duration: 80 }));
        onPressIn?.(event);
      }}
      onPressOut={() => scale.set(withTiming(1, { duration: 140 }))}
      {...props}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
}
