import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { type Stroke, STROKE_VIEW_BOX_SIZE } from '../../domain/strokes';
import { useColors } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/tokens';

const SIZE = 130;
const CENTER = STROKE_VIEW_BOX_SIZE / 2;
const GUIDE_PATH = `M${CENTER} 0V${STROKE_VIEW_BOX_SIZE}M0 ${CENTER}H${STROKE_VIEW_BOX_SIZE}`;
const FIRST_STROKE_DELAY_MS = 200;
const STROKE_INTERVAL_MS = 600;
const STROKE_DURATION_MS = 500;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function AnimatedStroke({ stroke: { path, length }, index }: { stroke: Stroke; index: number }) {
  const { foreground } = useColors();
  const drawnRatio = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    const delayMs = FIRST_STROKE_DELAY_MS + index * STROKE_INTERVAL_MS;
    drawnRatio.set(withDelay(delayMs, withTiming(1, { duration: STROKE_DURATION_MS })));
  }, [drawnRatio, index]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - drawnRatio.get()),
    // A dash of zero length would still draw its round cap.
    strokeOpacity: drawnRatio.get() > 0 ? 1 : 0,
  }));

  return (
    <AnimatedPath
      testID="stroke"
      d={path}
      stroke={foreground}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

export function StrokeDiagram({ kana, strokes }: { kana: string; strokes: Stroke[] }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Stroke order of ${kana}`}
      className="overflow-hidden rounded-card border border-divider"
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`0 0 ${STROKE_VIEW_BOX_SIZE} ${STROKE_VIEW_BOX_SIZE}`}
      >
        <Path d={GUIDE_PATH} stroke={colors.divider} strokeWidth={0.8} />
        <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={strokes.map(({ path }) => path).join('')} stroke={colors.divider} />
          {strokes.map((stroke, index) => (
            <AnimatedStroke key={index} stroke={stroke} index={index} />
          ))}
        </G>
        {strokes.map(({ labelX, labelY }, index) => (
          <SvgText
            key={index}
            transform={`translate(${labelX} ${labelY})`}
            dy={3}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={9}
            fill={colors.primaryText}
          >
            {index + 1}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
