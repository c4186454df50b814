import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  'aria-label': string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  testID?: string;
}

export function IconButton({ icon, color = 'foreground', size = 24, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      className="h-11 w-11 items-center justify-center active:opacity-50"
      {...props}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  );
}
