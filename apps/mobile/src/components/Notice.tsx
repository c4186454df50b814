import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCES = {
  neutral: { className: 'bg-surfaceMuted', iconColor: 'muted' },
  success: { className: 'bg-primaryTint', iconColor: 'primaryText' },
  error: { className: 'bg-errorTint', iconColor: 'error' },
} as const;

export interface NoticeProps {
  variant: keyof typeof APPEARANCES;
  icon: LucideIcon;
  title: string;
  description?: string;
}

/** An inline status, announced to screen readers when it appears or changes. */
export function Notice({
  variant,
  icon,
  title,
  description,
  children,
}: PropsWithChildren<NoticeProps>) {
  const { className, iconColor } = APPEARANCES[variant];
  useAnnouncement(description ? `${title}. ${description}` : title);

  return (
    <View className={`flex-row items-start gap-3 rounded-button px-4 py-3 ${className}`}>
      <Icon icon={icon} color={iconColor} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="detail" color="muted">
            {description}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
