import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const KEYFRAMES = {
  zoom: css.keyframes({ from: { opacity: 0.4, transform: [{ scale: 0.6 }] } }),
  reveal: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.4 }] } }),
  rise: css.keyframes({ from: { opacity: 0.4, transform: [{ translateY: 10 }] } }),
  slide: css.keyframes({ from: { transform: [{ translateY: 240 }] } }),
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
