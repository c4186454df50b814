import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { KanaText } from '../../components/KanaText';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import type { Mastery } from '../../domain/mastery';
import { useColors } from '../../theme/ThemeProvider';

const APPEARANCES = {
  strong: { borderClassName: 'border-primary', fill: 'primary', color: 'onPrimary' },
  learning: { borderClassName: 'border-primaryBorder', fill: 'primaryTint', color: 'foreground' },
  unseen: { borderClassName: 'border-disabled', fill: 'background', color: 'foreground' },
  locked: { borderClassName: 'border-surfaceMuted', fill: 'surfaceMuted', color: 'disabled' },
} as const;

interface MasteryCellProps {
  character: Character;
  mastery: Mastery;
  /** A learning cell is filled from the bottom up to this fraction. */
  recentAccuracy: number;
  isSelected: boolean;
}

export const MasteryCell = memo(function MasteryCell({
  character,
  mastery,
  recentAccuracy,
  isSelected,
}: MasteryCellProps) {
  const colors = useColors();
  const { borderClassName, fill, color } = APPEARANCES[mastery];

  return (
    <View className="min-h-[62px] grow items-center justify-center overflow-hidden rounded-button pb-1">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={1} height={1} fill={colors[fill]} />
        {mastery === 'learning' && (
          <Rect
            y={1 - recentAccuracy}
            width={1}
            height={recentAccuracy}
            fill={colors.primaryBorder}
          />
        )}
      </Svg>
      <KanaText size={26} color={color}>
        {character.kana}
      </KanaText>
      <Text variant="footnote" color={color} className="text-center">
        {getRomajiLabel(character)}
      </Text>
      <View
        className={`absolute inset-0 rounded-button ${isSelected ? 'border-[3px] border-foreground' : `border ${borderClassName}`}`}
      />
      {isSelected && (
        <View className="absolute right-0 top-0 rounded-bl-key bg-foreground p-[3px]">
          <Icon icon={Check} color="background" size={13} strokeWidth={3.5} />
        </View>
      )}
    </View>
  );
});
