import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const FULL_SIZE = { opacity: 1, transform: [{ scale: 1 }] };
const IN_POSITION = { opacity: 1, transform: [{ translateY: 0 }] };
const KEYFRAMES = {
  zoom: css.keyframes({ from: { opacity: 0.4, transform: [{ scale: 0.6 }] }, to: FULL_SIZE }),
  reveal: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.4 }] }, to: FULL_SIZE }),
  rise: css.keyframes({ from: { opacity: 0.4, transform: [{ translateY: 10 }] }, to: IN_POSITION }),
  slide: css.keyframes({ from: { opacity: 1, transform: [{ translateY: 240 }] }, to: IN_POSITION }),
};

interface AnimatedEntranceProps {
  effect: keyof typeof KEYFRAMES;
  delayMs?: number;
  style?: ViewStyle;
}

/** Animates its children once, on mount, unless Reduce Motion is on. */
export function AnimatedEntrance({
  effect,
  delayMs = 0,
  style,
  children,
}: PropsWithChildren<AnimatedEntranceProps>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        !isMotionReduced && {
          animationName: KEYFRAMES[effect],
          animationDuration: 220,
          animationDelay: delayMs,
          animationFillMode: 'backwards',
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
