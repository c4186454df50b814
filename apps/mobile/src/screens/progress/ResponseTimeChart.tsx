import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '../../components/Text';
import { formatCount, formatSeconds } from '../../domain/format';
import { useColors } from '../../theme/ThemeProvider';

const HEIGHT = 120;
/** Leaves room for the latest point's marker, and lines the grid up with its labels. */
const PADDING = 8;
/** The axis ends on a multiple of this, so that its midpoint is a whole second too. */
const AXIS_STEP_MS = 2000;

/** Expects at least two `responseTimes`, oldest first. */
export function ResponseTimeChart({ responseTimes }: { responseTimes: number[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lastIndex = responseTimes.length - 1;
  const maxMs = (Math.floor(Math.max(...responseTimes) / AXIS_STEP_MS) + 1) * AXIS_STEP_MS;
  const ticksMs = [maxMs, maxMs / 2, 0];

  const getX = (index: number) => PADDING + (index / lastIndex) * (width - 2 * PADDING);
  const getY = (timeMs: number) => PADDING + (1 - timeMs / maxMs) * (HEIGHT - 2 * PADDING);
  const points = responseTimes.flatMap((timeMs, index) => [getX(index), getY(timeMs)]);
  const [latestX, latestY] = points.slice(-2);

  return (
    <View
      accessible
      role="img"
      aria-label={`Typical answer time by session, oldest first: ${responseTimes.map(formatSeconds).join(', ')}`}
      className="flex-row gap-2.5"
    >
      <View className="items-end justify-between self-start" style={{ minHeight: HEIGHT }}>
        {ticksMs.map(tickMs => (
          <Text key={tickMs} variant="footnote" color="muted" isTabular>
            {`${tickMs / 1000} s`}
          </Text>
        ))}
      </View>
      <View className="flex-1" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {ticksMs.map(getY).map(y => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          <Polygon
            points={[...points, latestX, getY(0), getX(0), getY(0)].join(' ')}
            fill={colors.primary}
            fillOpacity={0.12}
          />
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={latestX} cy={latestY} r={5} fill={colors.primary} />
        </Svg>
        <View className="flex-row justify-between gap-3">
          <Text variant="footnote" color="muted" className="shrink">
            {`${formatCount(lastIndex, 'session')} ago`}
          </Text>
          <Text variant="footnote" color="muted">
            Latest
          </Text>
        </View>
      </View>
    </View>
  );
}
