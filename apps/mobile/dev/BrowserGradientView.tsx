import { useId } from 'react';

import type { GradientViewProps } from '../src/dependencies';

export function BrowserGradientView({
  colors: [startColor, endColor],
  start,
  end,
}: GradientViewProps) {
  const id = useId();
  return (
    <svg width="100%" height="100%" style={{ position: 'absolute', inset: 0 }}>
      <linearGradient id={id} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
        <stop offset={0} stopColor={startColor} />
        <stop offset={1} stopColor={endColor} />
      </linearGradient>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </svg>
  );
}
