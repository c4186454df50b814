import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { Heading } from './Heading';
import { RichText } from './RichText';

/** Any larger, and a one-word title beside an action breaks in two on a narrow screen. */
const MAX_TITLE_FONT_SCALE = 1.75;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  avatar?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, avatar, action }: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center pl-1.5 pr-5">
      <BackButton />
      <View className="flex-1 flex-row items-center gap-2.5">
        {avatar}
        <View className="flex-1">
          <Heading variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Heading>
          {subtitle !== undefined && (
            <RichText variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </RichText>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}
