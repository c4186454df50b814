import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCES = {
  accent: { className: 'border-accentTint bg-accentTint', color: 'accentText' },
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  tinted: { className: 'border-primaryBorder bg-primaryTint', color: 'primaryText' },
  neutral: { className: 'border-surfaceMuted bg-surfaceMuted', color: 'muted' },
} as const;

export interface BadgeProps {
  label: string;
  variant: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  testID?: string;
}

export function Badge({ label, variant, icon, testID }: BadgeProps) {
  const { className, color } = APPEARANCES[variant];
  return (
    <View
      testID={testID}
      className={`flex-row items-center gap-1.5 rounded-key border px-2.5 py-[3px] ${className}`}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="detail" font="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
