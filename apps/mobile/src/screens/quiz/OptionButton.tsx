import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { Icon } from '../../components/Icon';
import { KanaText } from '../../components/KanaText';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import type { QuizAnswer } from '../../store/quizStore';
import { useQuizStore } from '../../store/storeHooks';

const APPEARANCES = {
  unanswered: { className: 'border-surfaceMuted bg-surfaceMuted', color: 'foreground', icon: null },
  unselected: {
    className: 'border-surfaceMuted bg-surfaceMuted opacity-45',
    color: 'foreground',
    icon: null,
  },
  correct: { className: 'border-primary bg-primaryTint', color: 'primaryText', icon: Check },
  incorrect: { className: 'border-error bg-errorTint', color: 'error', icon: X },
} as const;

interface OptionProps {
  question: Question;
  option: Character;
  isCompact: boolean;
}

function getOptionState(option: Character, question: Question, answer: QuizAnswer | null) {
  if (!answer) {
    return 'unanswered';
  }
  if (option === question.character) {
    return 'correct';
  }
  return option === answer.option ? 'incorrect' : 'unselected';
}

/** Subscribes by itself, so that an answer does not render the pressable around it. */
function OptionContent({ question, option, isCompact }: OptionProps) {
  const state = useQuizStore(({ answer }) => getOptionState(option, question, answer));
  const { className, color, icon } = APPEARANCES[state];

  return (
    <View
      className={`items-center justify-center rounded-card border-2 ${isCompact ? 'min-h-[68px]' : 'min-h-24'} ${className}`}
    >
      {question.direction === 'kanaToRomaji' ? (
        <Text variant="headline" font="semibold" color={color}>
          {getRomajiLabel(option)}
        </Text>
      ) : (
        <KanaText size={42} color={color}>
          {option.kana}
        </KanaText>
      )}
      {icon && (
        <View className="absolute right-2 top-2" testID={`quiz-${state}-icon`}>
          <AnimatedEntrance effect="zoom">
            <Icon icon={icon} color={color} strokeWidth={3} />
          </AnimatedEntrance>
        </View>
      )}
    </View>
  );
}

export function OptionButton(props: OptionProps) {
  const { question, option } = props;
  const selectOption = useQuizStore(state => state.selectOption);
  const isKana = question.direction === 'romajiToKana';

  return (
    <ScaleOnPress
      aria-label={isKana ? option.kana : getRomajiLabel(option)}
      accessibilityLanguage={isKana ? 'ja-JP' : undefined}
      testID="quiz-option"
      onPress={() => selectOption(option)}
      className="flex-1"
    >
      <OptionContent {...props} />
    </ScaleOnPress>
  );
}
