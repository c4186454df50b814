import { memo, useRef } from 'react';
import { View } from 'react-native';

import { KanaText } from '../../components/KanaText';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import type { QuizState } from '../../store/quizStore';
import { useQuizStore, useStores } from '../../store/storeHooks';
import type { ColorRole } from '../../theme/tokens';
import { ResultIcon } from './ResultIcon';

const APPEARANCES = {
  unanswered: { className: 'border-surfaceMuted bg-surfaceMuted', color: 'foreground' },
  unselected: { className: 'border-surfaceMuted bg-surfaceMuted opacity-45', color: 'foreground' },
  correct: { className: 'border-primary bg-primaryTint', color: 'primaryText' },
  incorrect: { className: 'border-error bg-errorTint', color: 'error' },
} as const;

interface OptionProps {
  question: Question;
  option: Character;
  isCompact: boolean;
}

interface OptionLabelProps {
  option: Character;
  isKana: boolean;
  color: ColorRole;
}

function getOptionState(option: Character, question: Question, { answer, outcome }: QuizState) {
  if (!answer) {
    return 'unanswered';
  }
  if (option === question.character) {
    return 'correct';
  }
  if (option === answer.option) {
    return 'incorrect';
  }
  return outcome ? 'unselected' : 'unanswered';
}

const OptionLabel = memo(function OptionLabel({ option, isKana, color }: OptionLabelProps) {
  return isKana ? (
    <KanaText size={42} color={color}>
      {option.kana}
    </KanaText>
  ) : (
    <Text variant="headline" font="semibold" color={color}>
      {getRomajiLabel(option)}
    </Text>
  );
});

/** Subscribes by itself, so that an answer does not render the pressable around it. */
function OptionContent({ question, option, isCompact }: OptionProps) {
  const state = useQuizStore(quizState => getOptionState(option, question, quizState));
  const { className, color } = APPEARANCES[state];

  return (
    <View
      className={`items-center justify-center rounded-card border-2 ${isCompact ? 'min-h-[68px]' : 'min-h-24'} ${className}`}
    >
      <OptionLabel option={option} isKana={question.direction === 'romajiToKana'} color={color} />
      <ResultIcon
        result={option === question.character ? 'correct' : 'incorrect'}
        isVisible={state === 'correct' || state === 'incorrect'}
      />
    </View>
  );
}

export function OptionButton(props: OptionProps) {
  const { question, option } = props;
  const { quizStore } = useStores();
  const isKana = question.direction === 'romajiToKana';
  // A press that starts in the pause after an answer must not answer the next question.
  const isStalePress = useRef(false);

  function handlePressIn() {
    isStalePress.current = quizStore.getState().answer !== null;
  }

  function handlePress() {
    if (!isStalePress.current) {
      quizStore.getState().selectOption(option);
    }
    isStalePress.current = false;
  }

  return (
    <ScaleOnPress
      aria-label={isKana ? option.kana : getRomajiLabel(option)}
      accessibilityLanguage={isKana ? 'ja-JP' : undefined}
      testID="quiz-option"
      onPressIn={handlePressIn}
      onPress={handlePress}
      className="flex-1"
    >
      <OptionContent {...props} />
    </ScaleOnPress>
  );
}
