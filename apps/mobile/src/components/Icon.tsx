import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useColors } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 22,
  strokeWidth = 2,
}: IconProps) {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={strokeWidth} />;
});
