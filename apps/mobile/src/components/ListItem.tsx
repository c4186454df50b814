import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';
import { RichText } from './RichText';
import { Text } from './Text';

export interface ListItemProps {
  title: string;
  titleColor?: ColorRole;
  description?: string;
  icon?: LucideIcon;
  value?: string;
  accessory?: ReactNode;
}

/** A row's content. LinkItem and SwitchItem make it interactive. */
export function ListItem({
  title,
  titleColor,
  description,
  icon,
  value,
  accessory,
}: ListItemProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3.5 px-5 py-2.5">
      {icon && <Icon icon={icon} />}
      <View className="flex-1">
        <RichText variant="label" color={titleColor}>
          {title}
        </RichText>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" isTabular className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {accessory}
    </View>
  );
}
