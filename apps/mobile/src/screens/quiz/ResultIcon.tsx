import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';

const INITIAL_SCALE = 0.6;
const ICON_PROPS = {
  correct: { icon: Check, color: 'primaryText' },
  incorrect: { icon: X, color: 'error' },
} as const;

type Result = keyof typeof ICON_PROPS;

const ScaledIcon = memo(function ScaledIcon({
  result,
  scale,
}: {
  result: Result;
  scale: SharedValue<number>;
}) {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={animatedStyle}>
      <Icon {...ICON_PROPS[result]} strokeWidth={3} />
    </Animated.View>
  );
});

/** Mounted with the question, because creating an SVG would delay the result's first frame. */
export function ResultIcon({ result, isVisible }: { result: Result; isVisible: boolean }) {
  const scale = useSharedValue(INITIAL_SCALE);

  useEffect(() => {
    scale.set(isVisible ? withTiming(1, { duration: 180 }) : INITIAL_SCALE);
  }, [isVisible, scale]);

  return (
    <View
      testID={isVisible ? `quiz-${result}-icon` : undefined}
      className={`absolute right-2 top-2 ${isVisible ? 'opacity-100' : 'opacity-0'}`}
    >
      <ScaledIcon result={result} scale={scale} />
    </View>
  );
}
