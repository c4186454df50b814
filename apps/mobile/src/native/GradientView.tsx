import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../dependencies';

/** Takes no children: the library runs on the legacy interop layer, which mishandles them. */
export function GradientView({ colors, start, end }: GradientViewProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      start={start}
      end={end}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
