import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { ScaleOnPress } from './ScaleOnPress';
import { Text } from './Text';

const APPEARANCES = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'foreground' },
  tinted: { className: 'bg-primaryTint', color: 'primaryText' },
  destructive: { className: 'bg-error', color: 'background' },
  disabled: { className: 'bg-surfaceMuted', color: 'muted' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'tinted' | 'destructive';
  icon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { className, color } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const sizeClassName = isSmall ? 'min-h-11 px-3' : 'min-h-[52px] px-5';

  return (
    <ScaleOnPress aria-label={label} aria-busy={isBusy} disabled={isDisabled} {...props}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-button py-2 ${sizeClassName} ${className}`}
      >
        {icon && <Icon icon={icon} color={color} size={18} />}
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Text
            variant={isSmall ? 'body' : 'label'}
            font="semibold"
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        )}
      </View>
    </ScaleOnPress>
  );
}
