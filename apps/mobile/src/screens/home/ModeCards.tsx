import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { KanaText } from '../../components/KanaText';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { Text } from '../../components/Text';
import type { Mode } from '../../domain/attempt';
import { getCharacter, type Script } from '../../domain/characters';
import { MODE_NAMES } from '../../domain/format';
import { shadows } from '../../theme/tokens';

const CARDS = {
  quiz: {
    description: 'Spot it among its lookalikes',
    className: 'border-primary bg-primary',
    shadow: shadows.primary,
    titleColor: 'onPrimary',
    descriptionColor: 'onPrimary',
  },
  chat: {
    description: 'Text Pochi back in kana',
    className: 'border-divider bg-surface',
    shadow: shadows.card,
    titleColor: 'foreground',
    descriptionColor: 'muted',
  },
} as const;

const SAMPLE_OPTIONS = { hiragana: ['ね', 'ぬ', 'め', 'わ'], katakana: ['ツ', 'シ', 'ソ', 'ン'] };
const SAMPLE_ANSWER_INDEX = 1;

interface CardProps {
  script: Script;
  onPress: () => void;
}

function ModeCard({
  mode,
  onPress,
  children,
}: PropsWithChildren<{ mode: Mode; onPress: () => void }>) {
  const { description, className, shadow, titleColor, descriptionColor } = CARDS[mode];
  return (
    <ScaleOnPress
      aria-label={MODE_NAMES[mode]}
      accessibilityHint={description}
      testID={`start-${mode}`}
      onPress={onPress}
    >
      <View
        className={`min-h-[100px] flex-row items-center gap-3 rounded-card border px-5 py-3 ${className}`}
        style={shadow}
      >
        <View className="flex-1">
          <Text variant="title" color={titleColor}>
            {MODE_NAMES[mode]}
          </Text>
          <Text variant="detail" color={descriptionColor}>
            {description}
          </Text>
        </View>
        <View aria-hidden className="w-[72px]">
          {children}
        </View>
      </View>
    </ScaleOnPress>
  );
}

export function QuizCard({ script, onPress }: CardProps) {
  return (
    <ModeCard mode="quiz" onPress={onPress}>
      <View className="flex-row flex-wrap justify-between gap-y-1">
        {SAMPLE_OPTIONS[script].map((kana, index) => {
          const isAnswer = index === SAMPLE_ANSWER_INDEX;
          return (
            <View
              key={kana}
              className={`h-[30px] w-[34px] items-center justify-center rounded-key ${isAnswer ? 'bg-onPrimary' : 'bg-translucentTile'}`}
            >
              <KanaText
                size={18}
                allowFontScaling={false}
                color={isAnswer ? 'primary' : 'onPrimary'}
              >
                {kana}
              </KanaText>
            </View>
          );
        })}
      </View>
    </ModeCard>
  );
}

export function ChatCard({ script, onPress }: CardProps) {
  const { kana, romaji } = getCharacter(`${script}-ka`);
  return (
    <ModeCard mode="chat" onPress={onPress}>
      <View className="h-[30px] w-11 items-center justify-center rounded-card rounded-bl-tail bg-surfaceMuted">
        <Text variant="detail" font="semibold" allowFontScaling={false}>
          {romaji}
        </Text>
      </View>
      <View className="mt-1 h-[30px] w-11 items-center justify-center self-end rounded-card rounded-br-tail bg-bubbleCorrect">
        <KanaText size={18} allowFontScaling={false} color="onDarkFill">
          {kana}
        </KanaText>
      </View>
    </ModeCard>
  );
}
