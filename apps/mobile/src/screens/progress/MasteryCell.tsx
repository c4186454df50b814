import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { KanaText } from '../../components/KanaText';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { getAccuracy, getCombinedStat } from '../../domain/characterStat';
import { getMastery, type Mastery } from '../../domain/mastery';
import type { ScriptProgress } from '../../domain/progress';
import { useColors } from '../../theme/ThemeProvider';

const APPEARANCES = {
  strong: { borderClassName: 'border-primary', fill: 'primary', color: 'onPrimary' },
  learning: { borderClassName: 'border-primaryBorder', fill: 'primaryTint', color: 'foreground' },
  unseen: { borderClassName: 'border-disabled', fill: 'background', color: 'foreground' },
  locked: { borderClassName: 'border-surfaceMuted', fill: 'surfaceMuted', color: 'disabled' },
  selected: { borderClassName: 'border-primary', fill: 'primary', color: 'onPrimary' },
} as const;

type Appearance = keyof typeof APPEARANCES;

interface CellContentProps {
  character: Character;
  appearance: Appearance;
  /** A learning cell is filled from the bottom up to this fraction. */
  recentAccuracy: number;
}

interface MasteryCellProps {
  character: Character;
  progress: ScriptProgress;
  /** Undefined unless the learner is choosing characters. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

function getSelectionAppearance(mastery: Mastery, isSelected: boolean): Appearance {
  if (isSelected) {
    return 'selected';
  }
  // During a selection, solid green means selected.
  return mastery === 'strong' ? 'learning' : mastery;
}

const CellContent = memo(function CellContent({
  character,
  appearance,
  recentAccuracy,
}: CellContentProps) {
  const colors = useColors();
  const { borderClassName, fill, color } = APPEARANCES[appearance];

  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={1} height={1} fill={colors[fill]} />
        {appearance === 'learning' && (
          <Path d={`M0 1H1V${1 - recentAccuracy}H0Z`} fill={colors.primaryBorder} />
        )}
      </Svg>
      <View
        className={`grow items-center justify-center rounded-button border pb-1 ${borderClassName}`}
      >
        <KanaText size={26} color={color}>
          {character.kana}
        </KanaText>
        <View className="flex-row items-center gap-0.5">
          {/* Beside the kana, a tick would read as a dakuten. */}
          {appearance === 'selected' && (
            <Icon icon={Check} color={color} size={12} strokeWidth={3.5} />
          )}
          <Text variant="footnote" color={color} className="shrink text-center">
            {getRomajiLabel(character)}
          </Text>
        </View>
      </View>
    </>
  );
});

export function MasteryCell({ character, progress, isSelected, onPress }: MasteryCellProps) {
  const mastery = getMastery(progress, character);
  const isSelecting = isSelected !== undefined;

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={`${character.kana}, ${getRomajiLabel(character)}, ${mastery}`}
      aria-checked={isSelected}
      disabled={isSelecting && mastery === 'locked'}
      onPress={onPress}
      className="min-h-[62px] flex-1 overflow-hidden rounded-button active:opacity-70"
    >
      <CellContent
        character={character}
        appearance={isSelecting ? getSelectionAppearance(mastery, isSelected) : mastery}
        recentAccuracy={getAccuracy(getCombinedStat(progress.stats, character.id).recent)}
      />
    </Pressable>
  );
}
