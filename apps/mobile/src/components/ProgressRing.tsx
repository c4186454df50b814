import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../theme/ThemeProvider';

const RADIUS = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: 12, cy: 12, r: RADIUS, fill: 'none', strokeWidth: 4 };

export function ProgressRing({ ratio, size }: { ratio: number; size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle {...RING_PROPS} stroke={colors.divider} />
      {ratio > 0 && (
        <Circle
          {...RING_PROPS}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
          transform="rotate(-90 12 12)"
        />
      )}
    </Svg>
  );
}
